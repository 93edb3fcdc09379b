import {toProductSnapshot} from '../products/records';
import {getStep} from './progress';
import type {ProductionPlan, StepReference} from './records';

export function getStepReference(plan: ProductionPlan, stepIndex: number): StepReference {
  const {name, workCenterId} = getStep(plan, stepIndex);
  return {
    ...toProductSnapshot(plan),
    planId: plan.id,
    planNumber: plan.number,
    stepIndex,
    stepCount: plan.steps.length,
    stepName: name,
    workCenterId,
    nextWorkOrderId: plan.steps[stepIndex + 1]?.workOrderId ?? null,
  };
}

export function isLastStep({stepIndex, stepCount}: StepReference): boolean {
  return stepIndex === stepCount - 1;
}
