import {sumBy} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import {isItemOpen, type CollectionItem} from '../../domain/collections/records';
import {deriveOrderFields} from '../../domain/orders/progress';
import type {ShippingPlan} from '../../domain/shipping/records';
import type {Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

export const refreshDerivedFields: Trigger<'orders'> = ({store}, {id}) => {
  // An earlier trigger of the same round may have changed the order again.
  const order = store.peek('orders', id);
  const derivedFields = order && deriveOrderFields(order);
  if (derivedFields && !isMatch(order, derivedFields)) {
    store.updateKeepingVersion('orders', id, derivedFields);
  }
};

async function incrementOrderField(
  store: UnitOfWork,
  orderId: string | undefined,
  field: 'plannedQuantity' | 'openCollectionItemCount',
  increment: number,
): Promise<void> {
  if (orderId !== undefined && increment !== 0) {
    const order = await store.get('orders', orderId);
    store.updateKeepingVersion('orders', orderId, {[field]: order[field] + increment});
  }
}

function getPlannedQuantity(plan: ShippingPlan | undefined): number {
  return plan && plan.status !== 'cancelled' ? sumBy(plan.lines, line => line.quantity) : 0;
}

export const trackPlannedQuantity: Trigger<'shippingPlans'> = ({store}, {before, after}) =>
  incrementOrderField(
    store,
    (after ?? before)?.orderId,
    'plannedQuantity',
    getPlannedQuantity(after) - getPlannedQuantity(before),
  );

function countOpenItems(item: CollectionItem | undefined): number {
  return item && isItemOpen(item) ? 1 : 0;
}

export const trackOpenCollectionItems: Trigger<'collectionItems'> = ({store}, {before, after}) =>
  incrementOrderField(
    store,
    (after ?? before)?.orderId,
    'openCollectionItemCount',
    countOpenItems(after) - countOpenItems(before),
  );
