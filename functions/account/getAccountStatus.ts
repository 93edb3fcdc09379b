import type {InvitationOffer} from '../../domain/account/operations';
import type {Invitation} from '../../domain/company/records';
import type {AccountContext} from '../core/context';
import {createReadOnlyStore} from '../core/readOnlyStore';
import type {Handler} from '../core/serverModule';
import {findMembership} from './membership';

async function listInvitationOffers({
  environment,
  identity,
}: AccountContext): Promise<InvitationOffer[]> {
  const snapshot = await environment.firestore
    .collectionGroup('invitations')
    .where('email', '==', identity.email)
    .where('status', '==', 'pending' satisfies Invitation['status'])
    .where('expiresAt', '>', environment.getNow())
    .limit(20)
    .get();
  return Promise.all(
    snapshot.docs.map(async document => {
      const [, companyId = ''] = document.ref.path.split('/');
      const company = await createReadOnlyStore(environment, companyId).get('company', companyId);
      return {companyId, companyName: company.name, invitationId: document.id};
    }),
  );
}

export const getAccountStatus: Handler<'account.getStatus'> = async context => {
  const {environment, identity} = context;
  const membership = await findMembership(context);
  if (membership) {
    const {companyId} = membership;
    const {roleId} = await createReadOnlyStore(environment, companyId).get(
      'users',
      identity.userId,
    );
    await environment.auth.setCustomUserClaims(identity.userId, {companyId, roleId});
    return {companyId, invitations: [], needsVerification: false};
  }
  const invitations = await listInvitationOffers(context);
  return identity.isEmailVerified
    ? {companyId: null, invitations, needsVerification: false}
    : {companyId: null, invitations: [], needsVerification: invitations.length > 0};
};
