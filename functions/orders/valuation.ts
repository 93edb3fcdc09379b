import {fillUnknownCosts, getBookedLineFields} from '../../domain/orders/lifecycle';
import type {OrderLine} from '../../domain/orders/records';
import type {Trigger} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Keeps one transaction within Firestore's size limit. The product's next change fills in the rest. */
const MAX_ORDERS_PER_VALUATION = 200;

/** Copies the product's current average cost to `line`, or flags the product when it has none. */
export async function freezeUnitCost(store: UnitOfWork, line: OrderLine): Promise<OrderLine> {
  const {unitCost, isAwaitingValuation} = await store.get('stock', line.productId);
  if (unitCost === null && !isAwaitingValuation) {
    store.updateKeepingVersion('stock', line.productId, {isAwaitingValuation: true});
  }
  return {...line, unitCost};
}

/** Fills in the margins of the orders that were closed before the product had a cost. */
export const applyFirstCost: Trigger<'stock'> = async ({store}, {id, after}) => {
  if (!after?.isAwaitingValuation || after.unitCost === null) {
    return;
  }
  const orders = await store.query('orders', {
    filters: [['unknownCostProductIds', 'array-contains', id]],
    limit: MAX_ORDERS_PER_VALUATION,
  });
  for (const order of orders) {
    const lines = fillUnknownCosts(order.lines, id, after.unitCost);
    store.updateKeepingVersion('orders', order.id, getBookedLineFields(lines));
  }
  if (orders.length < MAX_ORDERS_PER_VALUATION) {
    store.updateKeepingVersion('stock', id, {isAwaitingValuation: false});
  }
};
