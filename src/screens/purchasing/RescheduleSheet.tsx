import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {RescheduleDeliveryInput} from '../../../domain/purchasing/operations';
import {DateField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';

interface RescheduleSheetProps {
  order: RescheduleDeliveryInput;
  onClose: () => void;
}

export function RescheduleSheet({order, onClose}: RescheduleSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'purchasing.reschedule',
    pick(order, ['id', 'version', 'expectedDate']),
    {onSaved: onClose},
  );
  return (
    <FormSheet title={t('purchasing.reschedule')} commandForm={commandForm} onClose={onClose}>
      <FieldGroup>
        <DateField
          control={commandForm.control}
          name="expectedDate"
          label={t('purchasing.expected')}
        />
      </FieldGroup>
    </FormSheet>
  );
}
