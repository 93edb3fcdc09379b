import {zipWith} from 'es-toolkit';
import {assertReturnsCovered} from '../../domain/afterSales/returns';
import type {Order} from '../../domain/orders/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import {addShipment, removeShipment, type ShipmentEffect} from '../../domain/shipping/shipments';
import {clearLocks} from '../../domain/shipping/stocking';
import type {StockDoc} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import {loadOrderCases} from '../afterSales/limits';
import type {CompanyContext} from '../core/context';
import {createNoteTrigger} from '../stockDocs/noteEvents';
import {lockAvailableStock} from './stocking';

async function updateOrderLines(
  {store}: CompanyContext,
  plan: ShippingPlan,
  note: StockDoc,
  applyShipment: ShipmentEffect,
): Promise<Order> {
  const order = await store.get('orders', plan.orderId);
  const shipments = new Map(
    zipWith(
      plan.lines,
      note.lines,
      (planLine, noteLine) => [planLine.orderLineId, noteLine] as const,
    ),
  );
  const lines = order.lines.map(line => {
    const shipment = shipments.get(line.id);
    return shipment ? {...line, ...applyShipment(line, shipment)} : line;
  });
  return store.updateKeepingVersion('orders', order.id, {lines});
}

async function completeShipment(
  context: CompanyContext,
  plan: ShippingPlan,
  note: StockDoc,
): Promise<void> {
  await updateOrderLines(context, plan, note, addShipment);
  addHistory(context, 'orders', plan.orderId, 'shipping.shipped', {number: plan.number});
  context.store.update('shippingPlans', plan.id, {
    status: 'shipped',
    shippedDate: context.today,
    lines: clearLocks(plan),
  });
}

/** The goods are back in the warehouse, so the plan locks them again and can ship anew. */
async function undoShipment(
  context: CompanyContext,
  plan: ShippingPlan,
  note: StockDoc,
): Promise<void> {
  const order = await updateOrderLines(context, plan, note, removeShipment);
  assertReturnsCovered(order, await loadOrderCases(context.store, order.id));
  addHistory(context, 'orders', order.id, 'stockDocs.noteReversed', {number: note.number});
  await lockAvailableStock(
    context,
    context.store.update('shippingPlans', plan.id, {shippedDate: null}),
  );
}

export const syncPlanWithOutboundNote = createNoteTrigger(
  'shippingPlans',
  async (context, {state, note, sourceId}) => {
    const plan = await context.store.get('shippingPlans', sourceId);
    const isVoid = state === 'withdrawn' || state === 'reversed';
    context.store.update('shippingPlans', plan.id, {
      outbound: isVoid ? null : {id: note.id, number: note.number, status: note.status},
    });
    if (state === 'approved') {
      await completeShipment(context, plan, note);
    } else if (state === 'reversed') {
      await undoShipment(context, plan, note);
    }
  },
);
