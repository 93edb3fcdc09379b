import Big from 'big.js';
import {sumBy} from 'es-toolkit';
import type {Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import type {
  PlanMaterial,
  PlanStep,
  ProductionPlan,
  WorkOrderState,
  WorkOrderStatus,
} from './records';

/** Returns the whole quantity of a component that `unitCount` units need. */
export function calculateNeed(quantityPerUnit: Decimal, unitCount: number): number {
  return Big(quantityPerUnit).times(unitCount).round(0, Big.roundUp).toNumber();
}

/** Returns the whole units for which `quantity` of a component is enough. */
export function calculateCoverage(quantityPerUnit: Decimal, quantity: number): number {
  return Big(quantity).div(quantityPerUnit).round(0, Big.roundDown).toNumber();
}

export function getStep(plan: ProductionPlan, stepIndex: number): PlanStep {
  const step = plan.steps[stepIndex];
  if (!step) {
    throw new Error(`Plan ${plan.id} has no step at index ${stepIndex}`);
  }
  return step;
}

export function updateStep(
  plan: ProductionPlan,
  stepIndex: number,
  changes: Partial<PlanStep>,
): ProductionPlan {
  return {
    ...plan,
    steps: plan.steps.map((step, index) => (index === stepIndex ? {...step, ...changes} : step)),
  };
}

export function getStepMaterials(plan: ProductionPlan, stepIndex: number): PlanMaterial[] {
  return plan.materials.filter(material => material.stepIndex === stepIndex);
}

export function assertPlanRunning(plan: ProductionPlan): void {
  if (plan.status !== 'released') {
    throw new AppError('production.notRunning', {number: plan.number});
  }
}

/** True once the plan has a cost: a report stands or material was spoiled. */
export function isPlanStarted(plan: ProductionPlan): boolean {
  return (
    plan.steps.some(step => step.reportedQuantity > 0) ||
    plan.materials.some(material => material.spoiledQuantity > 0)
  );
}

/** Returns the units that the first step has reported and that are neither in stock nor scrapped. */
export function getInWorkQuantity(plan: ProductionPlan): number {
  return (plan.steps[0]?.reportedQuantity ?? 0) - plan.receivedQuantity - plan.scrappedQuantity;
}

/** Returns the plan's quantity less what the steps before `stepIndex` scrapped. */
export function getExpectedQuantity(plan: ProductionPlan, stepIndex: number): number {
  return plan.quantity - sumBy(plan.steps.slice(0, stepIndex), step => step.scrappedQuantity);
}

/** Returns how much of `material` the units expected at its step need in all. */
export function getNeededQuantity(plan: ProductionPlan, material: PlanMaterial): number {
  return plan.status === 'released'
    ? calculateNeed(material.quantityPerUnit, getExpectedQuantity(plan, material.stepIndex))
    : material.usedQuantity;
}

/** Returns the units that the step has still to report, rework included. */
export function getRemainingQuantity(plan: ProductionPlan, stepIndex: number): number {
  const step = getStep(plan, stepIndex);
  return plan.status === 'released'
    ? getExpectedQuantity(plan, stepIndex) - step.reportedQuantity + step.awaitingReworkQuantity
    : 0;
}

/** Returns the units that the step before has passed and this step has not reported. */
export function getWaitingQuantity(plan: ProductionPlan, stepIndex: number): number {
  const arrivedQuantity = plan.steps[stepIndex - 1]?.passedQuantity ?? plan.quantity;
  return arrivedQuantity - getStep(plan, stepIndex).reportedQuantity;
}

/** Returns the units, reported ones included, that the step's material covers. */
export function getCoveredQuantity(plan: ProductionPlan, stepIndex: number): number {
  return Math.min(
    getExpectedQuantity(plan, stepIndex),
    ...getStepMaterials(plan, stepIndex).map(material =>
      calculateCoverage(material.quantityPerUnit, material.usedQuantity + material.heldQuantity),
    ),
  );
}

function getWorkOrderStatus(plan: ProductionPlan, stepIndex: number): WorkOrderStatus {
  const step = getStep(plan, stepIndex);
  if (getRemainingQuantity(plan, stepIndex) > 0) {
    return step.drawnQuantity > 0 ? 'inProgress' : 'open';
  }
  if (step.awaitingInspectionQuantity > 0) {
    return 'reported';
  }
  return step.passedQuantity + step.scrappedQuantity > 0 ? 'inspected' : 'cancelled';
}

export function getWorkOrderState(plan: ProductionPlan, stepIndex: number): WorkOrderState {
  const step = getStep(plan, stepIndex);
  const quantity = getExpectedQuantity(plan, stepIndex);
  const coveredQuantity = getCoveredQuantity(plan, stepIndex);
  const hasWorkLeft = getRemainingQuantity(plan, stepIndex) > 0;
  const waitingQuantity = hasWorkLeft ? getWaitingQuantity(plan, stepIndex) : 0;
  const readyQuantity = waitingQuantity + step.awaitingReworkQuantity;
  const openQueue = readyQuantity > 0 ? 'ready' : 'upcoming';
  return {
    ownerId: step.assigneeId,
    sharedWith: [...(plan.ownerId ? [plan.ownerId] : []), ...(step.assigneeId ? [] : ['produce'])],
    status: getWorkOrderStatus(plan, stepIndex),
    dueDate: plan.dueDate,
    quantity,
    reportedQuantity: step.reportedQuantity,
    readyQuantity,
    undrawnQuantity: hasWorkLeft && coveredQuantity < quantity ? quantity - step.drawnQuantity : 0,
    reportableQuantity: Math.min(waitingQuantity, coveredQuantity - step.reportedQuantity),
    awaitingReworkQuantity: step.awaitingReworkQuantity,
    queue: hasWorkLeft ? openQueue : null,
  };
}
