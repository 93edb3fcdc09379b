import {useMemo, type ReactNode} from 'react';
import {LIMITS} from '../../../domain/core/limits';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Button} from '../../components/base/Button';
import {layout} from '../../components/base/layout';
import type {OptionalItems} from '../../components/base/optionalItems';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RemovableLine} from '../../components/forms/RemovableLine';
import {QueryView} from '../../components/states/QueryView';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {ProductPicker} from '../products/ProductPicker';

interface ProductLinesSectionProps {
  /** The `fields` of a form's field array. */
  lines: readonly {id: string; productId: string}[];
  isSubmitted: boolean;
  /** Narrows the picker, which then cannot create a product. Keep it memoized. */
  filter?: (product: CatalogProduct) => boolean;
  /** Defaults to what is available in all warehouses. */
  describeStock?: (product: CatalogProduct) => OptionalItems<string>;
  onAdd: (products: CatalogProduct[]) => void;
  onRemove: (index: number) => void;
  renderFields: (index: number, product: CatalogProduct) => ReactNode;
}

function describeAvailability({available, unit}: CatalogProduct): string[] {
  return [translate('stock.availableUnits', {units: formatUnits(available, unit)})];
}

/** The editable lines of a stock note, purchase plan or purchase order. Each product can be added once. */
export function ProductLinesSection({
  lines,
  isSubmitted,
  filter,
  describeStock = describeAvailability,
  onAdd,
  onRemove,
  renderFields,
}: ProductLinesSectionProps): ReactNode {
  const t = useTranslate();
  const catalog = useCatalog();
  const picker = useDisclosure();
  const isOffered = useMemo(() => {
    const productIds = new Set(lines.map(line => line.productId));
    return (product: CatalogProduct) => !productIds.has(product.id) && (filter?.(product) ?? true);
  }, [lines, filter]);

  function renderLine({id, productId}: (typeof lines)[number], index: number): ReactNode {
    const product = catalog.getProduct(productId);
    return (
      product && (
        <RemovableLine
          key={id}
          title={product.name}
          facts={[product.sku, ...describeStock(product)]}
          removeLabel={t('stock.removeLine', {sku: product.sku})}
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
        <Paragraph color={isSubmitted ? 'red' : undefined}>{t('stock.noLines')}</Paragraph>
      )}
      {lines.length > LIMITS.documentLines && (
        <Paragraph color="red">{t('stock.tooManyLines', {limit: LIMITS.documentLines})}</Paragraph>
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t('stock.addProducts')}
        onPress={picker.open}
        style={layout.block}
      />
      {picker.isOpen && (
        <ProductPicker
          filter={isOffered}
          allowsCreate={!filter}
          onPickMany={onAdd}
          onClose={picker.close}
        />
      )}
    </>
  );
}
