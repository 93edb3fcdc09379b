import {mapValues, range} from 'es-toolkit';
import type {Permissions, Scope} from '../../../domain/access/permissions';
import {ROLE_PRESETS, type PresetName} from '../../../domain/access/presets';
import type {Identity} from '../../../functions/core/environment';
import type {Fixture} from './fixture';
import {listNodes} from './jsonNodes';

/** Returns the permissions of `preset` with `scope` in each of its modules. */
export function buildScopedRole(preset: PresetName, scope: Scope): Permissions {
  return {...ROLE_PRESETS[preset], modules: mapValues(ROLE_PRESETS[preset].modules, () => scope)};
}

/** Puts a member in a team of `teamSize`, whose other members own nothing. */
export function buildTeamOverrides(
  {companyId, directory}: Fixture,
  {userId, roleId}: Identity,
  teamSize: number,
) {
  const teamId = 'secondTeam';
  const teamMembers = [userId, ...range(1, teamSize).map(index => `teammate${index}`)].map(id => ({
    id,
    name: 'Teammate',
    roleId,
    teamId,
    isActive: true,
  }));
  return {
    [`users/${userId}`]: {teamId},
    [`companies/${companyId}`]: {
      members: [...directory.filter(({id}) => id !== userId), ...teamMembers],
    },
  };
}

/** Returns the stored records whose ids occur anywhere in `json`. */
export function findNamedRecords({storedRecords}: Fixture, json: unknown) {
  const values = new Set(listNodes(json).map(node => node.value));
  return storedRecords.filter(record => values.has(record.id));
}

export function findNamedOwnedRecords(fixture: Fixture, json: unknown) {
  return findNamedRecords(fixture, json).filter(record => 'sharedWith' in record);
}
