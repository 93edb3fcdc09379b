import {uniq} from 'es-toolkit';
import {hasAction, type Action} from '../../domain/access/permissions';
import {getActiveMember} from '../../domain/company/directory';
import type {Member} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import type {CompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';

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
