import {zipWith} from 'es-toolkit';
import type {Receipt} from '../../domain/production/inspection';
import {applyDraw, type DrawLine, type MaterialOutcome} from '../../domain/production/materials';
import type {Batch, ProductionPlan} from '../../domain/production/records';
import {toProductSnapshot} from '../../domain/products/records';
import type {DocumentLink} from '../../domain/registry/records';
import {toStockDocLines} from '../../domain/stockDocs/lines';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {issueStock, receiveStock} from '../stock/ledger';
import {createStockDoc} from '../stockDocs/createStockDoc';

export function getPlanLink({id, number}: ProductionPlan): DocumentLink {
  return {collection: 'productionPlans', id, number};
}

/** Issues `lines` from available stock, all or none, and saves `plan` with them. */
export async function saveDraw(
  context: CompanyContext,
  plan: ProductionPlan,
  lines: DrawLine[],
): Promise<void> {
  const postedLines = await issueStock(context, {
    source: {...getPlanLink(plan), kind: 'draw'},
    warehouseId: plan.warehouseId,
    from: 'available',
    lines,
  });
  const draws = zipWith(lines, postedLines, (line, postedLine) => ({...line, ...postedLine}));
  context.store.update('productionPlans', plan.id, applyDraw(plan, draws));
}

/** Puts `returns` back into their lots and saves `plan`. */
export async function saveMaterialOutcome(
  context: CompanyContext,
  {plan, returns}: MaterialOutcome,
): Promise<ProductionPlan> {
  await receiveStock(context, {
    source: {...getPlanLink(plan), kind: 'drawReturn'},
    warehouseId: plan.warehouseId,
    lines: returns,
  });
  return context.store.update('productionPlans', plan.id, plan);
}

/** Puts passed units into stock as a new lot, under a note that is approved at once. */
export async function receiveFinishedGoods(
  context: CompanyContext,
  plan: ProductionPlan,
  {quantity, totalCost}: Receipt,
): Promise<Batch['receipt']> {
  const {warehouseId} = plan;
  const line = {...toProductSnapshot(plan), quantity, totalCost};
  const {id, number} = await createStockDoc(context, {
    kind: 'productionIn',
    status: 'approved',
    warehouseId,
    source: getPlanLink(plan),
    lines: [line],
  });
  const [postedLine] = await receiveStock(context, {
    source: {collection: 'stockDocs', id, number, kind: 'productionIn'},
    warehouseId,
    lines: [line],
  });
  context.store.update('stockDocs', id, {lines: toStockDocLines([{...line, ...postedLine}])});
  addHistory(context, 'productionPlans', plan.id, 'production.received', {quantity, number});
  return {id, number, totalCost};
}
