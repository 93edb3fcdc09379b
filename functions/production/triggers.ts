import {isEqual} from 'es-toolkit';
import {diffQuantities, type ProductQuantity} from '../../domain/core/productLines';
import {isEndedEarly} from '../../domain/orders/progress';
import {applyCancellation, canCancelPlan} from '../../domain/production/lifecycle';
import {getWorkOrderState} from '../../domain/production/progress';
import type {ProductionPlan} from '../../domain/production/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';
import {getLinkFilters} from '../core/linkFilters';
import type {Trigger} from '../core/serverModule';
import type {Change, UnitOfWork} from '../core/UnitOfWork';
import {changeIncoming} from '../stock/ledger';
import {trackUnknownCosts} from './valuation';

function getIncomingLines(plan: ProductionPlan | undefined): ProductQuantity[] {
  return plan ? [{productId: plan.productId, quantity: plan.incomingQuantity}] : [];
}

function syncIncoming(
  context: CompanyContext,
  {before, after}: Change<ProductionPlan>,
): Promise<void> {
  return changeIncoming(context, diffQuantities(getIncomingLines(before), getIncomingLines(after)));
}

async function syncWorkOrders(
  store: UnitOfWork,
  before: ProductionPlan,
  after: ProductionPlan,
): Promise<void> {
  const updates = before.steps.flatMap(({workOrderId}, stepIndex) => {
    const state = getWorkOrderState(after, stepIndex);
    return isEqual(state, getWorkOrderState(before, stepIndex)) ? [] : [{workOrderId, state}];
  });
  await store.getMany(
    'workOrders',
    updates.map(update => update.workOrderId),
  );
  for (const {workOrderId, state} of updates) {
    store.update('workOrders', workOrderId, state);
  }
}

/** Cancels an untouched plan whose order or parent plan `number` has ended. A started one goes to its planner. */
function withdrawDemand(context: CompanyContext, plan: ProductionPlan, number: string): void {
  const {store, today} = context;
  if (canCancelPlan(plan) && plan.materials.every(material => material.heldQuantity === 0)) {
    store.update('productionPlans', plan.id, applyCancellation(plan, today).plan);
    addHistory(context, 'productionPlans', plan.id, 'production.cancelledWithDemand', {number});
  } else if (plan.status === 'released' && !plan.isDemandWithdrawn) {
    store.update('productionPlans', plan.id, {isDemandWithdrawn: true, topUpQuantity: 0});
    addHistory(context, 'productionPlans', plan.id, 'production.demandWithdrawn', {number});
  } else if (plan.topUpQuantity > 0) {
    store.update('productionPlans', plan.id, {topUpQuantity: 0});
  }
}

async function withdrawChildPlans(
  context: CompanyContext,
  {before, after, ...link}: Change<ProductionPlan>,
): Promise<void> {
  if (
    after &&
    before?.status !== after.status &&
    (after.status === 'cancelled' || after.isClosedEarly)
  ) {
    const childPlans = await context.store.query('productionPlans', {
      filters: getLinkFilters('demand', link),
    });
    childPlans.forEach(plan => withdrawDemand(context, plan, after.number));
  }
}

export const handlePlanChange: Trigger<'productionPlans'> = async (context, change) => {
  const {before, after} = change;
  await Promise.all([
    syncIncoming(context, change),
    before && after && syncWorkOrders(context.store, before, after),
    after && trackUnknownCosts(context.store, after.id),
    withdrawChildPlans(context, change),
  ]);
};

export const handleOrderChange: Trigger<'orders'> = async (context, change) => {
  const order = change.after;
  if (order && isEndedEarly(change)) {
    const plans = await context.store.query('productionPlans', {
      filters: [['orderId', '==', order.id]],
    });
    // A sub-assembly follows its parent plan, which the planner may still finish for stock.
    plans
      .filter(plan => plan.demand?.collection !== 'productionPlans')
      .forEach(plan => withdrawDemand(context, plan, order.number));
  }
};
