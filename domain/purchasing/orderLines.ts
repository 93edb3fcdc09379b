import Big from 'big.js';
import {multiplyAmount, sumAmounts} from '../core/decimal';
import {AppError} from '../core/errors';
import {LIMITS} from '../core/limits';
import type {PurchaseOrder, PurchaseOrderLine} from './records';

type PricedFields = Pick<PurchaseOrder, 'lines' | 'purchaseAmount'>;

/** Adds each line's amount and the order's total. */
export function priceOrderLines(
  unpricedLines: readonly Omit<PurchaseOrderLine, 'purchaseAmount'>[],
): PricedFields {
  const lines = unpricedLines.map(line => ({
    ...line,
    purchaseAmount: multiplyAmount(line.purchasePrice, line.quantity),
  }));
  const purchaseAmount = sumAmounts(lines.map(line => line.purchaseAmount));
  if (Big(purchaseAmount).gt(LIMITS.amount)) {
    throw new AppError('purchasing.totalTooLarge', {limit: LIMITS.amount});
  }
  return {lines, purchaseAmount};
}

/** Lowers every line to what was received. */
export function closeLinesShort(lines: readonly PurchaseOrderLine[]): PricedFields {
  return priceOrderLines(
    lines.map(line => ({
      ...line,
      quantity: line.receivedQuantity,
      cancelledQuantity: line.cancelledQuantity + line.quantity - line.receivedQuantity,
    })),
  );
}
