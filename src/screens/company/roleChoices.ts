import type {Permissions} from '../../../domain/access/permissions';
import {PRESET_NAMES, ROLE_PRESETS} from '../../../domain/access/presets';
import type {Role} from '../../../domain/company/records';
import {describeRole} from '../../locales/describe';

/** A role of the company, or a preset that is not in use yet, whose `version` is 0. */
export type RoleChoice = Permissions & Pick<Role, 'id' | 'version' | 'name' | 'preset'>;

export function listRoleChoices(roles: readonly Role[]): RoleChoice[] {
  const presetRoles = PRESET_NAMES.map(
    preset =>
      roles.find(role => role.id === preset) ?? {
        id: preset,
        version: 0,
        name: '',
        preset,
        ...ROLE_PRESETS[preset],
      },
  );
  const customRoles = roles
    .filter(role => !role.preset)
    .sort((a, b) => a.name.localeCompare(b.name));
  return [...presetRoles, ...customRoles];
}

export function getRoleName(roles: readonly Role[], roleId: string): string {
  const role = roles.find(candidate => candidate.id === roleId);
  return role ? describeRole(role) : '';
}
