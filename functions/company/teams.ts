import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {Handler} from '../core/serverModule';

export const saveTeam: Handler<'company.saveTeam'> = ({store, company}, team) => {
  const teams = [...company.teams.filter(other => other.id !== team.id), team].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  if (teams.length > LIMITS.members) {
    throw new AppError('company.tooManyTeams', {limit: LIMITS.members});
  }
  store.updateKeepingVersion('company', company.id, {teams});
  return {id: team.id};
};
