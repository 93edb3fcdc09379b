import {useState, type ReactNode} from 'react';
import type {NamedEntry, Role} from '../../../domain/company/records';
import {ListRow} from '../../components/blocks/ListRow';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {TeamSheet} from './TeamSheet';

export function TeamList({roles}: {roles: readonly Role[]}): ReactNode {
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
      {editedTeam && (
        <TeamSheet team={editedTeam} roles={roles} onClose={() => setEditedTeam(undefined)} />
      )}
    </>
  );
}
