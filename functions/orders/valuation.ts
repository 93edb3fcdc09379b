import {chunk} from 'es-toolkit';
import type {Decimal} from '../../domain/core/decimal';
import {fillUnknownCosts, getBookedLineFields} from '../../domain/orders/lifecycle';
import type {OrderLine} from '../../domain/orders/records';
import type {CompanyContext} from '../core/context';
import {MAX_DISJUNCTIONS} from '../core/disjunctions';
import type {Trigger} from '../core/serverModule';
import {runCompanyTransaction} from '../core/transaction';
import type {UnitOfWork} from '../core/UnitOfWork';

/** An order can approach 1 MiB, and Firestore commits at most 10 MiB. */
export const ORDERS_PER_VALUATION = 10;

/** Unit costs by product id. */
type FirstCosts = Map<string, Decimal>;

const firstCostsByTransaction = new WeakMap<UnitOfWork, FirstCosts>();

/** Copies the product's current average cost to `line`, or flags the product when it has none. */
export async function freezeUnitCost(store: UnitOfWork, line: OrderLine): Promise<OrderLine> {
  const {unitCost, isAwaitingValuation} = await store.get('stock', line.productId);
  if (unitCost === null && !isAwaitingValuation) {
    store.updateKeepingVersion('stock', line.productId, {isAwaitingValuation: true});
  }
  return {...line, unitCost};
}

/** Returns true once no order waits for any of `productIds`. */
async function valueOrderBatch(
  store: UnitOfWork,
  productIds: string[],
  firstCosts: FirstCosts,
): Promise<boolean> {
  const orders = await store.query('orders', {
    filters: [['unknownCostProductIds', 'array-contains-any', productIds]],
    limit: ORDERS_PER_VALUATION,
  });
  for (const order of orders) {
    const lines = fillUnknownCosts(order.lines, firstCosts);
    store.updateKeepingVersion('orders', order.id, getBookedLineFields(lines));
  }
  if (orders.length === ORDERS_PER_VALUATION) {
    return false;
  }
  for (const {id, unitCost} of await store.getMany('stock', productIds)) {
    store.updateKeepingVersion('stock', id, {isAwaitingValuation: unitCost === null});
  }
  return true;
}

async function valueWaitingOrders(
  {environment, company, actorId}: CompanyContext,
  firstCosts: FirstCosts,
): Promise<void> {
  for (const productIds of chunk([...firstCosts.keys()], MAX_DISJUNCTIONS)) {
    let isFinished = false;
    while (!isFinished) {
      isFinished = await runCompanyTransaction(
        environment,
        {companyId: company.id, actorId},
        ({store}) => valueOrderBatch(store, productIds, firstCosts),
      );
    }
  }
}

/**
 * Fills in the margins of the orders that were closed before the product had a cost. They may not fit one
 * transaction, so they follow its commit. If that is interrupted, the product's next stock change resumes it.
 */
export const applyFirstCost: Trigger<'stock'> = (context, {id, after}) => {
  if (!after?.isAwaitingValuation || after.unitCost === null) {
    return;
  }
  const firstCosts = firstCostsByTransaction.get(context.store) ?? new Map<string, Decimal>();
  if (firstCosts.size === 0) {
    firstCostsByTransaction.set(context.store, firstCosts);
    context.afterCommit.push(() => valueWaitingOrders(context, firstCosts));
  }
  firstCosts.set(id, after.unitCost);
};
