import Big from 'big.js';
import {
  multiplyAmount,
  prorateAmount,
  roundPrice,
  subtractAmounts,
  sumAmounts,
  type Decimal,
} from '../core/decimal';
import type {Stock} from './records';

export type Valuation = Pick<Stock, 'unitCost' | 'stockCost'>;

type ValuedStock = Valuation & Pick<Stock, 'onHand'>;

/** Unit cost is typed until the product has valued stock, and is the moving average from then on. */
export function isUnitCostEditable({
  onHand,
  unitCost,
}: {
  onHand: number;
  unitCost?: Decimal | null;
}): boolean {
  return onHand === 0 || unitCost === null;
}

export function valueAtUnitCost(onHand: number, unitCost: Decimal | null): Valuation {
  return {unitCost, stockCost: unitCost === null ? null : multiplyAmount(unitCost, onHand)};
}

/** Returns the value of `quantity` of the units on hand, or null while the cost is unknown. */
export function getCostShare(
  {onHand, stockCost}: Omit<ValuedStock, 'unitCost'>,
  quantity: number,
): Decimal | null {
  return stockCost === null || quantity === onHand
    ? stockCost
    : prorateAmount(stockCost, quantity, onHand);
}

function calculateAverage(stockCost: Decimal, onHand: number): Valuation {
  return {stockCost, unitCost: roundPrice(Big(stockCost).div(onHand))};
}

/** Values the units on hand at the unit cost of the product's first costed receipt. */
export function valueAtFirstReceipt(
  onHand: number,
  quantity: number,
  totalCost: Decimal,
): Valuation {
  return {
    ...calculateAverage(totalCost, quantity),
    stockCost: prorateAmount(totalCost, onHand, quantity),
  };
}

/** A receipt whose `totalCost` is null enters at the current unit cost, which may be unknown. */
export function valueAfterReceipt(
  {onHand, unitCost, stockCost}: ValuedStock,
  quantity: number,
  totalCost: Decimal | null,
): Valuation {
  if (unitCost === null || stockCost === null) {
    return {unitCost, stockCost};
  }
  if (totalCost === null) {
    return {unitCost, stockCost: sumAmounts([stockCost, multiplyAmount(unitCost, quantity)])};
  }
  return calculateAverage(sumAmounts([stockCost, totalCost]), onHand + quantity);
}

/**
 * An issue whose `totalCost` is null takes its share of the value. A given `totalCost` is capped at the
 * stock value. The last unit always takes all that is left.
 */
export function valueAfterIssue(
  {onHand, unitCost, stockCost}: ValuedStock,
  quantity: number,
  totalCost: Decimal | null,
): Valuation {
  if (stockCost === null) {
    return {unitCost, stockCost};
  }
  if (totalCost === null || quantity === onHand) {
    return {
      unitCost,
      stockCost: subtractAmounts(stockCost, prorateAmount(stockCost, quantity, onHand)),
    };
  }
  const issuedCost = Big(totalCost).gt(stockCost) ? stockCost : totalCost;
  return calculateAverage(subtractAmounts(stockCost, issuedCost), onHand - quantity);
}
