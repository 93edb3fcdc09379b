import {chunk} from 'es-toolkit';
import type {Decimal} from '../../domain/core/decimal';
import type {CompanyContext} from '../core/context';
import {MAX_DISJUNCTIONS} from '../core/disjunctions';
import type {Trigger} from '../core/serverModule';
import {runCompanyTransaction} from '../core/transaction';
import type {UnitOfWork} from '../core/UnitOfWork';
import {valueOrder} from '../orders/valuation';
import {valuePlan} from '../production/valuation';

/** Applies to orders and plans each. One can approach 1 MiB, and Firestore commits at most 10 MiB. */
export const VALUATION_BATCH_SIZE = 5;

/** Unit costs by product id. */
type FirstCosts = Map<string, Decimal>;

const firstCostsByTransaction = new WeakMap<UnitOfWork, FirstCosts>();

/** Returns true once no order or plan waits for any of `productIds`. */
async function valueNextRecords(
  context: CompanyContext,
  productIds: string[],
  firstCosts: FirstCosts,
): Promise<boolean> {
  const {store} = context;
  const [orders, plans] = await Promise.all([
    store.query('orders', {
      filters: [['unknownCostProductIds', 'array-contains-any', productIds]],
      limit: VALUATION_BATCH_SIZE,
    }),
    store.query('productionPlans', {
      filters: [['unknownCostProductIds', 'array-contains-any', productIds]],
      // The first plan to be valued gives its product a cost, and the latest made the goods on hand.
      orderBy: ['createdAt', 'desc'],
      limit: VALUATION_BATCH_SIZE,
    }),
  ]);
  orders.forEach(order => valueOrder(store, order, firstCosts));
  for (const plan of plans) {
    await valuePlan(context, plan, firstCosts);
  }
  if (Math.max(orders.length, plans.length) === VALUATION_BATCH_SIZE) {
    return false;
  }
  for (const {id, unitCost} of await store.getMany('stock', productIds)) {
    store.updateKeepingVersion('stock', id, {isAwaitingValuation: unitCost === null});
  }
  return true;
}

async function valueWaitingRecords(
  {environment, company, actorId}: CompanyContext,
  firstCosts: FirstCosts,
): Promise<void> {
  for (const productIds of chunk([...firstCosts.keys()], MAX_DISJUNCTIONS)) {
    let isFinished = false;
    while (!isFinished) {
      isFinished = await runCompanyTransaction(
        environment,
        {companyId: company.id, actorId},
        context => valueNextRecords(context, productIds, firstCosts),
      );
    }
  }
}

/**
 * Fills in the orders and production plans that waited for the product's first cost. They may not fit one
 * transaction, so they follow its commit. If that is interrupted, the product's next stock change resumes it.
 */
export const applyFirstCost: Trigger<'stock'> = (context, {id, after}) => {
  if (!after?.isAwaitingValuation || after.unitCost === null) {
    return;
  }
  const firstCosts = firstCostsByTransaction.get(context.store) ?? new Map<string, Decimal>();
  if (firstCosts.size === 0) {
    firstCostsByTransaction.set(context.store, firstCosts);
    context.afterCommit.push(() => valueWaitingRecords(context, firstCosts));
  }
  firstCosts.set(id, after.unitCost);
};
