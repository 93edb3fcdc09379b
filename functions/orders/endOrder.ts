import {toSavedRecord} from '../../domain/core/records';
import {
  assertCancellable,
  getBookedLineFields,
  splitByShipment,
} from '../../domain/orders/lifecycle';
import {calculateDocumentTotals} from '../../domain/orders/salesDocument';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';

// Both commands change only the order. Shipping, collections and production react in their own triggers.

export const cancelOrder: Handler<'orders.cancel'> = async (context, {id, reason}) => {
  assertCancellable(await context.store.get('orders', id));
  addHistory(context, 'orders', id, 'core.cancelled', {reason});
  return toSavedRecord(
    context.store.update('orders', id, {
      status: 'cancelled',
      endReason: reason,
      unknownCostProductIds: [],
    }),
  );
};

export const closeOrderShort: Handler<'orders.closeShort'> = async (context, {id, reason}) => {
  const order = await context.store.get('orders', id);
  const {shippedLines, cancelledLines} = splitByShipment(order);
  const totals = calculateDocumentTotals(shippedLines, order, context.company.baseCurrency);
  addHistory(context, 'orders', id, 'orders.closedShort', {
    reason,
    previousTotal: order.total,
    total: totals.total,
    currency: order.currency,
  });
  return toSavedRecord(
    context.store.update('orders', id, {
      ...getBookedLineFields(shippedLines),
      ...totals,
      cancelledLines: [...order.cancelledLines, ...cancelledLines],
      endReason: reason,
    }),
  );
};
