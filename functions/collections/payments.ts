import type {Payment} from '../../domain/collections/operations';
import {assertNoOverpayment} from '../../domain/collections/orderBalance';
import {getUnplannedAmount} from '../../domain/collections/plan';
import {
  getSettledAmount,
  getShortAmount,
  isUnpaid,
  isWithdrawable,
  type CollectionItem,
} from '../../domain/collections/records';
import {
  convertToBaseCents,
  getSmallerAmount,
  isPositive,
  ZERO_AMOUNT,
} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord, type SavedRecord} from '../../domain/core/records';
import {getOutstanding} from '../../domain/orders/progress';
import type {Order} from '../../domain/orders/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {
  assertItemCount,
  createItem,
  createSuccessorItem,
  getPlannedFields,
  loadOrderWithItems,
  PENDING_FIELDS,
  trimPlan,
} from './items';
import {addSettlementHistory, postToOrder} from './settlement';

function recordPayment(
  context: Context,
  order: Order,
  item: CollectionItem,
  payment: Payment,
): SavedRecord {
  const {paidAmount, bankFee, paidDate, note} = payment;
  assertNoOverpayment(order, getSettledAmount(payment));
  if (!isUnpaid(item)) {
    throw new AppError('collections.notUnpaid', {number: item.number});
  }
  if (paidDate > context.today) {
    throw new AppError('collections.futureDate');
  }
  addHistory(context, 'collectionItems', item.id, 'collections.submitted', {
    amount: paidAmount,
    currency: item.currency,
  });
  return toSavedRecord(
    context.store.update('collectionItems', item.id, {
      status: 'submitted',
      paidAmount,
      paidBaseCents: convertToBaseCents(paidAmount, item.exchangeRate),
      bankFee: bankFee ?? ZERO_AMOUNT,
      paidDate,
      note,
      reason: '',
      submittedById: context.user.id,
    }),
  );
}

export const submitPayment: Handler<'collections.submitPayment'> = async (context, input) => {
  const item = await context.store.get('collectionItems', input.id);
  return recordPayment(context, await context.store.get('orders', item.orderId), item, input);
};

export const submitUnplannedPayment: Handler<'collections.submitUnplannedPayment'> = async (
  context,
  input,
) => {
  const {order, items} = await loadOrderWithItems(context, input.id);
  assertItemCount(items.length + 1);
  const item = createItem(context, order, {
    sequence: items.length + 1,
    kind: 'unplanned',
    dueDate: input.paidDate,
    plannedAmount: getSmallerAmount(
      getSettledAmount(input),
      getUnplannedAmount(getOutstanding(order), items),
    ),
  });
  return recordPayment(context, order, item, input);
};

async function getSubmittedItem({store}: Context, id: string): Promise<CollectionItem> {
  const item = await store.get('collectionItems', id);
  if (item.status !== 'submitted') {
    throw new AppError('collections.notSubmitted', {number: item.number});
  }
  return item;
}

export const confirmPayment: Handler<'collections.confirmPayment'> = async (context, {id}) => {
  const item = await getSubmittedItem(context, id);
  const order = await context.store.get('orders', item.orderId);
  const settledAmount = getSettledAmount(item);
  assertNoOverpayment(order, settledAmount);

  const confirmedItem = context.store.update('collectionItems', id, {
    status: 'confirmed',
    ...getPlannedFields(settledAmount, order),
  });
  const outstanding = getOutstanding(postToOrder(context, order, item, 1));
  addSettlementHistory(context, confirmedItem, 'collections.confirmed');

  const differsFromPlan = settledAmount !== item.plannedAmount;
  const settlesOtherItems = !isPositive(outstanding) && order.openCollectionItemCount > 1;
  if (differsFromPlan || settlesOtherItems) {
    const plan = await loadOrderWithItems(context, order.id);
    trimPlan(context, plan);
    createSuccessorItem(context, plan, item, {kind: 'remainder', amount: getShortAmount(item)});
  }
  return toSavedRecord(confirmedItem);
};

export const rejectPayment: Handler<'collections.rejectPayment'> = async (
  context,
  {id, reason},
) => {
  const {orderId} = await getSubmittedItem(context, id);
  const rejectedItem = context.store.update('collectionItems', id, {status: 'rejected', reason});
  addHistory(context, 'collectionItems', id, 'core.rejected', {reason});
  // Other payments may have settled the order while this one was waiting.
  trimPlan(context, await loadOrderWithItems(context, orderId));
  return toSavedRecord(rejectedItem);
};

export const withdrawPayment: Handler<'collections.withdrawPayment'> = async (context, {id}) => {
  const item = await context.store.get('collectionItems', id);
  if (!isWithdrawable(item)) {
    throw new AppError('collections.notSubmitted', {number: item.number});
  }
  const withdrawnItem = context.store.update(
    'collectionItems',
    id,
    item.kind === 'unplanned' ? {status: 'cancelled', reason: ''} : PENDING_FIELDS,
  );
  addHistory(context, 'collectionItems', id, 'collections.withdrawn', {
    amount: item.paidAmount,
    currency: item.currency,
  });
  trimPlan(context, await loadOrderWithItems(context, item.orderId));
  return toSavedRecord(withdrawnItem);
};
