import type {Decimal} from '../../domain/core/decimal';
import {fillUnknownCosts, getBookedLineFields} from '../../domain/orders/lifecycle';
import type {Order, OrderLine} from '../../domain/orders/records';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Copies the product's current average cost to `line`, or flags the product when it has none. */
export async function freezeUnitCost(store: UnitOfWork, line: OrderLine): Promise<OrderLine> {
  const {unitCost, isAwaitingValuation} = await store.get('stock', line.productId);
  if (unitCost === null && !isAwaitingValuation) {
    store.updateKeepingVersion('stock', line.productId, {isAwaitingValuation: true});
  }
  return {...line, unitCost};
}

export function valueOrder(
  store: UnitOfWork,
  order: Order,
  firstCosts: ReadonlyMap<string, Decimal>,
): void {
  const lines = fillUnknownCosts(order.lines, firstCosts);
  store.updateKeepingVersion('orders', order.id, getBookedLineFields(lines));
}
