import {useState, type ReactNode} from 'react';
import type {NamedEntry} from '../../../domain/company/records';
import {createId} from '../../../domain/core/ids';
import {useCommand} from '../../api/useCommand';
import {ListRow} from '../../components/blocks/ListRow';
import {TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {confirmDeletion} from '../../components/overlays/dialogs';
import {RowList} from '../../components/states/RowList';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

/** Without `team` it creates one. */
export function TeamSheet({team, onClose}: {team?: NamedEntry; onClose: () => void}): ReactNode {
  const t = useTranslate();
  const [values] = useState(() => team ?? {id: createId(), name: ''});
  const commandForm = useCommandForm('company.saveTeam', values, {onSaved: onClose});
  const deleteCommand = useCommand('company.deleteTeam');

  async function deleteTeam(): Promise<void> {
    const isConfirmed = await confirmDeletion(values.name, t('company.deleteTeamMessage'));
    if (isConfirmed && (await deleteCommand.run({id: values.id})).status === 'done') {
      onClose();
    }
  }

  return (
    <FormSheet
      title={team?.name ?? t('company.create.teams')}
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
        <TextField
          control={commandForm.control}
          name="name"
          label={t('company.teamName')}
          hint={t('company.teamHint')}
          autoFocus={!team}
        />
      </FieldGroup>
    </FormSheet>
  );
}

export function TeamList(): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const [editedTeam, setEditedTeam] = useState<NamedEntry>();
  return (
    <>
      <RowList
        source={{data: company.teams}}
        empty={{icon: 'account-group-outline', message: t('company.noTeams')}}
        renderRow={team => {
          const members = company.members.filter(
            member => member.isActive && member.teamId === team.id,
          );
          return (
            <ListRow
              title={team.name}
              facts={members.map(member => member.name)}
              pill={{label: t('company.memberCount', {count: members.length}), tone: 'info'}}
              onPress={() => setEditedTeam(team)}
            />
          );
        }}
      />
      {editedTeam && <TeamSheet team={editedTeam} onClose={() => setEditedTeam(undefined)} />}
    </>
  );
}
