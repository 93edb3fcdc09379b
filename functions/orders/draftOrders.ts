import {ZERO_AMOUNT} from '../../domain/core/decimal';
import {toSavedRecord} from '../../domain/core/records';
import {assertDraft, getDraftLineFields} from '../../domain/orders/lifecycle';
import type {Order} from '../../domain/orders/records';
import {getDateFields} from '../../domain/orders/salesDocument';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {Handler} from '../core/serverModule';
import {loadSalesContent, type SalesContent} from './salesContent';

export const ORDER_PREFIX = 'SO';

type OrderOrigin = Pick<Order, 'number' | 'channel' | 'quoteId' | 'quoteNumber'> & {id?: string};

export function createDraftOrder(
  context: Context,
  content: SalesContent,
  origin: OrderOrigin,
): Order {
  const order = context.store.create('orders', {
    ...content,
    ...origin,
    ...getDateFields(context),
    ...getDraftLineFields(content.lines),
    status: 'draft',
    ownerId: context.user.id,
    sharedWith: [],
    closedDate: null,
    collected: ZERO_AMOUNT,
    bankFees: ZERO_AMOUNT,
    writtenOff: ZERO_AMOUNT,
    isBooked: false,
    outstandingBaseCents: 0,
    liveBaseCents: content.totalBaseCents,
    plannedQuantity: 0,
    openCollectionItemCount: 0,
    cancelledLines: [],
    endReason: '',
  });
  addHistory(context, 'orders', order.id, 'core.created');
  return order;
}

export const saveOrder: Handler<'orders.save'> = async (context, input) => {
  const {id} = input;
  const stored = await context.store.find('orders', id);
  if (stored) {
    assertDraft(stored);
  }
  const [{content, customer}, number] = await Promise.all([
    loadSalesContent(context, input, stored),
    stored?.number ?? allocateNumber(context, ORDER_PREFIX),
  ]);
  const {channel} = customer;
  if (!stored) {
    return toSavedRecord(
      createDraftOrder(context, content, {id, number, channel, quoteId: null, quoteNumber: null}),
    );
  }
  addHistory(context, 'orders', id, 'core.edited');
  return toSavedRecord(
    context.store.update('orders', id, {...content, ...getDraftLineFields(content.lines), channel}),
  );
};
