import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import {DEFAULT_PRODUCT_FIELDS} from '../../../domain/products/productFields';
import {FormSheet} from '../../components/forms/FormScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {IdentityFields} from './IdentityFields';
import {PricingFields} from './PricingFields';

interface NewProductSheetProps {
  initialSku: string;
  onSaved: (sku: string) => void;
  onClose: () => void;
}

/** Creates a product without leaving the document that needs it. */
export function NewProductSheet({initialSku, onSaved, onClose}: NewProductSheetProps): ReactNode {
  const t = useTranslate();
  const [id] = useState(createId);
  const commandForm = useCommandForm(
    'products.save',
    {...DEFAULT_PRODUCT_FIELDS, id, version: 0, sku: initialSku},
    {
      onSaved() {
        onClose();
        onSaved(commandForm.form.getValues('sku'));
      },
    },
  );
  return (
    <FormSheet title={t('products.newProduct')} commandForm={commandForm} onClose={onClose}>
      <IdentityFields control={commandForm.control} />
      <PricingFields form={commandForm.form} product={undefined} />
    </FormSheet>
  );
}
