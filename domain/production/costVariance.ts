import Big from 'big.js';
import {multiplyCost, sumCosts, type Cost} from '../core/costArithmetic';
import {
  multiplyAmount,
  roundAmount,
  subtractAmounts,
  sumAmounts,
  type Decimal,
} from '../core/decimal';
import {getActualCost, getCumulativePlannedCost} from './planCost';
import {getStep} from './progress';
import type {ProductionPlan} from './records';

export type VarianceKind = 'price' | 'usage' | 'scrap' | 'rework';

export interface VarianceLine {
  kind: VarianceKind;
  /** The step and the units concerned. Empty and zero for price and usage. */
  stepName: string;
  quantity: number;
  varianceCost: Decimal;
}

export interface CostVariance {
  /** What the work done so far on the units that were not scrapped should have cost. */
  plannedCost: Decimal;
  /** Actual less planned. The sum of `lines`. */
  varianceCost: Decimal;
  /** Largest first. */
  lines: VarianceLine[];
}

/** Values each unit that was not scrapped at the planned cost of the steps it has been through. */
function getPlannedCostOfGoodUnits(plan: ProductionPlan): Cost {
  return sumCosts(
    plan.steps.map((step, stepIndex) => {
      const forwardedQuantity = plan.steps[stepIndex + 1]?.reportedQuantity ?? 0;
      const quantity =
        step.reportedQuantity - step.scrappedQuantity - step.abandonedQuantity - forwardedQuantity;
      return multiplyCost(getCumulativePlannedCost(plan, stepIndex + 1), quantity);
    }),
  );
}

/** Values material consumed beyond the BOM, through spoilage or rounding up, at its planned cost. */
function getUsageCost(plan: ProductionPlan): Decimal {
  return sumAmounts(
    plan.materials.map(material => {
      const bomQuantity = Big(material.quantityPerUnit).times(
        getStep(plan, material.stepIndex).reportedQuantity,
      );
      const excessQuantity = Big(material.usedQuantity + material.spoiledQuantity).minus(
        bomQuantity,
      );
      return roundAmount(excessQuantity.times(material.plannedUnitCost ?? 0));
    }),
  );
}

function getStepLines(plan: ProductionPlan): VarianceLine[] {
  return plan.steps.flatMap((step, stepIndex): VarianceLine[] => {
    const scrappedQuantity = step.scrappedQuantity + step.abandonedQuantity;
    return [
      {
        kind: 'scrap',
        stepName: step.name,
        quantity: scrappedQuantity,
        varianceCost: multiplyAmount(
          getCumulativePlannedCost(plan, stepIndex + 1) ?? 0,
          scrappedQuantity,
        ),
      },
      {
        kind: 'rework',
        stepName: step.name,
        quantity: step.reworkedQuantity,
        varianceCost: multiplyAmount(step.laborRate, step.reworkedQuantity),
      },
    ];
  });
}

/** Explains the difference between actual and planned cost. Null while either is unknown. */
export function calculateVariance(plan: ProductionPlan): CostVariance | null {
  const actualCost = getActualCost(plan);
  const plannedCost = getPlannedCostOfGoodUnits(plan);
  // With both known, a planned cost can be missing only for material that no unit has consumed.
  if (actualCost === null || plannedCost === null) {
    return null;
  }
  const varianceCost = subtractAmounts(actualCost, plannedCost);
  const lines: VarianceLine[] = [
    ...getStepLines(plan),
    {kind: 'usage', stepName: '', quantity: 0, varianceCost: getUsageCost(plan)},
  ];
  // The remainder is what material cost above its planned price, plus the other lines' rounding.
  const priceCost = subtractAmounts(varianceCost, ...lines.map(line => line.varianceCost));
  lines.push({kind: 'price', stepName: '', quantity: 0, varianceCost: priceCost});
  return {
    plannedCost,
    varianceCost,
    lines: lines
      .filter(line => !Big(line.varianceCost).eq(0))
      .sort((a, b) => Big(b.varianceCost).cmp(a.varianceCost)),
  };
}
