import {difference, isEqual} from 'es-toolkit';
import type {Decimal} from '../../domain/core/decimal';
import {getUnitCost} from '../../domain/production/planCost';
import type {ProductionPlan} from '../../domain/production/records';
import {fillPlanCosts, getUnknownCostProductIds} from '../../domain/production/unknownCosts';
import type {CompanyContext} from '../core/context';
import type {UnitOfWork} from '../core/UnitOfWork';
import {revalueStock} from '../stock/ledger';
import {getPlanLink} from './planStock';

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
    store.updateKeepingVersion('stock', id, {isAwaitingValuation: true});
  }
}

/** Fills in the plan's costs. Goods that it put into stock without a cost take its unit cost as their first. */
export async function valuePlan(
  context: CompanyContext,
  plan: ProductionPlan,
  firstCosts: ReadonlyMap<string, Decimal>,
): Promise<void> {
  const {store} = context;
  const {id, productId} = plan;
  const filledPlan = store.updateKeepingVersion(
    'productionPlans',
    id,
    fillPlanCosts(plan, firstCosts),
  );
  const unitCost = filledPlan.receivedCost === null ? getUnitCost(filledPlan) : null;
  if (unitCost !== null && (await store.get('stock', productId)).unitCost === null) {
    await revalueStock(context, {
      source: {...getPlanLink(plan), kind: 'revaluation'},
      productId,
      unitCost,
    });
  }
}
