import {partition} from 'es-toolkit';
import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {InviteInput, People} from '../../../domain/company/peopleOperations';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {Avatar} from './Avatar';
import {InvitationRow} from './InvitationRow';
import {getRoleName} from './roleChoices';

interface MemberListProps {
  people: People;
  searchText: string;
  refetch: () => Promise<unknown>;
}

export function MemberList({people, searchText, refetch}: MemberListProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {roles} = people;
  const searchKey = normalizeSearchText(searchText);
  const isMatch = ({name, email, roleId, teamId}: InviteInput): boolean =>
    [name, email, getRoleName(roles, roleId), getEntryName(company.teams, teamId)].some(text =>
      normalizeSearchText(text).includes(searchKey),
    );
  const users = people.users.filter(isMatch);
  const invitations = people.invitations.filter(isMatch);
  const [activeUsers, inactiveUsers] = partition(users, user => user.isActive);
  return (
    <RowList
      source={{data: [...activeUsers, ...inactiveUsers], refetch}}
      empty={null}
      header={
        <>
          {invitations.length > 0 && (
            <SectionHeading
              icon="email-outline"
              title={t('company.invitations')}
              count={invitations.length}
            />
          )}
          {invitations.map(invitation => (
            <InvitationRow
              key={invitation.id}
              invitation={invitation}
              roleName={getRoleName(roles, invitation.roleId)}
            />
          ))}
          <SectionHeading
            icon="account-multiple-outline"
            title={t('company.members')}
            count={users.length}
          />
        </>
      }
      footer={
        people.users.length + people.invitations.length === 1 && (
          <Paragraph>{t('company.onlyMemberHelp')}</Paragraph>
        )
      }
      renderRow={user => (
        <ListRow
          leading={<Avatar name={user.name} isMuted={!user.isActive} />}
          title={user.name}
          facts={[getRoleName(roles, user.roleId), getEntryName(company.teams, user.teamId)]}
          pill={!user.isActive && {label: t('company.deactivated'), tone: 'neutral'}}
          onPress={() => navigation.push('MemberForm', {id: user.id})}
        />
      )}
    />
  );
}
