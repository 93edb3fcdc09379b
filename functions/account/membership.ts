import type {Membership} from '../../domain/account/operations';
import {AppError} from '../../domain/core/errors';
import type {AccountContext} from '../core/context';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

/** `accounts/{userId}` is the only document outside a company. It keeps an account in a single company. */
function getAccountDocument({environment, identity}: AccountContext): DocumentReference {
  return environment.firestore.doc(`accounts/${identity.userId}`);
}

export async function findMembership(context: AccountContext): Promise<Membership | undefined> {
  return (await getAccountDocument(context).get()).data() as Membership | undefined;
}

/** Locks the account and returns the function that writes its membership, to call after the last read. */
export async function reserveMembership(
  context: AccountContext,
  transaction: Transaction,
): Promise<(membership: Membership) => void> {
  const account = await transaction.get(getAccountDocument(context));
  if (account.exists) {
    throw new AppError('account.alreadyInCompany');
  }
  return membership => transaction.create(account.ref, membership);
}
