import Big from 'big.js';
import {uniq} from 'es-toolkit';
import {sumCosts} from '../core/costArithmetic';
import {
  calculatePercent,
  multiplyAmount,
  roundAmount,
  subtractAmounts,
  type Decimal,
  type DecimalSource,
} from '../core/decimal';

interface PricedQuantity {
  quantity: DecimalSource;
  unitPrice: DecimalSource;
  discountPercent: DecimalSource;
}

/** Rounds half up, once. */
export function calculateLineTotal({
  quantity,
  unitPrice,
  discountPercent,
}: PricedQuantity): Decimal {
  return roundAmount(
    Big(unitPrice).times(quantity).times(Big(100).minus(discountPercent)).div(100),
  );
}

export interface CostedLine {
  sku: string;
  quantity: number;
  /** In the base currency. Null when unknown, and absent when hidden. */
  unitCost?: Decimal | null;
}

/** Returns null when the cost of any line is unknown. */
export function calculateTotalCost(lines: readonly CostedLine[]): Decimal | null {
  return sumCosts(
    lines.map(({unitCost, quantity}) =>
      unitCost == null ? null : multiplyAmount(unitCost, quantity),
    ),
  );
}

export function getUnknownCostSkus(lines: readonly CostedLine[]): string[] {
  return uniq(lines.filter(line => line.unitCost === null).map(line => line.sku));
}

/** In the base currency. */
export interface Margin {
  margin: Decimal | null;
  marginPercent: Decimal | null;
}

/** `total` is in the document's currency and `totalCost` in the base currency. */
export function calculateMargin(
  {total, exchangeRate}: {total: Decimal; exchangeRate: Decimal},
  totalCost: Decimal | null,
): Margin {
  if (totalCost === null) {
    return {margin: null, marginPercent: null};
  }
  const baseTotal = multiplyAmount(total, exchangeRate);
  const margin = subtractAmounts(baseTotal, totalCost);
  return {margin, marginPercent: calculatePercent(margin, baseTotal)};
}
