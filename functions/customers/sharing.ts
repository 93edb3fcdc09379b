import {compact, difference, union, xor} from 'es-toolkit';
import {getOwnerKey} from '../../domain/access/scope';
import type {OwnedRecord} from '../../domain/core/records';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import type {Change} from '../core/UnitOfWork';

const DEAL_COLLECTIONS = ['opportunities', 'quotes', 'orders'] as const;

/** An opportunity, a quote or an order. */
type Deal = OwnedRecord & {customerId: string};

function getDealMemberIds(deal: Deal | undefined, customerId: string): string[] {
  return deal?.customerId === customerId ? compact([deal.ownerId, ...deal.sharedWith]) : [];
}

async function hasDealWithCustomer(
  {store}: CompanyContext,
  customerId: string,
  userId: string,
): Promise<boolean> {
  const deals = await Promise.all(
    DEAL_COLLECTIONS.map(collection =>
      store.query(collection, {
        filters: [
          ['audienceKeys', 'array-contains-any', [userId, getOwnerKey(userId)]],
          ['customerId', '==', customerId],
        ],
        // One of the matches may be the deal that this transaction takes from the user.
        limit: 2,
      }),
    ),
  );
  return deals.flat().some(deal => getDealMemberIds(deal, customerId).includes(userId));
}

async function changeSharing(
  context: CompanyContext,
  customerId: string,
  previousIds: string[],
  currentIds: string[],
): Promise<void> {
  if (xor(previousIds, currentIds).length === 0) {
    return;
  }
  const formerMemberIds = difference(previousIds, currentIds);
  const [customer, keepsAccess] = await Promise.all([
    context.store.get('customers', customerId),
    Promise.all(formerMemberIds.map(userId => hasDealWithCustomer(context, customerId, userId))),
  ]);
  const removedIds = formerMemberIds.filter((_userId, index) => !keepsAccess[index]);
  const sharedWith = difference(union(customer.sharedWith, currentIds), removedIds).filter(
    userId => userId !== customer.ownerId,
  );
  if (xor(sharedWith, customer.sharedWith).length > 0) {
    context.store.updateKeepingVersion('customers', customerId, {sharedWith});
  }
}

/** Keeps a customer shared with the owners and teams of its deals. */
export async function shareCustomerWithDealMembers(
  context: CompanyContext,
  {before, after}: Change<Deal>,
): Promise<void> {
  for (const customerId of new Set(compact([before?.customerId, after?.customerId]))) {
    await changeSharing(
      context,
      customerId,
      getDealMemberIds(before, customerId),
      getDealMemberIds(after, customerId),
    );
  }
}

export const shareCustomerWithPreviousOwner: Trigger<'customers'> = async (
  context,
  {id, before, after},
) => {
  if (
    before?.ownerId &&
    after &&
    before.ownerId !== after.ownerId &&
    (await hasDealWithCustomer(context, id, before.ownerId))
  ) {
    await changeSharing(context, id, [], [before.ownerId]);
  }
};
