import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanDetail} from '../../../../domain/production/replies';
import {DetailList} from '../../../components/blocks/DetailList';
import {DateField, TextField} from '../../../components/forms/fields';
import {FormSheet} from '../../../components/forms/FormScreen';
import {ReasonSheet} from '../../../components/forms/ReasonSheet';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {AssigneePicker} from '../AssigneePicker';
import {LeftoverChoice} from '../LeftoverChoice';

export type PlanSheetName = 'assign' | 'reschedule' | 'declineTopUp' | 'cancel' | 'closeEarly';

interface PlanSheetProps {
  plan: Redacted<PlanDetail>;
  onClose: () => void;
}

function RescheduleSheet({plan, onClose}: PlanSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'production.reschedule',
    pick(plan, ['id', 'version', 'dueDate']),
    {onSaved: onClose},
  );
  return (
    <FormSheet title={t('production.plan.reschedule')} commandForm={commandForm} onClose={onClose}>
      <FieldGroup>
        <DateField control={commandForm.control} name="dueDate" label={t('core.dueDate')} />
      </FieldGroup>
    </FormSheet>
  );
}

function CloseEarlySheet({plan, onClose}: PlanSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'production.closeEarly',
    {id: plan.id, version: plan.version, reason: '', leftovers: 'return'},
    {onSaved: onClose},
  );
  const {control} = commandForm;
  const leftovers = useController({control, name: 'leftovers'}).field;
  return (
    <FormSheet
      title={t('production.plan.closeEarly')}
      submitLabel={t('production.plan.closePlan')}
      submitVariant="danger"
      commandForm={commandForm}
      onClose={onClose}>
      <DetailList
        details={[
          {
            label: t('production.plan.closeKept'),
            value: formatUnits(plan.receivedQuantity, plan.unit),
          },
          {
            label: t('production.plan.closeScrapped'),
            value: formatUnits(plan.inWorkQuantity, plan.unit),
            color: 'red',
          },
          {
            label: t('production.plan.closeDropped'),
            value: formatUnits(plan.incomingQuantity - plan.inWorkQuantity, plan.unit),
          },
        ]}
      />
      <FieldGroup>
        <TextField control={control} name="reason" label={t('core.reason')} />
      </FieldGroup>
      <LeftoverChoice
        materials={plan.materials}
        value={leftovers.value}
        onChange={leftovers.onChange}
      />
    </FormSheet>
  );
}

export function PlanSheet({name, ...props}: PlanSheetProps & {name: PlanSheetName}): ReactNode {
  const t = useTranslate();
  const {plan, onClose} = props;
  switch (name) {
    case 'assign':
      return <AssigneePicker planId={plan.id} stepIndex={null} onClose={onClose} />;
    case 'reschedule':
      return <RescheduleSheet {...props} />;
    case 'closeEarly':
      return <CloseEarlySheet {...props} />;
    default:
      return (
        <ReasonSheet
          operation={`production.${name}`}
          record={plan}
          label={t(`production.plan.${name}`)}
          message={t(`production.plan.${name}Help`)}
          onClose={onClose}
        />
      );
  }
}
