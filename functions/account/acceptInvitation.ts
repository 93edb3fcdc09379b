import {AppError} from '../../domain/core/errors';
import type {Handler} from '../core/serverModule';
import {createMembership, findMembership} from './membership';

export const acceptInvitation: Handler<'account.acceptInvitation'> = async (
  accountContext,
  {companyId, invitationId},
) => {
  const {identity} = accountContext;
  if (!identity.isEmailVerified) {
    throw new AppError('account.emailNotVerified');
  }
  // A retry after a lost reply finds the membership that the first attempt created.
  if ((await findMembership(accountContext))?.companyId === companyId) {
    return {companyId};
  }
  return createMembership(accountContext, companyId, async (store, now) => {
    const [company, invitation] = await Promise.all([
      store.find('company', companyId),
      store.find('invitations', invitationId),
    ]);
    if (
      !company ||
      invitation?.email !== identity.email ||
      invitation.status !== 'pending' ||
      invitation.expiresAt <= now
    ) {
      throw new AppError('account.invitationUnavailable');
    }
    const {name, roleId} = invitation;
    const teamId = company.teams.find(team => team.id === invitation.teamId)?.id ?? null;
    store.update('invitations', invitationId, {status: 'accepted'});
    return {company, member: {name, roleId, teamId}};
  });
};
