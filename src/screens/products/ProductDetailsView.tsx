import {sortBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Decimal} from '../../../domain/core/decimal';
import {DetailList} from '../../components/blocks/DetailList';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {useAccess} from '../../hooks/useAccess';
import {
  formatCountry,
  formatNumber,
  formatPrice,
  formatUnits,
  UNKNOWN_FIGURE,
} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import type {ShownProduct} from './shownProduct';
import {TagList} from './TagList';

function formatWeight(weightKg: Decimal | null): string {
  return weightKg === null ? UNKNOWN_FIGURE : `${formatNumber(weightKg)} kg`;
}

export function ProductDetailsView({product}: {product: ShownProduct}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {hasAction} = useAccess();
  const {
    id,
    unit,
    carton,
    listPrice,
    listPriceBreaks = [],
    oemNumbers,
    vehicleModels,
    photos,
  } = product;
  const dimensions = [carton.lengthCm, carton.widthCm, carton.heightCm];
  const canAddPhotos = hasAction('editProducts') || hasAction('manageStorefront');
  const formatQuantity = (quantity: number | null): string =>
    quantity === null ? UNKNOWN_FIGURE : formatUnits(quantity, unit);

  return (
    <>
      <SectionHeading
        icon="pound"
        title={t('products.fields.oemNumbers')}
        count={oemNumbers.length}
      />
      <TagList tags={oemNumbers} />
      <SectionHeading
        icon="car-outline"
        title={t('products.fields.vehicleModels')}
        count={vehicleModels.length}
      />
      <TagList tags={vehicleModels} />
      <SectionHeading icon="tag-outline" title={t('products.sections.pricing')} />
      <DetailList
        details={[
          listPrice !== undefined && {
            label: t('products.fields.listPrice'),
            value: formatPrice(listPrice, baseCurrency),
          },
          ...sortBy(listPriceBreaks, ['currency', 'minQuantity']).map(
            ({currency, minQuantity, unitPrice}) => ({
              label: t('products.fromQuantity', {quantity: formatUnits(minQuantity, unit)}),
              value: formatPrice(unitPrice, currency),
            }),
          ),
          {
            label: t('products.fields.minOrderQuantity'),
            value: formatQuantity(product.minOrderQuantity),
          },
        ]}
      />
      <SectionHeading icon="package-variant-closed" title={t('products.sections.carton')} />
      <DetailList
        details={[
          {
            label: t('products.fields.cartonSize'),
            value: dimensions.some(Boolean)
              ? `${dimensions.map(formatNumber).join(' × ')} cm`
              : UNKNOWN_FIGURE,
          },
          {
            label: t('products.fields.unitsPerCarton'),
            value: formatQuantity(carton.unitsPerCarton),
          },
          {label: t('products.fields.netWeight'), value: formatWeight(carton.netKg)},
          {label: t('products.fields.grossWeight'), value: formatWeight(carton.grossKg)},
        ]}
      />
      <SectionHeading icon="earth" title={t('products.sections.customs')} />
      <DetailList
        details={[
          {label: t('products.fields.hsCode'), value: product.hsCode || UNKNOWN_FIGURE},
          {
            label: t('products.fields.origin'),
            value: formatCountry(product.origin) || UNKNOWN_FIGURE,
          },
        ]}
      />
      {photos && (photos.length > 0 || canAddPhotos) && (
        <>
          <SectionHeading icon="image-outline" title={t('products.sections.photos')} />
          <RecordPhotos collection="products" id={id} photos={photos} />
        </>
      )}
    </>
  );
}
