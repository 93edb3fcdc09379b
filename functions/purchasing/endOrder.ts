import {AppError} from '../../domain/core/errors';
import {toSavedRecord, type SavedRecord} from '../../domain/core/records';
import {closeLinesShort} from '../../domain/purchasing/orderLines';
import {hasPendingReceipts, hasReceipts, isFullyReceived} from '../../domain/purchasing/progress';
import type {PurchaseOrder} from '../../domain/purchasing/records';
import {isUndecided} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {withdrawNote} from '../stockDocs/corrections';
import {loadSourceNotes} from '../stockDocs/queries';
import {requestDuePayments} from './payments';
import {getOpenOrder} from './receiving';

async function getEndableOrder({store}: Context, id: string): Promise<PurchaseOrder> {
  const order = await getOpenOrder(store, id);
  if (hasPendingReceipts(order)) {
    throw new AppError('purchasing.inboundPending');
  }
  return order;
}

async function withdrawRejectedNotes(
  context: Context,
  orderId: string,
  reason?: string,
): Promise<void> {
  const notes = await loadSourceNotes(context.store, {collection: 'purchaseOrders', id: orderId});
  await Promise.all(notes.filter(isUndecided).map(note => withdrawNote(context, note.id, reason)));
}

async function settleEndedPurchaseOrder(
  context: Context,
  order: PurchaseOrder,
  reason: string,
): Promise<SavedRecord> {
  await Promise.all([
    requestDuePayments(context, order),
    withdrawRejectedNotes(context, order.id, reason),
  ]);
  return toSavedRecord(order);
}

export const closePurchaseOrder: Handler<'purchasing.closeOrder'> = async (context, {id}) => {
  if (!isFullyReceived(await getEndableOrder(context, id))) {
    throw new AppError('purchasing.notFullyReceived');
  }
  await withdrawRejectedNotes(context, id);
  addHistory(context, 'purchaseOrders', id, 'purchasing.closed');
  return toSavedRecord(context.store.update('purchaseOrders', id, {status: 'closed'}));
};

export const closePurchaseOrderShort: Handler<'purchasing.closeOrderShort'> = async (
  context,
  {id, reason},
) => {
  const order = await getEndableOrder(context, id);
  if (!hasReceipts(order)) {
    throw new AppError('purchasing.nothingReceived');
  }
  addHistory(context, 'purchaseOrders', id, 'purchasing.closedShort', {reason});
  const closedOrder = context.store.update('purchaseOrders', id, {
    ...closeLinesShort(order.lines),
    status: 'closed',
  });
  return settleEndedPurchaseOrder(context, closedOrder, reason);
};

export const cancelPurchaseOrder: Handler<'purchasing.cancelOrder'> = async (
  context,
  {id, reason},
) => {
  if (hasReceipts(await getEndableOrder(context, id))) {
    throw new AppError('purchasing.alreadyReceived');
  }
  addHistory(context, 'purchaseOrders', id, 'core.cancelled', {reason});
  return settleEndedPurchaseOrder(
    context,
    context.store.update('purchaseOrders', id, {status: 'cancelled'}),
    reason,
  );
};
