import type {Membership} from '../../domain/account/operations';
import type {MemberFields} from '../../domain/company/peopleOperations';
import type {Company} from '../../domain/company/records';
import type {Timestamp} from '../../domain/core/dates';
import {AppError} from '../../domain/core/errors';
import {createCompanyContext, type AccountContext} from '../core/context';
import type {DocumentReference} from 'firebase-admin/firestore';
import {runTransaction} from '../core/transaction';
import {UnitOfWork} from '../core/UnitOfWork';

/** `accounts/{userId}` lies outside every company, and keeps an account in a single one. */
function getAccountDocument({environment, identity}: AccountContext): DocumentReference {
  return environment.firestore.doc(`accounts/${identity.userId}`);
}

export async function findMembership(context: AccountContext): Promise<Membership | undefined> {
  return (await getAccountDocument(context).get()).data() as Membership | undefined;
}

interface NewMembership {
  company: Company;
  member: MemberFields;
}

/** Adds the account to the company that `prepareMembership` loads or creates, in one transaction. */
export async function createMembership(
  accountContext: AccountContext,
  companyId: string,
  prepareMembership: (store: UnitOfWork, now: Timestamp) => Promise<NewMembership>,
): Promise<Membership> {
  const {environment, identity} = accountContext;
  const {userId, email} = identity;
  const membership = {companyId};
  await runTransaction(environment, companyId, async (store, now, transaction) => {
    const account = await transaction.get(getAccountDocument(accountContext));
    if (account.exists) {
      throw new AppError('account.alreadyInCompany');
    }
    const {company, member} = await prepareMembership(store, now);
    store.create('users', {...member, id: userId, email, isActive: true, language: null});
    transaction.create(account.ref, membership);
    const context = createCompanyContext({environment, store, company, actorId: userId, now});
    return {context, result: null};
  });
  return membership;
}
