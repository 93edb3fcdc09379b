import {uniq} from 'es-toolkit';
import {divideCost, sumCosts, type Cost} from '../core/costArithmetic';
import {sumAmounts, type Decimal} from '../core/decimal';
import {calculateVariance, type CostVariance} from './costVariance';
import {
  getActualCost,
  getExpectedCost,
  getMaterialCost,
  getPlannedUnitCost,
  getUnitCost,
  getUnreceivedCost,
} from './planCost';
import {getStep, getStepMaterials, getWorkOrderState} from './progress';
import type {PlanStep, ProductionPlan} from './records';
import {getUnvaluedMaterials} from './unknownCosts';

export interface StepCostReport extends Pick<
  PlanStep,
  'name' | 'workOrderId' | 'workOrderNumber' | 'laborRate' | 'laborCost' | 'passedQuantity'
> {
  /** Units reported, rework included. */
  workedQuantity: number;
  materialCost: Cost;
  ownCost: Cost;
  /** This step and those before it. */
  cumulativeCost: Cost;
  /** Per unit passed. Null until the step has finished. */
  cumulativeUnitCost: Decimal | null;
}

export interface PlanCostReport {
  materialCost: Cost;
  laborCost: Decimal;
  totalCost: Cost;
  /** Equals `totalCost` once the plan has ended. */
  expectedCost: Cost;
  /** Units in stock or still expected there: the divisor of `unitCost`. */
  goodQuantity: number;
  unitCost: Decimal | null;
  plannedUnitCost: Decimal | null;
  receivedCost: Cost;
  unreceivedCost: Cost;
  /** The components that make a cost unknown. */
  unvaluedSkus: string[];
  steps: StepCostReport[];
  variance: CostVariance | null;
}

export function buildStepCostReport(plan: ProductionPlan, stepIndex: number): StepCostReport {
  const step = getStep(plan, stepIndex);
  const {name, workOrderId, workOrderNumber, laborRate, laborCost, passedQuantity} = step;
  const materialCost = getMaterialCost(getStepMaterials(plan, stepIndex));
  const cumulativeCost = getActualCost({
    ...plan,
    steps: plan.steps.slice(0, stepIndex + 1),
    materials: plan.materials.filter(material => material.stepIndex <= stepIndex),
  });
  const isFinished = getWorkOrderState(plan, stepIndex).status === 'inspected';
  return {
    name,
    workOrderId,
    workOrderNumber,
    laborRate,
    laborCost,
    passedQuantity,
    workedQuantity: step.reportedQuantity + step.reworkedQuantity,
    materialCost,
    ownCost: sumCosts([materialCost, laborCost]),
    cumulativeCost,
    cumulativeUnitCost: isFinished ? divideCost(cumulativeCost, passedQuantity) : null,
  };
}

export function buildPlanCostReport(plan: ProductionPlan): PlanCostReport {
  return {
    materialCost: getMaterialCost(plan.materials),
    laborCost: sumAmounts(plan.steps.map(step => step.laborCost)),
    totalCost: getActualCost(plan),
    expectedCost: getExpectedCost(plan),
    goodQuantity: plan.receivedQuantity + plan.incomingQuantity,
    unitCost: getUnitCost(plan),
    plannedUnitCost: getPlannedUnitCost(plan),
    receivedCost: plan.receivedCost,
    unreceivedCost: getUnreceivedCost(plan),
    unvaluedSkus: uniq(getUnvaluedMaterials(plan).map(material => material.sku)),
    steps: plan.steps.map((_step, stepIndex) => buildStepCostReport(plan, stepIndex)),
    variance: calculateVariance(plan),
  };
}
