import Big from 'big.js';
import {divideCost, multiplyCost, subtractCost, sumCosts, type Cost} from '../core/costArithmetic';
import {
  getSmallerAmount,
  multiplyAmount,
  prorateAmount,
  roundPrice,
  ZERO_AMOUNT,
  type Decimal,
} from '../core/decimal';
import {getNeededQuantity, getRemainingQuantity} from './progress';
import type {PlanMaterial, ProductionPlan} from './records';

/** Material is a cost once a report has used it or it was declared spoiled. */
export function getMaterialCost(materials: readonly PlanMaterial[]): Cost {
  return sumCosts(materials.flatMap(material => [material.usedCost, material.spoiledCost]));
}

/** Returns the material and labor spent so far. */
export function getActualCost(plan: ProductionPlan): Cost {
  return sumCosts([getMaterialCost(plan.materials), ...plan.steps.map(step => step.laborCost)]);
}

/** Returns the cost that has not entered stock. Once the plan has ended, this is its variance. */
export function getUnreceivedCost(plan: ProductionPlan): Cost {
  return subtractCost(getActualCost(plan), plan.receivedCost);
}

/** Returns the value on the shop floor: unreceived cost plus material drawn and not yet used. */
export function getWorkInProgressCost(plan: ProductionPlan): Cost {
  return plan.status === 'released'
    ? sumCosts([getUnreceivedCost(plan), ...plan.materials.map(material => material.heldCost)])
    : ZERO_AMOUNT;
}

/** Returns the unrounded planned cost of taking one unit through the first `stepCount` steps. */
export function getCumulativePlannedCost(plan: ProductionPlan, stepCount: number): Big | null {
  let total = plan.steps
    .slice(0, stepCount)
    .reduce((sum, step) => sum.plus(step.laborRate), Big(0));
  for (const material of plan.materials.filter(({stepIndex}) => stepIndex < stepCount)) {
    if (material.plannedUnitCost === null) {
      return null;
    }
    total = total.plus(Big(material.plannedUnitCost).times(material.quantityPerUnit));
  }
  return total;
}

export function getPlannedUnitCost(plan: ProductionPlan): Decimal | null {
  const unitCost = getCumulativePlannedCost(plan, plan.steps.length);
  return unitCost && roundPrice(unitCost);
}

/** Returns the cost so far plus the planned cost of the work still to do. */
export function getExpectedCost(plan: ProductionPlan): Cost {
  const laborCosts = plan.steps.map((step, stepIndex) =>
    multiplyAmount(step.laborRate, getRemainingQuantity(plan, stepIndex)),
  );
  const materialCosts = plan.materials.map(material =>
    multiplyCost(
      material.plannedUnitCost,
      getNeededQuantity(plan, material) - material.usedQuantity,
    ),
  );
  return sumCosts([getActualCost(plan), ...laborCosts, ...materialCosts]);
}

/** Expected while the plan runs and actual once it has ended. Null when unknown or when no unit passed. */
export function getUnitCost(plan: ProductionPlan): Decimal | null {
  return divideCost(getExpectedCost(plan), plan.receivedQuantity + plan.incomingQuantity);
}

/** Returns the value at which `quantity` of the plan's `incomingQuantity` enters stock. */
export function calculateReceiptCost(plan: ProductionPlan, quantity: number): Cost {
  const outstandingCost = subtractCost(getExpectedCost(plan), plan.receivedCost);
  const unreceivedCost = getUnreceivedCost(plan);
  if (outstandingCost === null || unreceivedCost === null) {
    return null;
  }
  const share = prorateAmount(outstandingCost, quantity, plan.incomingQuantity);
  const cappedShare = getSmallerAmount(share, unreceivedCost);
  return Big(cappedShare).lt(0) ? ZERO_AMOUNT : cappedShare;
}
