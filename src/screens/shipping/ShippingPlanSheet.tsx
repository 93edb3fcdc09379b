import type {ReactNode} from 'react';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {addDays} from '../../../domain/core/dates';
import {DEFAULT_LEAD_TIME_DAYS} from '../../../domain/orders/lifecycle';
import {Paragraph} from '../../components/blocks/containers';
import {DateField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';

interface ShippingPlanSheetProps {
  orderId: string;
  onClose: () => void;
}

/** Creates the shipping plan of an order that was closed without one. */
export function ShippingPlanSheet({orderId, onClose}: ShippingPlanSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'shipping.createPlan',
    {
      id: orderId,
      warehouseId: DEFAULT_WAREHOUSE_ID,
      shipDate: addDays(getToday(), DEFAULT_LEAD_TIME_DAYS),
    },
    {
      onSaved({number}) {
        onClose();
        showToast(t('shipping.created', {numbers: number}));
      },
    },
  );
  return (
    <FormSheet
      title={t('shipping.plan')}
      submitLabel={t('shipping.createPlan')}
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph>{t('shipping.createHelp')}</Paragraph>
      <FieldGroup>
        <FieldRow>
          <DateField control={commandForm.control} name="shipDate" label={t('shipping.shipDate')} />
          <WarehouseField control={commandForm.control} name="warehouseId" />
        </FieldRow>
      </FieldGroup>
    </FormSheet>
  );
}
