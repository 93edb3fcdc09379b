import type {ReactNode} from 'react';
import {addDays} from '../../../domain/core/dates';
import {DateField, SelectField, TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {describeAssignee} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';

export function NewTaskSheet({onClose}: {onClose: () => void}): ReactNode {
  const t = useTranslate();
  const {company, user} = useCaller();
  const commandForm = useCommandForm(
    'tasks.create',
    {title: '', assigneeId: user.id, dueDate: addDays(getToday(), 1)},
    {
      onSaved(_result, {assigneeId}) {
        onClose();
        showToast(t('tasks.created', {name: describeAssignee(company, assigneeId)}));
      },
    },
  );
  const {control} = commandForm;
  const memberOptions = company.members
    .filter(member => member.isActive)
    .map(({id, name}) => ({value: id, label: name}));
  return (
    <FormSheet
      title={t('tasks.newTask')}
      submitLabel={t('tasks.create')}
      commandForm={commandForm}
      onClose={onClose}>
      <FieldGroup>
        <TextField control={control} name="title" label={t('tasks.title')} autoFocus />
        <SelectField
          control={control}
          name="assigneeId"
          label={t('tasks.assignee')}
          options={memberOptions}
        />
        <DateField control={control} name="dueDate" label={t('core.dueDate')} isClearable />
      </FieldGroup>
    </FormSheet>
  );
}
