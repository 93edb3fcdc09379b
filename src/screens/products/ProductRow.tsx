import type {ReactNode} from 'react';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {CatalogProduct} from '../../../domain/products/catalog';
import type {PillProps} from '../../components/base/Pill';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {formatPrice} from '../../locales/format';
import {useTranslate, type Translate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface ProductRowProps extends Pick<ListRowProps, 'onPress' | 'leading'> {
  product: CatalogProduct;
  /** The row shows the OEM number or vehicle that matches it. */
  searchText?: string;
}

function getAvailabilityPill(
  t: Translate,
  {isArchived, available, locked, incoming}: CatalogProduct,
): PillProps {
  if (isArchived) {
    return {label: t('products.archived'), tone: 'neutral'};
  }
  if (available > 0) {
    return {label: t('stock.availableCount', {quantity: available}), tone: 'success'};
  }
  if (incoming > 0) {
    return {label: t('stock.incomingCount', {quantity: incoming}), tone: 'info'};
  }
  return locked > 0
    ? {label: t('stock.allLocked'), tone: 'warning'}
    : {label: t('stock.outOfStock'), tone: 'neutral'};
}

function findMatchingDetail(
  {oemNumbers, vehicleModels}: CatalogProduct,
  searchText: string,
): string | undefined {
  const term = normalizeSearchText(searchText);
  const details = [...oemNumbers, ...vehicleModels];
  return details.find(detail => normalizeSearchText(detail).includes(term)) ?? details[0];
}

export function ProductRow({product, searchText = '', ...rowProps}: ProductRowProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <ListRow
      {...rowProps}
      title={product.name}
      amount={product.listPrice == null ? undefined : formatPrice(product.listPrice, baseCurrency)}
      facts={[product.sku, findMatchingDetail(product, searchText)]}
      pill={getAvailabilityPill(t, product)}
    />
  );
}
