import {isEqual, pick, uniq} from 'es-toolkit';
import {hasAction, type Action} from '../../domain/access/permissions';
import {getActiveMember} from '../../domain/company/directory';
import type {Member} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {CompanyContext} from '../core/context';
import type {Handler, Trigger} from '../core/serverModule';

/** Returns the active member `userId`, or throws when their role cannot do the work they are being given. */
export async function getMemberWithAction(
  {store, company}: CompanyContext,
  userId: string,
  action: Action,
): Promise<Member> {
  const member = getActiveMember(company, userId);
  if (!hasAction(await store.get('roles', member.roleId), action)) {
    throw new AppError('core.memberLacksAction', {name: member.name});
  }
  return member;
}

export const listMembers: Handler<'company.listMembers'> = async ({store, company}, {action}) => {
  const members = company.members.filter(member => member.isActive);
  if (!action) {
    return members;
  }
  const roles = await store.getMany('roles', uniq(members.map(member => member.roleId)));
  return members.filter(member =>
    roles.some(role => role.id === member.roleId && hasAction(role, action)),
  );
};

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
