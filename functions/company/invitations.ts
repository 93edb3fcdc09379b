import {randomBytes} from 'node:crypto';
import dayjs from 'dayjs';
import type {Auth} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {INVITATION_VALIDITY_DAYS} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import {toSavedRecord} from '../../domain/core/records';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {loadPendingInvitations} from './pendingInvitations';
import {getOrCreateRole} from './roles';
import {assertTeamExists} from './teams';

async function ensureAccount(auth: Auth, email: string): Promise<void> {
  const {users} = await auth.getUsers([{email}]);
  if (users.length === 0) {
    // Nobody learns this password: the mailed link replaces it.
    await auth.createUser({email, password: randomBytes(32).toString('base64')});
  }
}

async function sendInvitationMail({environment, company}: Context, email: string): Promise<void> {
  try {
    await ensureAccount(environment.auth, email);
    await environment.sendPasswordSetupMail(email, company.language);
  } catch (error) {
    logger.error('Sending the invitation mail failed', error);
    // The invitation is committed, so a retry with the same request id would succeed and send nothing.
    throw new AppError('company.mailFailed', {email});
  }
}

/** Inviting an address again replaces its pending invitation and sends a new link. */
export const inviteMember: Handler<'company.invite'> = async (context, input) => {
  const {store, company} = context;
  const [[existingUser], invitations] = await Promise.all([
    store.query('users', {filters: [['email', '==', input.email]], limit: 1}),
    loadPendingInvitations(store),
    getOrCreateRole(store, input.roleId),
  ]);
  if (existingUser) {
    throw new AppError('company.alreadyMember', {email: input.email});
  }
  assertTeamExists(company, input.teamId);
  const pendingInvitation = invitations.find(invitation => invitation.email === input.email);
  if (!pendingInvitation && invitations.length >= LIMITS.members) {
    throw new AppError('company.tooManyInvitations', {limit: LIMITS.members});
  }
  const fields = {
    ...input,
    status: 'pending' as const,
    expiresAt: dayjs(context.now).add(INVITATION_VALIDITY_DAYS, 'day').valueOf(),
  };
  context.afterCommit.push(() => sendInvitationMail(context, input.email));
  return toSavedRecord(
    pendingInvitation
      ? store.update('invitations', pendingInvitation.id, fields)
      : store.create('invitations', fields),
  );
};

export const withdrawInvitation: Handler<'company.withdrawInvitation'> = async ({store}, {id}) => {
  if ((await store.get('invitations', id)).status !== 'pending') {
    throw new AppError('core.conflict');
  }
  return toSavedRecord(store.update('invitations', id, {status: 'withdrawn'}));
};
