import {toSavedRecord} from '../../domain/core/records';
import type {ShippingLine, ShippingPlan} from '../../domain/shipping/records';
import {assertFullyLocked, getStockedFields, splitLines} from '../../domain/shipping/stocking';
import type {StockDoc} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {getLinkFilters} from '../core/linkFilters';
import type {Handler} from '../core/serverModule';
import {resubmitNote} from '../stockDocs/corrections';
import {createStockDoc} from '../stockDocs/createStockDoc';
import {createShippingPlan} from './createShippingPlan';
import {getChangeablePlan} from './planning';
import {toDemand} from './shortfalls';

/** The note's lines are the plan's lines, in the same order. */
function submitOutbound(context: CompanyContext, plan: ShippingPlan): Promise<StockDoc> {
  const {id, number, outbound, warehouseId, orderId, ownerId, sharedWith, customerName, lines} =
    plan;
  assertFullyLocked(plan);
  if (outbound) {
    return resubmitNote(context, outbound.id, lines);
  }
  return createStockDoc(context, {
    kind: 'outbound',
    status: 'pending',
    warehouseId,
    source: {collection: 'shippingPlans', id, number},
    order: {id: orderId, ownerId, sharedWith},
    partyName: customerName,
    lines,
  });
}

/** Creates the plan for `lines`, and redirects to it whatever is on its way for `plan`. */
async function createBackorder(
  context: CompanyContext,
  plan: ShippingPlan,
  lines: ShippingLine[],
): Promise<ShippingPlan> {
  const {store} = context;
  const {id, number, warehouseId, shipDate, hasArrivals} = plan;
  const filters = getLinkFilters('demand', toDemand(plan));
  const [order, purchasePlans, productionPlans] = await Promise.all([
    store.get('orders', plan.orderId),
    store.query('purchasePlans', {filters}),
    store.query('productionPlans', {filters}),
  ]);
  const backorder = await createShippingPlan(context, order, {
    warehouseId,
    shipDate,
    backorderOf: {collection: 'shippingPlans', id, number},
    lines,
  });
  const demand = toDemand(backorder);
  for (const purchasePlan of purchasePlans) {
    store.updateKeepingVersion('purchasePlans', purchasePlan.id, {demand});
  }
  for (const productionPlan of productionPlans) {
    store.updateKeepingVersion('productionPlans', productionPlan.id, {demand});
  }
  store.update('shippingPlans', id, {hasArrivals: false});
  addHistory(context, 'shippingPlans', id, 'shipping.split', {number: backorder.number});
  return store.update('shippingPlans', backorder.id, {status: 'stocking', hasArrivals});
}

export const raiseOutbound: Handler<'shipping.raiseOutbound'> = async (context, {id}) =>
  toSavedRecord(await submitOutbound(context, await getChangeablePlan(context.store, id)));

export const shipReadyLines: Handler<'shipping.shipReady'> = async (context, {id}) => {
  const plan = await getChangeablePlan(context.store, id);
  const {readyLines, backorderLines} = splitLines(plan);
  const backorder =
    backorderLines.length > 0 ? await createBackorder(context, plan, backorderLines) : null;
  const readyPlan = context.store.update('shippingPlans', id, getStockedFields(readyLines));
  return {
    note: toSavedRecord(await submitOutbound(context, readyPlan)),
    backorder: backorder && toSavedRecord(backorder),
  };
};
