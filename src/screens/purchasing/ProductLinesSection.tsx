import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Button} from '../../components/base/Button';
import {IconButton} from '../../components/base/IconButton';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {QueryView} from '../../components/states/QueryView';
import {spacing} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {ProductPicker} from '../products/ProductPicker';

interface ProductLinesSectionProps {
  /** The `fields` of a form's field array. */
  lines: readonly {id: string; productId: string}[];
  hasError: boolean;
  onAdd: (products: CatalogProduct[]) => void;
  onRemove: (index: number) => void;
  renderFields: (index: number, product: CatalogProduct) => ReactNode;
}

/** The editable lines of a plan or order. Each product can be added once. */
export function ProductLinesSection({
  lines,
  hasError,
  onAdd,
  onRemove,
  renderFields,
}: ProductLinesSectionProps): ReactNode {
  const t = useTranslate();
  const catalog = useCatalog();
  const picker = useDisclosure();
  const isNewProduct = useMemo(() => {
    const productIds = new Set(lines.map(line => line.productId));
    return (product: CatalogProduct) => !productIds.has(product.id);
  }, [lines]);

  function renderLine({id, productId}: (typeof lines)[number], index: number): ReactNode {
    const product = catalog.getProduct(productId);
    return (
      product && (
        <ListRow
          key={id}
          title={product.name}
          facts={[
            product.sku,
            t('purchasing.inStock', {units: formatUnits(product.available, product.unit)}),
          ]}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={t('purchasing.removeLine', {sku: product.sku})}
              onPress={() => onRemove(index)}
            />
          }
          footer={<View style={styles.fields}>{renderFields(index, product)}</View>}
        />
      )
    );
  }

  return (
    <>
      <SectionHeading icon="cube-outline" title={t('stockDocs.lines')} count={lines.length} />
      {lines.length > 0 ? (
        <QueryView query={{...catalog, data: catalog.products}}>
          {() => lines.map(renderLine)}
        </QueryView>
      ) : (
        <Paragraph color={hasError ? 'red' : undefined}>{t('purchasing.noLines')}</Paragraph>
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t('purchasing.addProducts')}
        onPress={picker.open}
        style={layout.block}
      />
      {picker.isOpen && (
        <ProductPicker filter={isNewProduct} onPickMany={onAdd} onClose={picker.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.sm, paddingBottom: spacing.md}});
