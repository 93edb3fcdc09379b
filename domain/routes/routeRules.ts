import Big from 'big.js';
import {AppError} from '../core/errors';
import type {BomLine, QualityCheck, RouteStep, WorkCenter} from './records';

/** Returns the refusal for the limits of `check`, or null when they are valid. */
export function findToleranceError({kind, name, min, max}: QualityCheck): AppError | null {
  if (kind === 'yesNo') {
    return null;
  }
  if (min === null && max === null) {
    return new AppError('routes.checkNeedsLimit', {name});
  }
  return min !== null && max !== null && Big(min).gt(max)
    ? new AppError('routes.checkLimitOrder', {name})
    : null;
}

export function assertStepsValid(
  steps: readonly RouteStep[],
  workCenters: readonly WorkCenter[],
): void {
  for (const [index, {name, workCenterId, needsInspection, checks}] of steps.entries()) {
    if (workCenterId !== null && !workCenters.some(center => center.id === workCenterId)) {
      throw new AppError('routes.unknownWorkCenter', {name});
    }
    if (index === steps.length - 1 && !needsInspection) {
      throw new AppError('routes.lastStepNeedsInspection', {name});
    }
    const toleranceError = checks.map(findToleranceError).find(Boolean);
    if (toleranceError) {
      throw toleranceError;
    }
  }
}

export function assertBomValid(bom: readonly BomLine[], steps: readonly RouteStep[]): void {
  for (const {id, sku, productId, stepId} of bom) {
    const step = steps.find(candidate => candidate.id === stepId);
    if (!step) {
      throw new AppError('routes.unknownStep', {sku});
    }
    if (
      bom.some(line => line.id !== id && line.productId === productId && line.stepId === stepId)
    ) {
      throw new AppError('routes.duplicateComponent', {sku, name: step.name});
    }
  }
}
