import {sumBy, union} from 'es-toolkit';
import {diffQuantities, type ProductQuantity} from '../../domain/core/productLines';
import {getPlanShare} from '../../domain/purchasing/allocations';
import {replacePlanShare} from '../../domain/purchasing/plans';
import {isOrderOpen} from '../../domain/purchasing/progress';
import type {PurchaseOrder} from '../../domain/purchasing/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import {changeIncoming} from '../stock/ledger';

/** Returns what is still to arrive beyond the order's plans, which count their own incoming quantities. */
function getUnplannedIncoming(order: PurchaseOrder | undefined): ProductQuantity[] {
  const lines = order && isOrderOpen(order) ? order.lines : [];
  return lines.map(({productId, quantity, receivedQuantity, allocations}) => {
    const plannedQuantity = Math.min(
      quantity,
      sumBy(allocations, allocation => allocation.quantity),
    );
    return {productId, quantity: quantity - Math.max(plannedQuantity, receivedQuantity)};
  });
}

async function updatePlanShare(
  context: CompanyContext,
  planId: string,
  before: PurchaseOrder | undefined,
  after: PurchaseOrder,
): Promise<void> {
  const plan = await context.store.get('purchasePlans', planId);
  const progress = replacePlanShare(
    plan,
    getPlanShare(before, planId),
    getPlanShare(after, planId),
  );
  const getChange = (field: 'orderedQuantity' | 'receivedQuantity'): number =>
    sumBy(progress.lines, line => line[field]) - sumBy(plan.lines, line => line[field]);
  const notifiesOwner =
    getChange('receivedQuantity') > 0 &&
    plan.demand?.collection !== 'shippingPlans' &&
    plan.ownerId !== context.actorId;
  context.store.update('purchasePlans', planId, {
    ...progress,
    hasArrivals: plan.hasArrivals || notifiesOwner,
  });
  if (getChange('orderedQuantity') !== 0) {
    const event =
      getChange('orderedQuantity') > 0 ? 'purchasing.ordered' : 'purchasing.returnedToPlan';
    addHistory(context, 'purchasePlans', planId, event, {number: after.number});
  }
}

/** Carries an order's quantities to its plans and to each product's `incoming`. */
export const syncOrderQuantities: Trigger<'purchaseOrders'> = async (context, {before, after}) => {
  if (!after || (before?.lines === after.lines && isOrderOpen(before) === isOrderOpen(after))) {
    return;
  }
  await Promise.all([
    changeIncoming(
      context,
      diffQuantities(getUnplannedIncoming(before), getUnplannedIncoming(after)),
    ),
    ...union(before?.planIds ?? [], after.planIds).map(planId =>
      updatePlanShare(context, planId, before, after),
    ),
  ]);
};
