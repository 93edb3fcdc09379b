import {difference} from 'es-toolkit';
import type {Company} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {assertUniqueName} from './uniqueName';

export function assertTeamExists(company: Company, teamId: string | null): void {
  if (teamId && !company.teams.some(team => team.id === teamId)) {
    throw new AppError('core.notFound');
  }
}

async function setTeamMembers(
  {store, company}: Context,
  teamId: string,
  memberIds: string[],
): Promise<void> {
  const previousIds = company.members.filter(member => member.teamId === teamId).map(({id}) => id);
  // Removals come first, so that the team never passes its size limit in between.
  const changedIds = [...difference(previousIds, memberIds), ...difference(memberIds, previousIds)];
  for (const {id} of await store.getMany('users', changedIds)) {
    store.update('users', id, {teamId: memberIds.includes(id) ? teamId : null});
  }
}

export const saveTeam: Handler<'company.saveTeam'> = async (context, {memberIds, ...team}) => {
  const {store, company} = context;
  assertUniqueName(company.teams, team);
  const teams = [...company.teams.filter(other => other.id !== team.id), team].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  if (teams.length > LIMITS.members) {
    throw new AppError('company.tooManyTeams', {limit: LIMITS.members});
  }
  store.updateKeepingVersion('company', company.id, {teams});
  if (memberIds) {
    await setTeamMembers(context, team.id, memberIds);
  }
  return {id: team.id};
};

export const deleteTeam: Handler<'company.deleteTeam'> = async (context, {id}) => {
  const {store, company} = context;
  assertTeamExists(company, id);
  await setTeamMembers(context, id, []);
  store.updateKeepingVersion('company', company.id, {
    teams: company.teams.filter(team => team.id !== id),
  });
  return null;
};
