import Big from 'big.js';
import {
  multiplyAmount,
  prorateAmount,
  roundPrice,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
  type Decimal,
  type DecimalSource,
} from './decimal';

/** An amount in the base currency, or null while it is unknown. An unknown operand makes the result unknown. */
export type Cost = Decimal | null;

export function sumCosts(costs: readonly (DecimalSource | null)[]): Cost {
  return costs.every(cost => cost !== null) ? sumAmounts(costs) : null;
}

export function subtractCost(minuend: Cost, subtrahend: Cost): Cost {
  return minuend === null || subtrahend === null ? null : subtractAmounts(minuend, subtrahend);
}

/** A `quantity` of zero costs nothing, whatever the `unitCost`. */
export function multiplyCost(unitCost: DecimalSource | null, quantity: number): Cost {
  if (quantity === 0) {
    return ZERO_AMOUNT;
  }
  return unitCost === null ? null : multiplyAmount(unitCost, quantity);
}

/** Returns the cost per unit, or null when `quantity` is zero. */
export function divideCost(cost: Cost, quantity: number): Cost {
  return cost === null || quantity === 0 ? null : roundPrice(Big(cost).div(quantity));
}

/** Splits the `cost` of `whole` units into the shares of `part` of them and of the rest. */
export function splitCost(cost: Cost, part: number, whole: number): [share: Cost, rest: Cost] {
  if (part === 0) {
    return [ZERO_AMOUNT, cost];
  }
  if (part === whole) {
    return [cost, ZERO_AMOUNT];
  }
  const share = cost === null ? null : prorateAmount(cost, part, whole);
  return [share, subtractCost(cost, share)];
}
