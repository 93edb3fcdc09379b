import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {Currency} from '../../../domain/core/currencies';
import type {ProductDetail} from '../../../domain/products/operations';
import {getProductPath} from '../../../domain/storefront/urls';
import {useApiQuery} from '../../api/useApiQuery';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, SelectField, SwitchField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {ProductStrip} from '../../components/frame/Strip';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useSiteLink} from './useSiteLink';

const DEFAULT_CURRENCY: Currency = 'USD';

function ListingForm({product}: {product: Redacted<ProductDetail>}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const currencyOptions = useCurrencyOptions();
  const {id, version, sku, name, isPublished, publicPrice, photos} = product;
  const otherPrice = useCatalog().products?.find(other => other.publicPrice)?.publicPrice;
  const siteLink = useSiteLink(getProductPath(id));
  const pageLink = isPublished && siteLink;
  const commandForm = useCommandForm(
    'storefront.saveListing',
    {
      id,
      version,
      isPublished,
      currency: (publicPrice ?? otherPrice)?.currency ?? DEFAULT_CURRENCY,
      unitPrice: publicPrice?.unitPrice ?? null,
    },
    {onSaved: useGoBackAfterSave()},
  );
  const {control} = commandForm;
  return (
    <FormScreen
      title={t('storefront.listing')}
      commandForm={commandForm}
      header={
        <ProductStrip
          sku={sku}
          name={name}
          onPress={() => navigation.push('ProductDetail', {id})}
        />
      }
      menu={[
        pageLink && {
          icon: 'open-in-new',
          label: t('storefront.openPage'),
          onPress: pageLink.openLink,
        },
        pageLink && {
          icon: 'share-variant-outline',
          label: t('storefront.shareLink'),
          onPress: pageLink.shareLink,
        },
      ]}>
      <FieldGroup>
        <SwitchField
          control={control}
          name="isPublished"
          label={t('storefront.isPublished')}
          hint={t('storefront.isPublishedHint')}
        />
        <FieldRow>
          <DecimalField
            control={control}
            name="unitPrice"
            label={t('storefront.publicPrice')}
            placeholder={t('storefront.priceOnRequest')}
          />
          <SelectField
            control={control}
            name="currency"
            label={t('core.currency')}
            options={currencyOptions}
          />
        </FieldRow>
      </FieldGroup>
      <SectionHeading icon="image-outline" title={t('products.sections.photos')} />
      <RecordPhotos collection="products" id={id} photos={photos} />
    </FormScreen>
  );
}

export function ListingScreen({route}: ScreenProps<'StorefrontListing'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('products.get', {id: route.params.id});
  return (
    <QueryScreen title={t('storefront.listing')} query={query}>
      {product => <ListingForm product={product} />}
    </QueryScreen>
  );
}
