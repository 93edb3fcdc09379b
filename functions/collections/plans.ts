import {sortBy} from 'es-toolkit';
import {assertInstallmentsWithin} from '../../domain/collections/installments';
import {assertDealClosed} from '../../domain/collections/orderBalance';
import {
  getInstallmentKind,
  getPlannableAmount,
  getPlanVersion,
  sortByDueDate,
} from '../../domain/collections/plan';
import type {CollectionItem} from '../../domain/collections/records';
import {ZERO_AMOUNT} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {getOutstanding} from '../../domain/orders/progress';
import type {Order} from '../../domain/orders/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {
  assertItemCount,
  createItem,
  getPlannedFields,
  loadOrderWithItems,
  lowerItem,
  type OrderWithItems,
} from './items';

/** Loads the plan of a closed deal, and throws `core.conflict` when it is no longer at `planVersion`. */
export async function loadEditablePlan(
  context: Context,
  orderId: string,
  planVersion: number,
): Promise<OrderWithItems> {
  const plan = await loadOrderWithItems(context, orderId);
  assertDealClosed(plan.order);
  if (getPlanVersion(plan.items) !== planVersion) {
    throw new AppError('core.conflict');
  }
  return plan;
}

function rescheduleItem(
  context: Context,
  order: Order,
  item: CollectionItem,
  {kind, dueDate, plannedAmount}: Pick<CollectionItem, 'kind' | 'dueDate' | 'plannedAmount'>,
): void {
  if (item.dueDate !== dueDate || item.plannedAmount !== plannedAmount) {
    addHistory(context, 'collectionItems', item.id, 'collections.rescheduled', {
      amount: plannedAmount,
      currency: item.currency,
      date: dueDate,
    });
  }
  context.store.update('collectionItems', item.id, {
    kind,
    dueDate,
    ...getPlannedFields(plannedAmount, order),
  });
}

export const saveCollectionPlan: Handler<'collections.savePlan'> = async (
  context,
  {id, planVersion, installments},
) => {
  const {order, items} = await loadEditablePlan(context, id, planVersion);
  const pendingItems = sortByDueDate(items.filter(item => item.status === 'pending'));
  assertInstallmentsWithin(
    installments,
    getPlannableAmount(getOutstanding(order), items),
    order.currency,
  );
  assertItemCount(items.length - pendingItems.length + installments.length);

  const paymentCount = items.filter(({status}) =>
    ['submitted', 'rejected', 'confirmed'].includes(status),
  ).length;
  sortBy(installments, ['dueDate']).forEach(({dueDate, amount}, index) => {
    const kind = getInstallmentKind(paymentCount + index, paymentCount + installments.length);
    const fields = {kind, dueDate, plannedAmount: amount};
    const pendingItem = pendingItems[index];
    if (pendingItem) {
      rescheduleItem(context, order, pendingItem, fields);
    } else {
      createItem(context, order, {
        ...fields,
        sequence: items.length - pendingItems.length + index + 1,
      });
    }
  });
  for (const removedItem of pendingItems.slice(installments.length)) {
    lowerItem(context, order, removedItem, ZERO_AMOUNT);
  }
  addHistory(context, 'orders', id, 'collections.planSaved');
  return toSavedRecord(order);
};
