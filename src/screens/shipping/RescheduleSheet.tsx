import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {ShippingPlan} from '../../../domain/shipping/records';
import {hasLocks} from '../../../domain/shipping/stocking';
import {Paragraph} from '../../components/blocks/containers';
import {DateField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';

export function RescheduleSheet({
  plan,
  onClose,
}: {
  plan: ShippingPlan;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'shipping.reschedule',
    pick(plan, ['id', 'version', 'shipDate', 'warehouseId']),
    {onSaved: onClose},
  );
  const {control} = commandForm;
  const isWarehouseFixed = hasLocks(plan) || plan.outbound !== null;
  return (
    <FormSheet title={t('shipping.reschedule')} commandForm={commandForm} onClose={onClose}>
      <FieldGroup>
        <DateField control={control} name="shipDate" label={t('shipping.shipDate')} />
        {!isWarehouseFixed && <WarehouseField control={control} name="warehouseId" />}
      </FieldGroup>
      {isWarehouseFixed && <Paragraph>{t('shipping.errors.warehouseInUse')}</Paragraph>}
    </FormSheet>
  );
}
