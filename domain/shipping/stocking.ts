import {AppError} from '../core/errors';
import {createQuantityLookup, type ProductQuantity} from '../core/productLines';
import {selectProductLines} from '../stockDocs/rules';
import type {StockingLine} from './operations';
import type {ShippingLine, ShippingPlan} from './records';
import {isPlanOpen} from './shortfalls';

type PlanLines = Pick<ShippingPlan, 'lines'>;

export function getUnlockedQuantity(line: ShippingLine): number {
  return line.quantity - line.lockedQuantity;
}

export function hasLocks({lines}: PlanLines): boolean {
  return lines.some(line => line.lockedQuantity > 0);
}

/** False once the plan has ended, and while its outbound note awaits approval. */
export function isPlanChangeable(plan: Pick<ShippingPlan, 'status' | 'outbound'>): boolean {
  return isPlanOpen(plan) && plan.outbound?.status !== 'pending';
}

/** Until the plan is stocked, its shortfalls include goods that are already in the warehouse. */
export function needsStocking(plan: Pick<ShippingPlan, 'status' | 'hasArrivals'>): boolean {
  return plan.status === 'planned' || plan.hasArrivals;
}

export function assertPlanChangeable(plan: ShippingPlan): void {
  if (!isPlanOpen(plan)) {
    throw new AppError('shipping.planEnded', {number: plan.number});
  }
  if (plan.outbound?.status === 'pending') {
    throw new AppError('shipping.outboundPending', {number: plan.outbound.number});
  }
}

export function assertFullyLocked({lines}: PlanLines): void {
  const line = lines.find(candidate => getUnlockedQuantity(candidate) > 0);
  if (line) {
    const {sku, lockedQuantity: locked, quantity: needed} = line;
    throw new AppError('shipping.notFullyLocked', {sku, locked, needed});
  }
}

/** Returns `lines` with the status that their locks give a stocked plan. */
export function getStockedFields(lines: ShippingLine[]): Pick<ShippingPlan, 'status' | 'lines'> {
  return {lines, status: lines.some(line => getUnlockedQuantity(line) > 0) ? 'stocking' : 'ready'};
}

export function clearLocks({lines}: PlanLines): ShippingLine[] {
  return lines.map(line => ({...line, lockedQuantity: 0}));
}

/** Lowers the locks by `releases`. A product on several lines is released from its last line first. */
export function releaseFromLines(
  plan: Pick<ShippingPlan, 'number' | 'lines'>,
  releases: readonly ProductQuantity[],
): ShippingLine[] {
  const getLocked = createQuantityLookup(plan.lines, line => line.lockedQuantity);
  const remainingLocks = new Map<string, number>();
  for (const {productId, sku, quantity} of selectProductLines(plan, releases)) {
    if (quantity > getLocked(productId)) {
      throw new AppError('shipping.releaseTooLarge', {sku, allowed: getLocked(productId)});
    }
    remainingLocks.set(productId, getLocked(productId) - quantity);
  }
  return plan.lines.map(line => {
    const remaining = remainingLocks.get(line.productId);
    if (remaining === undefined) {
      return line;
    }
    const lockedQuantity = Math.min(line.lockedQuantity, remaining);
    remainingLocks.set(line.productId, remaining - lockedQuantity);
    return {...line, lockedQuantity};
  });
}

/** Divides a partly locked plan into what can ship now and the backorder. */
export function splitLines({lines}: PlanLines): {
  readyLines: ShippingLine[];
  backorderLines: ShippingLine[];
} {
  const readyLines = lines
    .map(line => ({...line, quantity: line.lockedQuantity}))
    .filter(line => line.quantity > 0);
  if (readyLines.length === 0) {
    throw new AppError('shipping.nothingLocked');
  }
  const backorderLines = lines
    .map(line => ({...line, quantity: getUnlockedQuantity(line), lockedQuantity: 0}))
    .filter(line => line.quantity > 0);
  return {readyLines, backorderLines};
}

/** True when the plan's warehouse has stock that the plan still needs. */
export function hasLockableStock(lines: readonly StockingLine[]): boolean {
  return lines.some(line => line.lockedQuantity < line.quantity && line.availableQuantity > 0);
}
