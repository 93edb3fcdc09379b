import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {getOpenStatus, isOrderOpen} from '../../domain/purchasing/progress';
import {applyInboundChange} from '../../domain/purchasing/receipts';
import type {PurchaseOrder} from '../../domain/purchasing/records';
import {selectProductLines} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createStockDoc} from '../stockDocs/createStockDoc';
import {createNoteTrigger} from '../stockDocs/noteEvents';

export async function getOpenOrder(store: UnitOfWork, id: string): Promise<PurchaseOrder> {
  const order = await store.get('purchaseOrders', id);
  if (!isOrderOpen(order)) {
    throw new AppError('purchasing.orderEnded', {number: order.number});
  }
  return order;
}

export const rescheduleDelivery: Handler<'purchasing.reschedule'> = async (
  context,
  {id, expectedDate},
) => {
  await getOpenOrder(context.store, id);
  addHistory(context, 'purchaseOrders', id, 'purchasing.rescheduled', {date: expectedDate});
  return toSavedRecord(context.store.update('purchaseOrders', id, {expectedDate}));
};

/** `syncOrderWithInboundNote` checks the quantities against the order, as it does for a corrected note. */
export const receiveDelivery: Handler<'purchasing.receive'> = async (context, {id, lines}) => {
  const order = await getOpenOrder(context.store, id);
  return toSavedRecord(
    await createStockDoc(context, {
      kind: 'inbound',
      status: 'pending',
      warehouseId: order.warehouseId,
      source: {collection: 'purchaseOrders', id, number: order.number},
      partyName: order.supplierName,
      lines: selectProductLines(order, lines),
    }),
  );
};

export const syncOrderWithInboundNote = createNoteTrigger(
  'purchaseOrders',
  async ({store}, {state, note, previous, sourceId}) => {
    const order = await store.get('purchaseOrders', sourceId);
    const lines = applyInboundChange(order.lines, previous, note);
    // A reversal reopens a closed order, because its goods are expected again.
    const status =
      isOrderOpen(order) || state === 'reversed' ? getOpenStatus({...order, lines}) : order.status;
    store.update('purchaseOrders', order.id, {lines, status});
  },
);
