import {difference, isEqual, orderBy} from 'es-toolkit';
import {getUnitCost} from '../../domain/production/planCost';
import type {ProductionPlan} from '../../domain/production/records';
import {fillPlanCosts, getUnknownCostProductIds} from '../../domain/production/unknownCosts';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {revalueStock} from '../stock/ledger';

/** Keeps one transaction within Firestore's size limit. The product's next change fills in the rest. */
const MAX_PLANS_PER_VALUATION = 100;

/** Indexes the plan by the products that lack a cost, and flags them so that other products need no query. */
export async function trackUnknownCosts(store: UnitOfWork, planId: string): Promise<void> {
  const plan = await store.get('productionPlans', planId);
  const unknownCostProductIds = getUnknownCostProductIds(plan);
  if (isEqual(unknownCostProductIds, plan.unknownCostProductIds)) {
    return;
  }
  store.updateKeepingVersion('productionPlans', planId, {unknownCostProductIds});
  const addedIds = difference(unknownCostProductIds, plan.unknownCostProductIds);
  for (const {id} of await store.getMany('stock', addedIds)) {
    store.updateKeepingVersion('stock', id, {isAwaitedByPlan: true});
  }
}

/** Makes the plan's unit cost the first cost of goods that it put into stock without one. */
async function valueFinishedGoods(context: CompanyContext, plan: ProductionPlan): Promise<void> {
  const {id, number, productId} = plan;
  const unitCost = plan.receivedCost === null ? getUnitCost(plan) : null;
  if (unitCost !== null && (await context.store.get('stock', productId)).unitCost === null) {
    await revalueStock(context, {
      source: {collection: 'productionPlans', id, number, kind: 'revaluation'},
      productId,
      unitCost,
    });
  }
}

/** Fills in the plans that waited for this cost. Valuing their goods runs it again, one BOM level up. */
export const applyFirstCostToPlans: Trigger<'stock'> = async (context, {id, after}) => {
  if (!after?.isAwaitedByPlan || after.unitCost === null) {
    return;
  }
  const {store} = context;
  const plans = await store.query('productionPlans', {
    filters: [['unknownCostProductIds', 'array-contains', id]],
    limit: MAX_PLANS_PER_VALUATION,
  });
  // The latest plan of a product goes first, because its goods are the likeliest to be on hand.
  for (const plan of orderBy(plans, ['createdAt'], ['desc'])) {
    const filledPlan = fillPlanCosts(plan, id, after.unitCost);
    store.updateKeepingVersion('productionPlans', plan.id, filledPlan);
    await valueFinishedGoods(context, filledPlan);
  }
  if (plans.length < MAX_PLANS_PER_VALUATION) {
    store.updateKeepingVersion('stock', id, {isAwaitedByPlan: false});
  }
};
