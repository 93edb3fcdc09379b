import {sumBy} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {Handler} from '../core/serverModule';
import {countOpenTasks, countRecordsByCollection} from './memberWork';
import {loadPendingInvitations} from './pendingInvitations';
import {assertAdminRemains, getOrCreateRole, loadRoles} from './roles';
import {assertTeamExists} from './teams';

export const getPeople: Handler<'company.getPeople'> = async ({store, company, now}) => {
  const [users, invitations, roles] = await Promise.all([
    store.getMany(
      'users',
      company.members.map(member => member.id),
    ),
    loadPendingInvitations(store),
    loadRoles(store),
  ]);
  return {
    users,
    invitations: invitations.map(invitation => ({
      ...invitation,
      isExpired: invitation.expiresAt <= now,
    })),
    roles,
  };
};

export const getMember: Handler<'company.getMember'> = async ({store}, {id}) => {
  const [user, roles, recordCounts, taskCount] = await Promise.all([
    store.get('users', id),
    loadRoles(store),
    countRecordsByCollection(store, id),
    countOpenTasks(store, id),
  ]);
  return {user, roles, recordCount: sumBy(recordCounts, ({count}) => count), taskCount};
};

export const saveMember: Handler<'company.saveMember'> = async (
  {store, company},
  {id, version, ...fields},
) => {
  assertTeamExists(company, fields.teamId);
  await getOrCreateRole(store, fields.roleId);
  const user = store.update('users', id, fields);
  await assertAdminRemains(
    store,
    company.members.map(member => (member.id === id ? user : member)),
  );
  return toSavedRecord(user);
};

/** The caller is an Admin and stays active, so the company keeps one. */
export const deactivateMember: Handler<'company.deactivateMember'> = ({store, user}, {id}) => {
  if (id === user.id) {
    throw new AppError('company.ownDeactivation');
  }
  return toSavedRecord(store.update('users', id, {isActive: false}));
};

export const reactivateMember: Handler<'company.reactivateMember'> = ({store}, {id}) =>
  toSavedRecord(store.update('users', id, {isActive: true}));
