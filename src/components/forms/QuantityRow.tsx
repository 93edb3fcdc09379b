import type {ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {ProductSnapshot} from '../../../domain/products/records';
import {spacing} from '../../constants/theme';
import {ListRow} from '../blocks/ListRow';
import {IntegerField} from './fields';

interface QuantityRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  product: ProductSnapshot;
  label: string;
  /** Says what the quantity is limited by. */
  limitText: string;
}

/** A product with one quantity field beside it. */
export function QuantityRow<Values extends FieldValues>({
  product,
  limitText,
  ...fieldProps
}: QuantityRowProps<Values>): ReactNode {
  return (
    <ListRow
      title={product.name}
      facts={[product.sku, limitText]}
      trailing={
        <View style={styles.field}>
          <IntegerField {...fieldProps} aria-label={`${fieldProps.label}, ${product.sku}`} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({field: {width: '32%', paddingVertical: spacing.sm}});
