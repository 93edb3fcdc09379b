import {isEqual, pick} from 'es-toolkit';
import type {Member} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {Trigger} from '../core/serverModule';

/** Mirrors a user into the company's member directory and the user's custom claims. */
export const mirrorUser: Trigger<'users'> = async (context, {before, after}) => {
  if (!after) {
    return;
  }
  const company = await context.store.get('company', context.company.id);
  const member: Member = pick(after, ['id', 'name', 'roleId', 'teamId', 'isActive']);
  const members = [...company.members.filter(other => other.id !== member.id), member].sort(
    (a, b) => a.name.localeCompare(b.name),
  );
  if (members.filter(other => other.isActive).length > LIMITS.members) {
    throw new AppError('company.tooManyMembers', {limit: LIMITS.members});
  }
  if (
    member.teamId &&
    members.filter(other => other.teamId === member.teamId).length > LIMITS.teamMembers
  ) {
    throw new AppError('company.teamFull', {limit: LIMITS.teamMembers});
  }
  if (!isEqual(members, company.members)) {
    context.store.updateKeepingVersion('company', company.id, {members});
  }
  if (before?.roleId !== after.roleId) {
    context.afterCommit.push(() =>
      context.environment.auth.setCustomUserClaims(after.id, {
        companyId: company.id,
        roleId: after.roleId,
      }),
    );
  }
};
