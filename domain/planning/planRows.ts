import {pick, sumBy} from 'es-toolkit';
import {getInWorkQuantity, getRemainingQuantity} from '../production/progress';
import type {ProductionPlan} from '../production/records';

const ROW_FIELDS = [
  'id',
  'number',
  'status',
  'productId',
  'sku',
  'name',
  'unit',
  'dueDate',
  'endedDate',
  'isClosedEarly',
  'quantity',
  'receivedQuantity',
  'scrappedQuantity',
] as const;

export interface PlanRow extends Pick<ProductionPlan, (typeof ROW_FIELDS)[number]> {
  inWorkQuantity: number;
  awaitingInspectionQuantity: number;
  /** The first step that is not finished. Empty unless the plan is released. */
  currentStepName: string;
}

export function toPlanRow(plan: ProductionPlan): PlanRow {
  const currentStep = plan.steps.find(
    (step, stepIndex) =>
      getRemainingQuantity(plan, stepIndex) + step.awaitingInspectionQuantity > 0,
  );
  return {
    ...pick(plan, ROW_FIELDS),
    inWorkQuantity: getInWorkQuantity(plan),
    awaitingInspectionQuantity: sumBy(plan.steps, step => step.awaitingInspectionQuantity),
    currentStepName: currentStep?.name ?? '',
  };
}
