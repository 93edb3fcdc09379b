import {mergeProductLines, type ProductLine, type QuantityLookup} from '../core/productLines';
import {toProductSnapshot} from '../products/records';
import type {PurchasePlan, PurchasePlanLine} from './records';

type PlanProgress = Pick<PurchasePlan, 'status' | 'lines'>;

export function createPlanLines(lines: readonly ProductLine[]): PurchasePlanLine[] {
  return mergeProductLines(lines).map(line => ({
    ...line,
    orderedQuantity: 0,
    receivedQuantity: 0,
    incomingQuantity: line.quantity,
  }));
}

/** Returns what the plan still needs to have ordered. */
export function getUnorderedLines({status, lines}: PlanProgress): ProductLine[] {
  if (status !== 'open') {
    return [];
  }
  return lines
    .map(line => ({...toProductSnapshot(line), quantity: line.quantity - line.orderedQuantity}))
    .filter(line => line.quantity > 0);
}

/** A plan that covers a shortfall takes its quantities from that shortfall. */
export function isPlanEditable({
  status,
  demand,
  lines,
}: PlanProgress & Pick<PurchasePlan, 'demand'>): boolean {
  return status === 'open' && demand === null && lines.every(line => line.orderedQuantity === 0);
}

/** Recomputes the status and the incoming quantities. A cancelled plan still expects what was ordered. */
export function derivePlanProgress({status, lines}: PlanProgress): PlanProgress {
  const isCancelled = status === 'cancelled';
  const activeStatus = lines.some(line => line.orderedQuantity < line.quantity)
    ? 'open'
    : 'ordered';
  return {
    status: isCancelled ? status : activeStatus,
    lines: lines.map(line => ({
      ...line,
      incomingQuantity:
        (isCancelled ? line.orderedQuantity : line.quantity) - line.receivedQuantity,
    })),
  };
}

/** What one purchase order has ordered and received for one plan. */
export interface PlanShare {
  getOrdered: QuantityLookup;
  getReceived: QuantityLookup;
}

export function replacePlanShare(
  plan: PlanProgress,
  previous: PlanShare,
  current: PlanShare,
): PlanProgress {
  const lines = plan.lines.map(line => {
    const {productId, orderedQuantity, receivedQuantity} = line;
    return {
      ...line,
      orderedQuantity:
        orderedQuantity - previous.getOrdered(productId) + current.getOrdered(productId),
      receivedQuantity:
        receivedQuantity - previous.getReceived(productId) + current.getReceived(productId),
    };
  });
  return derivePlanProgress({status: plan.status, lines});
}
