import {multiplyAmount, sumAmounts, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import {updateUsedMaterials} from './materials';
import {
  assertPlanRunning,
  getStep,
  getWaitingQuantity,
  getWorkOrderState,
  updateStep,
} from './progress';
import type {Batch, PlanStep, ProductionPlan, WorkOrderState} from './records';

export interface Report {
  quantity: number;
  isRework: boolean;
}

/** Returns the whole batch that a work order can report now: new units first, then rework. */
export function getDefaultReport(
  state: Pick<WorkOrderState, 'reportableQuantity' | 'awaitingReworkQuantity'>,
  isRework = state.reportableQuantity === 0 && state.awaitingReworkQuantity > 0,
): Report {
  return {isRework, quantity: isRework ? state.awaitingReworkQuantity : state.reportableQuantity};
}

export function calculateEarnings({laborRate}: PlanStep, quantity: number): Decimal {
  return multiplyAmount(laborRate, quantity);
}

function assertReportAllowed(
  plan: ProductionPlan,
  stepIndex: number,
  {quantity, isRework}: Report,
): void {
  const state = getWorkOrderState(plan, stepIndex);
  const allowed = getDefaultReport(state, isRework).quantity;
  if (quantity > 0 && quantity <= allowed) {
    return;
  }
  if (isRework) {
    throw new AppError('production.exceedsRework', {allowed});
  }
  if (allowed < getWaitingQuantity(plan, stepIndex)) {
    throw new AppError('production.exceedsDrawn', {allowed});
  }
  const previousStep = plan.steps[stepIndex - 1];
  throw previousStep
    ? new AppError('production.exceedsPassed', {allowed, step: previousStep.name})
    : new AppError('production.exceedsPlan', {allowed});
}

/** A negative `quantity` takes a report back. */
function addReportedUnits(
  plan: ProductionPlan,
  stepIndex: number,
  {quantity, isRework}: Report,
): ProductionPlan {
  const step = getStep(plan, stepIndex);
  const source = isRework
    ? {
        reworkedQuantity: step.reworkedQuantity + quantity,
        awaitingReworkQuantity: step.awaitingReworkQuantity - quantity,
      }
    : {
        reportedQuantity: step.reportedQuantity + quantity,
        drawnQuantity: Math.max(step.drawnQuantity, step.reportedQuantity + quantity),
      };
  const destination = step.needsInspection
    ? {awaitingInspectionQuantity: step.awaitingInspectionQuantity + quantity}
    : {passedQuantity: step.passedQuantity + quantity};
  const laborCost = sumAmounts([step.laborCost, calculateEarnings(step, quantity)]);
  return updateUsedMaterials(
    updateStep(plan, stepIndex, {...source, ...destination, laborCost}),
    stepIndex,
  );
}

export function applyReport(
  plan: ProductionPlan,
  stepIndex: number,
  report: Report,
): ProductionPlan {
  assertPlanRunning(plan);
  assertReportAllowed(plan, stepIndex, report);
  const lastBatchIndex = getStep(plan, stepIndex).lastBatchIndex + 1;
  return addReportedUnits(updateStep(plan, stepIndex, {lastBatchIndex}), stepIndex, report);
}

export type ReportedBatch = Pick<Batch, 'stepIndex' | 'status' | 'reportedQuantity' | 'isRework'>;

/** A report can be undone until it is inspected or, without inspection, until the next step reports its units. */
export function canUndoReport(plan: ProductionPlan, batch: ReportedBatch): boolean {
  if (plan.status !== 'released') {
    return false;
  }
  return batch.status === 'waived'
    ? getWaitingQuantity(plan, batch.stepIndex + 1) >= batch.reportedQuantity
    : batch.status === 'pending';
}

export function applyUndo(plan: ProductionPlan, batch: ReportedBatch): ProductionPlan {
  if (!canUndoReport(plan, batch)) {
    throw new AppError('production.cannotUndo');
  }
  return addReportedUnits(plan, batch.stepIndex, {
    quantity: -batch.reportedQuantity,
    isRework: batch.isRework,
  });
}
