import {compact, difference, union, xor} from 'es-toolkit';
import type {Order} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';

function getOrderMemberIds(order: Order | undefined): string[] {
  return order ? compact([order.ownerId, ...order.sharedWith]) : [];
}

async function worksOnOrderOf(
  {store}: CompanyContext,
  customerId: string,
  userId: string,
): Promise<boolean> {
  // One of the two matches may be the order that this transaction takes from the user.
  const orders = await store.query('orders', {
    filters: [
      ['audienceKeys', 'array-contains-any', [userId, `owner:${userId}`]],
      ['customerId', '==', customerId],
    ],
    limit: 2,
  });
  return orders.some(
    order => order.customerId === customerId && getOrderMemberIds(order).includes(userId),
  );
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
  const leaverIds = difference(previousIds, currentIds);
  const [customer, keepsAccess] = await Promise.all([
    context.store.get('customers', customerId),
    Promise.all(leaverIds.map(userId => worksOnOrderOf(context, customerId, userId))),
  ]);
  const removedIds = leaverIds.filter((_userId, index) => !keepsAccess[index]);
  const sharedWith = difference(union(customer.sharedWith, currentIds), removedIds).filter(
    userId => userId !== customer.ownerId,
  );
  if (xor(sharedWith, customer.sharedWith).length > 0) {
    context.store.updateKeepingVersion('customers', customerId, {sharedWith});
  }
}

/** Keeps a customer shared with the owners and teams of its orders. */
export const shareCustomerWithOrderTeam: Trigger<'orders'> = async (context, {before, after}) => {
  for (const customerId of new Set(compact([before?.customerId, after?.customerId]))) {
    await changeSharing(
      context,
      customerId,
      before?.customerId === customerId ? getOrderMemberIds(before) : [],
      after?.customerId === customerId ? getOrderMemberIds(after) : [],
    );
  }
};

export const shareCustomerWithPreviousOwner: Trigger<'customers'> = async (
  context,
  {id, before, after},
) => {
  if (
    before?.ownerId &&
    after &&
    before.ownerId !== after.ownerId &&
    (await worksOnOrderOf(context, id, before.ownerId))
  ) {
    await changeSharing(context, id, [], [before.ownerId]);
  }
};
