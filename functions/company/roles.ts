import {isPresetName, ROLE_PRESETS} from '../../domain/access/presets';
import type {Role} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import type {UnitOfWork} from '../core/UnitOfWork';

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
