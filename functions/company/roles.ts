import {uniq} from 'es-toolkit';
import {hasAction, hasModule} from '../../domain/access/permissions';
import {isPresetName, PRESET_NAMES, ROLE_PRESETS} from '../../domain/access/presets';
import type {Member, Role} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadPendingInvitations} from './pendingInvitations';
import {assertUniqueName} from './uniqueName';

const MAX_CUSTOM_ROLES = 40;

export function loadRoles(store: UnitOfWork): Promise<Role[]> {
  return store.query('roles', {limit: MAX_CUSTOM_ROLES + PRESET_NAMES.length});
}

/** A preset becomes a role of the company, under the preset's name as id, when it is first used. */
export async function getOrCreateRole(store: UnitOfWork, roleId: string): Promise<Role> {
  const role = await store.find('roles', roleId);
  if (role) {
    return role;
  }
  if (!isPresetName(roleId)) {
    throw new AppError('core.notFound');
  }
  return store.create('roles', {id: roleId, name: '', preset: roleId, ...ROLE_PRESETS[roleId]});
}

/** Throws unless one of `members` can administer, with the roles as this transaction leaves them. */
export async function assertAdminRemains(
  store: UnitOfWork,
  members: readonly Member[],
): Promise<void> {
  const roleIds = uniq(members.filter(member => member.isActive).map(member => member.roleId));
  const roles = await store.getMany('roles', roleIds);
  if (!roles.some(role => hasAction(role, 'administer') && hasModule(role, 'people'))) {
    throw new AppError('company.lastAdmin');
  }
}

export const saveRole: Handler<'company.saveRole'> = async (
  {store, company},
  {id, version, ...fields},
) => {
  const roles = await loadRoles(store);
  const preset = isPresetName(id) ? id : null;
  assertUniqueName(roles, {id, name: fields.name});
  if (version === 0 && !preset && roles.filter(role => !role.preset).length >= MAX_CUSTOM_ROLES) {
    throw new AppError('company.tooManyRoles', {limit: MAX_CUSTOM_ROLES});
  }
  const role =
    version === 0
      ? store.create('roles', {...fields, id, preset})
      : store.update('roles', id, fields);
  await assertAdminRemains(store, company.members);
  return toSavedRecord(role);
};

export const deleteRole: Handler<'company.deleteRole'> = async ({store, company}, {id}) => {
  const holder = [...company.members, ...(await loadPendingInvitations(store))].find(
    ({roleId}) => roleId === id,
  );
  if (holder) {
    throw new AppError('company.roleInUse', {name: holder.name});
  }
  store.delete('roles', id);
  return null;
};
