import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {SalesDocument} from '../../../../domain/orders/records';
import {SHIPPING_DETAIL_FIELDS} from '../../../../domain/orders/salesInput';
import {TextField} from '../../../components/forms/fields';
import {FormSheet} from '../../../components/forms/FormScreen';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {showToast} from '../../../components/overlays/dialogs';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useTranslate} from '../../../locales/i18n';
import {ShippingDetailFields} from '../ShippingDetailFields';

interface ShippingDetailsSheetProps {
  order: SalesDocument;
  onClose: () => void;
}

export function ShippingDetailsSheet({order, onClose}: ShippingDetailsSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'orders.saveShippingDetails',
    pick(order, ['id', 'version', ...SHIPPING_DETAIL_FIELDS]),
    {
      onSaved() {
        showToast(t('core.saved'));
        onClose();
      },
    },
  );
  return (
    <FormSheet title={t('orders.editShippingDetails')} commandForm={commandForm} onClose={onClose}>
      <FieldGroup>
        <TextField
          control={commandForm.control}
          name="incotermPlace"
          label={t('orders.incotermPlace')}
          suffix={order.incoterm}
        />
        <ShippingDetailFields control={commandForm.control} />
      </FieldGroup>
    </FormSheet>
  );
}
