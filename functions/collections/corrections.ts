import Big from 'big.js';
import {getWriteOffLimit} from '../../domain/collections/orderBalance';
import {isUnpaid} from '../../domain/collections/records';
import {subtractAmounts} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import type {ReasonInput} from '../../domain/core/inputs';
import {toSavedRecord, type SavedRecord} from '../../domain/core/records';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {
  createItem,
  createSuccessorItem,
  loadOrderWithItems,
  lowerItem,
  replaceItem,
  trimPlan,
} from './items';
import {loadEditablePlan} from './plans';
import {adjustRefundsAfterReversal, loadOrderPayables} from './refunds';
import {addSettlementHistory, postToOrder} from './settlement';

export const writeOffBalance: Handler<'collections.writeOff'> = async (
  context,
  {id, planVersion, itemId, amount, reason},
) => {
  const {order, items} = await loadEditablePlan(context, id, planVersion);
  const unpaidItem = items.find(item => item.id === itemId && isUnpaid(item));
  if (itemId && !unpaidItem) {
    throw new AppError('core.notFound');
  }
  const limit = getWriteOffLimit(order, items);
  if (Big(amount).gt(limit)) {
    throw new AppError('collections.writeOffTooLarge', {limit, currency: order.currency});
  }
  const writeOff = createItem(context, order, {
    sequence: items.length + 1,
    kind: 'writeOff',
    status: 'writtenOff',
    dueDate: unpaidItem?.dueDate ?? context.today,
    paidDate: context.today,
    plannedAmount: amount,
    reason,
    previousItemId: itemId,
  });
  const loweredItem =
    unpaidItem &&
    lowerItem(context, order, unpaidItem, subtractAmounts(unpaidItem.plannedAmount, amount));
  trimPlan(context, {
    order: postToOrder(context, order, writeOff, 1),
    items: loweredItem ? replaceItem(items, loweredItem) : items,
  });
  addSettlementHistory(context, writeOff, 'collections.writtenOff');
  return toSavedRecord(writeOff);
};

async function reverseItem(
  context: Context,
  {id, reason}: ReasonInput,
  expectedStatus: 'confirmed' | 'writtenOff',
): Promise<SavedRecord> {
  const item = await context.store.get('collectionItems', id);
  if (item.status !== expectedStatus) {
    throw new AppError('collections.notReversible', {number: item.number});
  }
  const [plan, payables] = await Promise.all([
    loadOrderWithItems(context, item.orderId),
    loadOrderPayables(context, item.orderId),
  ]);

  const order = postToOrder(context, plan.order, item, -1);
  await adjustRefundsAfterReversal(context, order, payables);
  const reversedItem = context.store.update('collectionItems', id, {status: 'reversed', reason});
  createSuccessorItem(context, {order, items: plan.items}, item, {
    kind: item.kind === 'writeOff' ? 'remainder' : item.kind,
    amount: item.plannedAmount,
  });
  addSettlementHistory(context, reversedItem, 'collections.reversed');
  return toSavedRecord(reversedItem);
}

export const reversePayment: Handler<'collections.reversePayment'> = (context, input) =>
  reverseItem(context, input, 'confirmed');

export const reverseWriteOff: Handler<'collections.reverseWriteOff'> = (context, input) =>
  reverseItem(context, input, 'writtenOff');
