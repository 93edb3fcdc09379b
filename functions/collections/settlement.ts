import type {HistoryEvent} from '../../domain/activity/records';
import type {CollectionItem} from '../../domain/collections/records';
import {multiplyAmount, sumAmounts, ZERO_AMOUNT, type Decimal} from '../../domain/core/decimal';
import type {Order} from '../../domain/orders/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';

/** Adds a payment or write-off to its order's totals, or takes it out again when `sign` is -1. */
export function postToOrder(
  {store}: CompanyContext,
  order: Order,
  item: CollectionItem,
  sign: 1 | -1,
): Order {
  const addSigned = (total: Decimal, amount: Decimal): Decimal =>
    sumAmounts([total, multiplyAmount(amount, sign)]);
  return store.updateKeepingVersion('orders', order.id, {
    collected: addSigned(order.collected, item.paidAmount ?? ZERO_AMOUNT),
    bankFees: addSigned(order.bankFees, item.bankFee),
    writtenOff: addSigned(
      order.writtenOff,
      item.kind === 'writeOff' ? item.plannedAmount : ZERO_AMOUNT,
    ),
  });
}

/** Records an event that changed the order's balance, on both the item and the order. */
export function addSettlementHistory(
  context: CompanyContext,
  {id, orderId, paidAmount, plannedAmount, currency, reason}: CollectionItem,
  event: HistoryEvent,
): void {
  const values = {amount: paidAmount ?? plannedAmount, currency, reason};
  addHistory(context, 'collectionItems', id, event, values);
  addHistory(context, 'orders', orderId, event, values);
}
