import {useMemo, type ReactNode} from 'react';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Button} from '../../components/base/Button';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RemovableLine} from '../../components/forms/RemovableLine';
import {QueryView} from '../../components/states/QueryView';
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
        <RemovableLine
          key={id}
          title={product.name}
          facts={[
            product.sku,
            t('purchasing.inStock', {units: formatUnits(product.available, product.unit)}),
          ]}
          removeLabel={t('purchasing.removeLine', {sku: product.sku})}
          onRemove={() => onRemove(index)}>
          {renderFields(index, product)}
        </RemovableLine>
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
        <ProductPicker
          filter={isNewProduct}
          allowsCreate
          onPickMany={onAdd}
          onClose={picker.close}
        />
      )}
    </>
  );
}
