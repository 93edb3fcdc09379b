import {sumBy} from 'es-toolkit';
import {
  convertToBaseCents,
  isPositive,
  subtractToZero,
  ZERO_AMOUNT,
  type Decimal,
} from '../core/decimal';
import type {PendingStep, StepType} from '../core/records';
import type {Order, OrderLine, OrderStatus} from './records';

type OrderAmounts = Pick<Order, 'status' | 'total' | 'collected' | 'bankFees' | 'writtenOff'>;

interface OrderQuantities {
  lines: readonly Pick<OrderLine, 'quantity' | 'shippedQuantity'>[];
}

/** What the customer still owes, in the order's currency. Never negative: an excess is a payable. */
export function getOutstanding(order: OrderAmounts): Decimal {
  return order.status === 'cancelled'
    ? ZERO_AMOUNT
    : subtractToZero(order.total, order.collected, order.bankFees, order.writtenOff);
}

export function getOrderedQuantity({lines}: OrderQuantities): number {
  return sumBy(lines, line => line.quantity);
}

export function hasShipped({lines}: OrderQuantities): boolean {
  return lines.some(line => line.shippedQuantity > 0);
}

export function isFullyShipped({lines}: OrderQuantities): boolean {
  return lines.every(line => line.shippedQuantity >= line.quantity);
}

/** True once the deal is closed, unless the order was cancelled. */
export function isBooked({status}: Pick<Order, 'status'>): boolean {
  return status === 'closed' || status === 'completed';
}

/** A booked order is completed only while it is fully shipped and fully settled. */
function deriveStatus(order: OrderAmounts & OrderQuantities): OrderStatus {
  if (!isBooked(order)) {
    return order.status;
  }
  return isFullyShipped(order) && !isPositive(getOutstanding(order)) ? 'completed' : 'closed';
}

export type DerivedOrderFields = Pick<
  Order,
  'status' | 'isBooked' | 'outstandingBaseCents' | 'liveBaseCents'
>;

export function deriveOrderFields(order: Order): DerivedOrderFields {
  return {
    status: deriveStatus(order),
    isBooked: isBooked(order),
    outstandingBaseCents: isBooked(order)
      ? convertToBaseCents(getOutstanding(order), order.exchangeRate)
      : 0,
    liveBaseCents: order.status === 'cancelled' ? 0 : order.totalBaseCents,
  };
}

/** True when the change cancels a booked order or closes it short. */
export function isEndedEarly({
  before,
  after,
}: {
  before: Order | undefined;
  after: Order | undefined;
}): boolean {
  if (!before || !after || !isBooked(before)) {
    return false;
  }
  return after.status === 'cancelled' || getOrderedQuantity(after) < getOrderedQuantity(before);
}

export function getOrderSteps(order: Order): PendingStep[] {
  const {status, ownerId} = order;
  const types: StepType[] = status === 'draft' ? ['orders.closeDeal'] : [];
  if (status === 'closed') {
    if (order.openCollectionItemCount === 0 && isPositive(getOutstanding(order))) {
      types.push('orders.planCollection');
    }
    if (order.plannedQuantity < getOrderedQuantity(order)) {
      types.push('orders.planShipping');
    }
  }
  return ownerId === null ? [] : types.map(type => ({type, assignee: ownerId}));
}
