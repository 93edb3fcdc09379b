import type {ReactNode} from 'react';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {getAvailabilityPill} from '../stock/stockFormat';

interface ProductRowProps extends Pick<ListRowProps, 'onPress' | 'leading'> {
  product: CatalogProduct;
  /** The row shows the OEM number or vehicle that matches it. */
  searchText?: string;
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
      pill={
        product.isArchived
          ? {label: t('products.statuses.archived'), tone: 'neutral'}
          : getAvailabilityPill(t, product)
      }
    />
  );
}
