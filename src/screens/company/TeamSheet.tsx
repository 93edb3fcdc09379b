import {useState, type ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {NamedEntry, Role} from '../../../domain/company/records';
import {createId} from '../../../domain/core/ids';
import {useCommand} from '../../api/useCommand';
import {ChecklistField, TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {confirmDeletion} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {getRoleName} from './roleChoices';

interface TeamSheetProps {
  /** Without it the sheet creates a team. */
  team?: NamedEntry;
  roles: readonly Role[];
  onClose: () => void;
}

export function TeamSheet({team, roles, onClose}: TeamSheetProps): ReactNode {
  const t = useTranslate();
  const {members, teams} = useCaller().company;
  const [{id, name}] = useState(() => team ?? {id: createId(), name: ''});
  const commandForm = useCommandForm(
    'company.saveTeam',
    {id, name, memberIds: members.filter(({teamId}) => teamId === id).map(member => member.id)},
    {onSaved: onClose},
  );
  const deleteCommand = useCommand('company.deleteTeam');
  const {control} = commandForm;
  const memberOptions = members
    .filter(({isActive, teamId}) => isActive || teamId === id)
    .map(member => ({
      value: member.id,
      label: member.name,
      detail: [
        member.isActive ? getRoleName(roles, member.roleId) : t('company.deactivated'),
        getEntryName(teams, member.teamId) || t('company.noTeam'),
      ].join(' · '),
    }));

  async function deleteTeam(): Promise<void> {
    const isConfirmed = await confirmDeletion(name, t('company.deleteTeamMessage'));
    if (isConfirmed && (await deleteCommand.run({id})).status === 'done') {
      onClose();
    }
  }

  return (
    <FormSheet
      title={name || t('company.create.teams')}
      commandForm={commandForm}
      secondaryAction={
        team && {
          label: t('core.delete'),
          variant: 'danger',
          onPress: deleteTeam,
          ...deleteCommand.buttonProps,
        }
      }
      onClose={onClose}>
      <FieldGroup>
        <TextField control={control} name="name" label={t('company.teamName')} autoFocus={!team} />
        <ChecklistField
          control={control}
          name="memberIds"
          label={t('company.members')}
          hint={t('company.teamHint')}
          options={memberOptions}
        />
      </FieldGroup>
    </FormSheet>
  );
}
