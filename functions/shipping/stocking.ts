import {sum, sumBy, zipWith} from 'es-toolkit';
import {toSavedRecord} from '../../domain/core/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import {
  getStockedFields,
  getUnlockedQuantity,
  releaseFromLines,
} from '../../domain/shipping/stocking';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';
import {lockStock, releaseLocks} from '../stock/ledger';
import {getChangeablePlan} from './planning';

export async function lockAvailableStock(
  context: CompanyContext,
  {id, warehouseId, lines}: ShippingPlan,
): Promise<ShippingPlan> {
  const newLocks = await lockStock(context, {
    warehouseId,
    lines: lines.map(line => ({productId: line.productId, quantity: getUnlockedQuantity(line)})),
  });
  if (sum(newLocks) > 0) {
    addHistory(context, 'shippingPlans', id, 'shipping.locked', {count: sum(newLocks)});
  }
  const stockedLines = zipWith(lines, newLocks, (line, newLock) => ({
    ...line,
    lockedQuantity: line.lockedQuantity + newLock,
  }));
  return context.store.update('shippingPlans', id, {
    ...getStockedFields(stockedLines),
    hasArrivals: false,
  });
}

export const stockPlan: Handler<'shipping.stock'> = async (context, {id}) => {
  const plan = await lockAvailableStock(context, await getChangeablePlan(context.store, id));
  return {...toSavedRecord(plan), isReady: plan.status === 'ready'};
};

export const releasePlanLocks: Handler<'shipping.releaseLocks'> = async (context, {id, lines}) => {
  const plan = await getChangeablePlan(context.store, id);
  const remainingLines = releaseFromLines(plan, lines);
  await releaseLocks(context, {
    warehouseId: plan.warehouseId,
    lines: lines.filter(line => line.quantity > 0),
  });
  addHistory(context, 'shippingPlans', id, 'shipping.released', {
    count: sumBy(lines, line => line.quantity),
  });
  return toSavedRecord(context.store.update('shippingPlans', id, getStockedFields(remainingLines)));
};
