import {randomBytes} from 'node:crypto';
import dayjs from 'dayjs';
import type {Auth} from 'firebase-admin/auth';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {Handler} from '../core/serverModule';
import {getOrCreateRole} from './roles';

const INVITATION_VALIDITY_DAYS = 7;

async function ensureAccount(auth: Auth, email: string): Promise<void> {
  const {users} = await auth.getUsers([{email}]);
  if (users.length === 0) {
    // Nobody learns this password: the mailed link replaces it.
    await auth.createUser({email, password: randomBytes(32).toString('base64')});
  }
}

/** Inviting an address again replaces its pending invitation and sends a new link. */
export const inviteMember: Handler<'company.invite'> = async (context, input) => {
  const {store, company, environment} = context;
  const [[existingUser], [pendingInvitation]] = await Promise.all([
    store.query('users', {filters: [['email', '==', input.email]], limit: 1}),
    store.query('invitations', {
      filters: [
        ['email', '==', input.email],
        ['status', '==', 'pending'],
      ],
      limit: 1,
    }),
    getOrCreateRole(store, input.roleId),
  ]);
  if (existingUser) {
    throw new AppError('company.alreadyMember', {email: input.email});
  }
  if (input.teamId && !company.teams.some(team => team.id === input.teamId)) {
    throw new AppError('core.notFound');
  }
  const fields = {
    ...input,
    status: 'pending' as const,
    expiresAt: dayjs(context.now).add(INVITATION_VALIDITY_DAYS, 'day').valueOf(),
  };
  context.afterCommit.push(async () => {
    await ensureAccount(environment.auth, input.email);
    await environment.sendPasswordSetupMail(input.email, company.language);
  });
  return toSavedRecord(
    pendingInvitation
      ? store.update('invitations', pendingInvitation.id, fields)
      : store.create('invitations', fields),
  );
};
