import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing, type ColorName} from '../../constants/theme';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Pill, type PillProps} from '../base/Pill';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {useIsLargeText} from '../base/useIsLargeText';
import {Facts} from './Facts';

export interface ListRowProps {
  title: string;
  amount?: string;
  amountColor?: ColorName;
  facts?: OptionalItems<string>;
  pill?: PillProps | false | null;
  onPress?: () => unknown;
  /** Controls beside and below the pressable area, such as a checkbox or an expanded Panel. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Static content inside the pressable area, such as a ProgressBar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  amount,
  amountColor,
  facts = [],
  pill,
  onPress,
  leading,
  trailing,
  footer,
  children,
}: ListRowProps): ReactNode {
  const isStacked = useIsLargeText();
  const sideStyle = isStacked ? styles.stackedSide : styles.side;
  return (
    <View testID="list-row" style={[layout.gutter, styles.row]}>
      <View style={layout.row}>
        {leading}
        <Touchable onPress={onPress} style={styles.content}>
          <View style={!isStacked && [layout.row, styles.titleLine]}>
            <Text variant="title" numberOfLines={3} style={!isStacked && layout.fill}>
              {title}
            </Text>
            {amount !== undefined && (
              <Text variant="amount" color={amountColor} align="right" style={sideStyle}>
                {amount}
              </Text>
            )}
          </View>
          {(compact(facts).length > 0 || pill) && (
            <View style={isStacked ? layout.column : layout.row}>
              <Facts facts={facts} />
              {pill && (
                <View style={sideStyle}>
                  <Pill {...pill} />
                </View>
              )}
            </View>
          )}
          {children}
        </Touchable>
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1, borderBottomColor: colors.strip},
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  titleLine: {alignItems: 'flex-start'},
  side: {maxWidth: '55%'},
  stackedSide: {alignSelf: 'flex-start'},
});
