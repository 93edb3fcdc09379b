import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {addDays} from '../../../domain/core/dates';
import {FOLLOW_UP_METHODS, type FollowUpCollection} from '../../../domain/leads/followUps';
import {Segments} from '../../components/blocks/Segments';
import {DateField, TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';

const SUGGESTED_DAY_COUNTS = [1, 3, 7];

interface FollowUpSheetProps {
  collection: FollowUpCollection;
  id: string;
  /** Names the follow-up while it waits in the offline queue. */
  name: string;
  onClose: () => void;
}

export function FollowUpSheet({collection, id, name, onClose}: FollowUpSheetProps): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    `${collection}.addFollowUp`,
    {id, date: getToday(), method: 'call', note: '', nextDate: null},
    {onSaved: onClose, onQueued: onClose, getQueueLabel: () => t('leads.followUpOf', {name})},
  );
  const {control} = commandForm;
  const method = useController({control, name: 'method'}).field;
  const nextDate = useController({control, name: 'nextDate'}).field;
  return (
    <FormSheet title={t('leads.addFollowUp')} commandForm={commandForm} onClose={onClose}>
      <Segments
        value={method.value}
        onChange={method.onChange}
        options={FOLLOW_UP_METHODS.map(value => ({value, label: t(`leads.methods.${value}`)}))}
      />
      <FieldGroup>
        <TextField
          control={control}
          name="note"
          label={t('core.note')}
          placeholder={t('leads.whatHappened')}
          multiline
        />
        <DateField control={control} name="date" label={t('core.date')} />
        <DateField
          control={control}
          name="nextDate"
          label={t('leads.nextFollowUp')}
          hint={t('leads.nextFollowUpHint')}
          isClearable
        />
        <ButtonRow
          actions={SUGGESTED_DAY_COUNTS.map(count => {
            const date = addDays(getToday(), count);
            return {
              label: t('leads.inDays', {count}),
              variant: nextDate.value === date ? 'primary' : 'outline',
              onPress: () => nextDate.onChange(date),
            };
          })}
        />
      </FieldGroup>
    </FormSheet>
  );
}
