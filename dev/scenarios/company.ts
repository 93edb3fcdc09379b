import {pick} from 'es-toolkit';
import type {Permissions} from '../../domain/access/permissions';
import {ROLE_PRESETS, type PresetName} from '../../domain/access/presets';
import type {MemberFields} from '../../domain/company/peopleOperations';
import {createId} from '../../domain/core/ids';
import type {Identity} from '../../functions/core/environment';
import type {SimulatedCompany} from '../company/SimulatedCompany';

/** Adds a member with a role of their own, made from `preset`. `changes.modules` are added to the preset's. */
export async function addMemberWithRole(
  company: SimulatedCompany,
  preset: PresetName,
  changes: Partial<Permissions> = {},
): Promise<Identity & {roleId: string}> {
  const roleId = createId();
  const name = `${preset} ${roleId}`;
  const modules = {...ROLE_PRESETS[preset].modules, ...changes.modules};
  await company.call('admin', 'company.saveRole', {
    id: roleId,
    version: 0,
    name,
    ...ROLE_PRESETS[preset],
    ...changes,
    modules,
  });
  return {...(await company.addMember(roleId, {name, roleId})), roleId};
}

export async function changeMember(
  company: SimulatedCompany,
  userId: string,
  changes: Partial<MemberFields>,
): Promise<void> {
  const user = await company.readRecord('users', userId);
  await company.call('admin', 'company.saveMember', {
    ...pick(user, ['id', 'version', 'name', 'roleId', 'teamId']),
    ...changes,
  });
}
