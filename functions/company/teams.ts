import type {Company} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {Handler} from '../core/serverModule';
import {assertUniqueName} from './uniqueName';

export function assertTeamExists(company: Company, teamId: string | null): void {
  if (teamId && !company.teams.some(team => team.id === teamId)) {
    throw new AppError('core.notFound');
  }
}

export const saveTeam: Handler<'company.saveTeam'> = ({store, company}, team) => {
  assertUniqueName(company.teams, team);
  const teams = [...company.teams.filter(other => other.id !== team.id), team].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  if (teams.length > LIMITS.members) {
    throw new AppError('company.tooManyTeams', {limit: LIMITS.members});
  }
  store.updateKeepingVersion('company', company.id, {teams});
  return {id: team.id};
};

export const deleteTeam: Handler<'company.deleteTeam'> = async ({store, company}, {id}) => {
  assertTeamExists(company, id);
  const memberIds = company.members.filter(member => member.teamId === id).map(member => member.id);
  for (const user of await store.getMany('users', memberIds)) {
    store.update('users', user.id, {teamId: null});
  }
  store.updateKeepingVersion('company', company.id, {
    teams: company.teams.filter(team => team.id !== id),
  });
  return null;
};
