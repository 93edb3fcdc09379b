import {uniq} from 'es-toolkit';
import {multiplyAmount, ZERO_AMOUNT, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import type {ProductLine} from '../core/productLines';
import {toProductSnapshot} from '../products/records';
import {calculateLineTotal, calculateTotalCost} from './pricing';
import {hasShipped, isFullyShipped} from './progress';
import type {Order, OrderLine, SalesLine} from './records';

/** Close deal proposes shipment this many days ahead. */
export const DEFAULT_LEAD_TIME_DAYS = 30;

type LineFields = Pick<Order, 'lines' | 'productIds' | 'totalCost' | 'unknownCostProductIds'>;

function getProductIds(lines: readonly SalesLine[]): string[] {
  return uniq(lines.map(line => line.productId));
}

export function getDraftLineFields(lines: readonly SalesLine[]): LineFields {
  return {
    lines: lines.map(line => ({
      ...line,
      unitCost: null,
      shippedQuantity: 0,
      shippedCost: ZERO_AMOUNT,
    })),
    productIds: getProductIds(lines),
    totalCost: null,
    unknownCostProductIds: [],
  };
}

/** Returns the lines of a booked order together with the fields derived from them. */
export function getBookedLineFields(lines: OrderLine[]): LineFields {
  return {
    lines,
    productIds: getProductIds(lines),
    totalCost: calculateTotalCost(lines),
    unknownCostProductIds: getProductIds(lines.filter(line => line.unitCost === null)),
  };
}

export function assertDraft({status, number}: Order): void {
  if (status !== 'draft') {
    throw new AppError('orders.notDraft', {number});
  }
}

export function assertNotCancelled({status}: Order): void {
  if (status === 'cancelled') {
    throw new AppError('orders.alreadyCancelled');
  }
}

export function assertCancellable(order: Order): void {
  assertNotCancelled(order);
  if (hasShipped(order)) {
    throw new AppError('orders.alreadyShipped');
  }
}

/** Splits a part-shipped order into what shipped and what closing short cancels. */
export function splitByShipment(order: Order): {
  shippedLines: OrderLine[];
  cancelledLines: ProductLine[];
} {
  if (!hasShipped(order)) {
    throw new AppError('orders.nothingShipped');
  }
  if (isFullyShipped(order)) {
    throw new AppError('orders.fullyShipped');
  }
  return {
    shippedLines: order.lines
      .filter(line => line.shippedQuantity > 0)
      .map(line => ({...line, quantity: line.shippedQuantity}))
      .map(line => ({...line, total: calculateLineTotal(line)})),
    cancelledLines: order.lines
      .filter(line => line.shippedQuantity < line.quantity)
      .map(line => ({...toProductSnapshot(line), quantity: line.quantity - line.shippedQuantity})),
  };
}

/** Gives each line that was frozen without a unit cost its product's entry in `unitCosts`, if there is one. */
export function fillUnknownCosts(
  lines: readonly OrderLine[],
  unitCosts: ReadonlyMap<string, Decimal>,
): OrderLine[] {
  return lines.map(line => {
    const unitCost = unitCosts.get(line.productId);
    if (line.unitCost !== null || unitCost === undefined) {
      return line;
    }
    const shippedCost = line.shippedCost ?? multiplyAmount(unitCost, line.shippedQuantity);
    return {...line, unitCost, shippedCost};
  });
}
