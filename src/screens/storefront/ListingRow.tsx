import type {ReactNode} from 'react';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {ListRow} from '../../components/blocks/ListRow';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import {formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

interface ListingRowProps {
  product: CatalogProduct;
  isSelected: boolean;
  onToggle?: () => void;
  onPress: () => void;
}

export function ListingRow({product, isSelected, onToggle, onPress}: ListingRowProps): ReactNode {
  const t = useTranslate();
  const {sku, name, isPublished, publicPrice} = product;
  return (
    <ListRow
      title={name}
      amount={publicPrice ? formatPrice(publicPrice.unitPrice, publicPrice.currency) : undefined}
      facts={[sku, isPublished && !publicPrice && t('storefront.priceOnRequest')]}
      pill={
        isPublished
          ? {label: t('storefront.filters.published'), tone: 'success'}
          : {label: t('storefront.filters.unpublished'), tone: 'neutral'}
      }
      onPress={onPress}
      leading={onToggle && <SelectionCheckbox name={sku} value={isSelected} onChange={onToggle} />}
    />
  );
}
