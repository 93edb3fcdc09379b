import type {Redacted} from '../access/hiddenFields';
import {subtractCost, sumCosts} from '../core/costArithmetic';
import {sumAmounts, type Decimal} from '../core/decimal';
import {calculateLineTotal, calculateMargin, calculateTotalCost, type Margin} from './pricing';
import type {Order} from './records';

/** Covers the shipped units only, in the base currency. A figure is null while a cost is unknown. */
export interface CostComparison extends Margin {
  quotedCost: Decimal | null;
  shippedCost: Decimal | null;
  /** Positive when the goods cost more than quoted. */
  costDifference: Decimal | null;
}

export function compareCosts({
  lines,
  exchangeRate,
}: Pick<Redacted<Order>, 'lines' | 'exchangeRate'>): CostComparison {
  const shippedLines = lines
    .filter(line => line.shippedQuantity > 0)
    .map(line => ({...line, quantity: line.shippedQuantity}));
  const shippedCost = sumCosts(shippedLines.map(line => line.shippedCost ?? null));
  const quotedCost = calculateTotalCost(shippedLines);
  const total = sumAmounts(shippedLines.map(calculateLineTotal));
  return {
    ...calculateMargin({total, exchangeRate}, shippedCost),
    quotedCost,
    shippedCost,
    costDifference: subtractCost(shippedCost, quotedCost),
  };
}
