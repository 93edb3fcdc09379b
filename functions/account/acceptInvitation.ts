import {AppError} from '../../domain/core/errors';
import {createCompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';
import {runTransaction} from '../core/transaction';
import {findMembership, reserveMembership} from './membership';

export const acceptInvitation: Handler<'account.acceptInvitation'> = async (
  accountContext,
  {companyId, invitationId},
) => {
  const {environment, identity} = accountContext;
  if (!identity.isEmailVerified) {
    throw new AppError('account.emailNotVerified');
  }
  // A retry after a lost reply finds the membership that the first attempt created.
  if ((await findMembership(accountContext))?.companyId === companyId) {
    return {companyId};
  }
  await runTransaction(environment, companyId, async (store, now, transaction) => {
    const writeMembership = await reserveMembership(accountContext, transaction);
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
    const {email, name, roleId} = invitation;
    const teamId = company.teams.find(team => team.id === invitation.teamId)?.id ?? null;
    store.update('invitations', invitationId, {status: 'accepted'});
    store.create('users', {
      id: identity.userId,
      email,
      name,
      roleId,
      teamId,
      isActive: true,
      language: null,
    });
    writeMembership({companyId});
    return {
      context: createCompanyContext({environment, store, company, actorId: identity.userId, now}),
      result: null,
    };
  });
  return {companyId};
};
