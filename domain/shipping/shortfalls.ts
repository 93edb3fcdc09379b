import {mergeProductLines, createQuantityLookup, type ProductLine} from '../core/productLines';
import type {Supply} from '../stock/supplies';
import type {ShippingPlan} from './records';

export function isPlanOpen({status}: Pick<ShippingPlan, 'status'>): boolean {
  return status !== 'shipped' && status !== 'cancelled';
}

/** Returns, per product, what `plan` needs less what is locked and what `supplies` will bring. */
export function getShortfalls(
  plan: Pick<ShippingPlan, 'status' | 'lines'>,
  supplies: readonly Supply[],
): ProductLine[] {
  if (!isPlanOpen(plan)) {
    return [];
  }
  const getLocked = createQuantityLookup(plan.lines, line => line.lockedQuantity);
  const getIncoming = createQuantityLookup(supplies, supply => supply.incomingQuantity);
  return mergeProductLines(plan.lines)
    .map(line => ({
      ...line,
      quantity: line.quantity - getLocked(line.productId) - getIncoming(line.productId),
    }))
    .filter(line => line.quantity > 0);
}
