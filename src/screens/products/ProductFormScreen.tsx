import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import type {ImageFile} from '../../../domain/media/records';
import type {SaveProductInput} from '../../../domain/products/operations';
import {DEFAULT_PRODUCT_FIELDS} from '../../../domain/products/productFields';
import {MAX_PRODUCT_PHOTOS} from '../../../domain/products/records';
import {toSaveProductInput} from '../../../domain/products/saveInput';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {PhotoInput} from '../../components/photos/PhotoGrid';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {useAttachPhotos} from '../../components/photos/useAttachPhotos';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {IdentityFields} from './IdentityFields';
import {PricingFields} from './PricingFields';
import {ShippingFields} from './ShippingFields';
import {TextListField} from './TextListField';

interface ProductFormProps {
  values: SaveProductInput;
  /** Undefined for a new product. */
  product?: Reply<'products.get'>;
}

function ProductForm({values, product}: ProductFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const attachPhotos = useAttachPhotos();
  const [photoFiles, setPhotoFiles] = useState<ImageFile[]>([]);
  const commandForm = useCommandForm('products.save', values, {
    onSaved({id}) {
      showToast(t('core.saved'));
      if (product) {
        navigation.goBack();
      } else {
        void attachPhotos({collection: 'products', id}, photoFiles);
        navigation.replace('ProductDetail', {id});
      }
    },
  });
  const {form, control} = commandForm;

  return (
    <FormScreen
      title={t(product ? 'products.editProduct' : 'products.newProduct')}
      commandForm={commandForm}>
      <IdentityFields
        control={control}
        fixedUnit={product?.isUnitEditable === false ? product.unit : undefined}
      />
      <SectionHeading icon="car-outline" title={t('products.sections.fitment')} />
      <FieldGroup>
        <TextListField control={control} name="oemNumbers" />
        <TextListField control={control} name="vehicleModels" />
      </FieldGroup>
      <PricingFields form={form} product={product} />
      <ShippingFields control={control} />
      <SectionHeading icon="image-outline" title={t('products.sections.photos')} />
      {product ? (
        <RecordPhotos collection="products" id={product.id} photos={product.photos} />
      ) : (
        <PhotoInput files={photoFiles} onChange={setPhotoFiles} maxCount={MAX_PRODUCT_PHOTOS} />
      )}
    </FormScreen>
  );
}

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>): ReactNode {
  const t = useTranslate();
  const {id, isCopy = false} = route.params;
  const [newId] = useState(createId);
  const query = useApiQuery('products.get', id === undefined ? null : {id});
  const newRecord = {id: newId, version: 0, sku: ''};
  if (id === undefined) {
    return <ProductForm values={{...DEFAULT_PRODUCT_FIELDS, ...newRecord}} />;
  }
  return (
    <QueryScreen title={t(isCopy ? 'products.newProduct' : 'products.editProduct')} query={query}>
      {product =>
        isCopy ? (
          <ProductForm
            values={{...toSaveProductInput(product), unitCost: product.unitCost, ...newRecord}}
          />
        ) : (
          <ProductForm values={toSaveProductInput(product)} product={product} />
        )
      }
    </QueryScreen>
  );
}
