import Big from 'big.js';
import {minBy, sumBy} from 'es-toolkit';
import type {Decimal} from '../core/decimal';
import {calculateCoverage, calculateNeed} from '../production/progress';
import type {BomLine} from '../routes/records';

export interface Buildable {
  quantity: number;
  limitingSku: string;
}

/** `lineQuantities` holds the `quantityPerUnit` of each BOM line of one component. */
function countCoveredUnits(available: number, lineQuantities: readonly Decimal[]): number {
  const totalPerUnit = lineQuantities.reduce((sum, quantity) => sum.plus(quantity), Big(0));
  let unitCount = calculateCoverage(totalPerUnit.toFixed(), available);
  // Each line rounds its need up, so step down to the next count at which one line needs less.
  while (sumBy(lineQuantities, quantity => calculateNeed(quantity, unitCount)) > available) {
    unitCount = Math.max(
      ...lineQuantities.map(quantity =>
        calculateCoverage(quantity, calculateNeed(quantity, unitCount) - 1),
      ),
    );
  }
  return unitCount;
}

/** Returns how many units the available direct components make. Null for an empty `bom`. */
export function calculateBuildable(
  bom: readonly BomLine[],
  getAvailableQuantity: (productId: string) => number,
): Buildable | null {
  const limits = bom.map(({productId, sku}) => {
    const lineQuantities = bom
      .filter(line => line.productId === productId)
      .map(line => line.quantityPerUnit);
    return {
      quantity: countCoveredUnits(getAvailableQuantity(productId), lineQuantities),
      limitingSku: sku,
    };
  });
  return minBy(limits, limit => limit.quantity) ?? null;
}
