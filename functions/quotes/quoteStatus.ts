import {pick} from 'es-toolkit';
import {toSavedRecord, type SavedRecord} from '../../domain/core/records';
import {assertConvertible, assertStatusChange} from '../../domain/quotes/lifecycle';
import type {QuoteStatus} from '../../domain/quotes/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {Handler} from '../core/serverModule';
import {createDraftOrder, ORDER_PREFIX} from '../orders/draftOrders';
import {SALES_CONTENT_FIELDS} from '../orders/salesContent';

async function changeStatus(
  {store}: Context,
  id: string,
  status: QuoteStatus,
  rejectionReason = '',
): Promise<SavedRecord> {
  assertStatusChange(await store.get('quotes', id), status);
  return toSavedRecord(store.update('quotes', id, {status, rejectionReason}));
}

export const markQuoteSent: Handler<'quotes.markSent'> = (context, {id}) => {
  addHistory(context, 'quotes', id, 'quotes.sent');
  return changeStatus(context, id, 'sent');
};

export const markQuoteAccepted: Handler<'quotes.markAccepted'> = (context, {id}) => {
  addHistory(context, 'quotes', id, 'quotes.accepted');
  return changeStatus(context, id, 'accepted');
};

export const markQuoteRejected: Handler<'quotes.markRejected'> = (context, {id, reason}) => {
  addHistory(context, 'quotes', id, 'quotes.rejected', {reason});
  return changeStatus(context, id, 'rejected', reason);
};

export const convertQuoteToOrder: Handler<'quotes.convertToOrder'> = async (context, {id}) => {
  const {store} = context;
  const quote = await store.get('quotes', id);
  assertConvertible(quote);
  const [{channel}, number] = await Promise.all([
    store.get('customers', quote.customerId),
    allocateNumber(context, ORDER_PREFIX),
  ]);
  const order = createDraftOrder(context, pick(quote, SALES_CONTENT_FIELDS), {
    number,
    channel,
    quoteId: id,
    quoteNumber: quote.number,
  });
  store.update('quotes', id, {status: 'accepted', orderId: order.id, orderNumber: number});
  addHistory(context, 'quotes', id, 'quotes.converted', {orderNumber: number});
  return toSavedRecord(order);
};
