import {sortBy} from 'es-toolkit';
import {createQuantityLookup} from '../core/productLines';
import {getUnorderedLines, type PlanShare} from './plans';
import type {Allocation, PurchaseOrder, PurchasePlan} from './records';

type AllocatedOrder = Pick<PurchaseOrder, 'status' | 'lines'>;

/** Fills `capacities` in order with `quantity`, and leaves out those that get nothing. */
function fillAllocations(capacities: readonly Allocation[], quantity: number): Allocation[] {
  const allocations: Allocation[] = [];
  let remaining = quantity;
  for (const capacity of capacities) {
    const allocated = Math.min(capacity.quantity, remaining);
    if (allocated > 0) {
      allocations.push({planId: capacity.planId, quantity: allocated});
      remaining -= allocated;
    }
  }
  return allocations;
}

/** A missing or cancelled `order` has no share in any plan. */
export function getPlanShare(order: AllocatedOrder | undefined, planId: string): PlanShare {
  const lines = order && order.status !== 'cancelled' ? order.lines : [];
  const getShare = (allocations: readonly Allocation[], quantity: number): number =>
    fillAllocations(allocations, quantity).find(allocation => allocation.planId === planId)
      ?.quantity ?? 0;
  return {
    getOrdered: createQuantityLookup(lines, line => getShare(line.allocations, line.quantity)),
    getReceived: createQuantityLookup(lines, line =>
      getShare(line.allocations, line.receivedQuantity),
    ),
  };
}

/**
 * Returns a function that spreads an order line over `plans`, earliest due date first.
 * What `storedOrder` already holds of a plan is free to allocate again.
 */
export function createAllocator(
  plans: readonly PurchasePlan[],
  storedOrder: AllocatedOrder | undefined,
): (productId: string, quantity: number) => Allocation[] {
  const openPlans = sortBy(plans, [plan => plan.dueDate === null, 'dueDate', 'createdAt']).map(
    plan => ({
      planId: plan.id,
      getUnordered: createQuantityLookup(getUnorderedLines(plan), line => line.quantity),
      getHeld: getPlanShare(storedOrder, plan.id).getOrdered,
    }),
  );
  return (productId, quantity) =>
    fillAllocations(
      openPlans.map(({planId, getUnordered, getHeld}) => ({
        planId,
        quantity: getUnordered(productId) + getHeld(productId),
      })),
      quantity,
    );
}
