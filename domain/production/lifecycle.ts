import {omit, sumBy} from 'es-toolkit';
import type {CalendarDate} from '../core/dates';
import {ZERO_AMOUNT, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import type {StoredRecord} from '../core/records';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import type {BomLine, RouteStep} from '../routes/records';
import {settleLeftovers, type MaterialOutcome, type Settlement} from './materials';
import {assertPlanRunning, isPlanStarted} from './progress';
import type {PlanMaterial, PlanStep, ProductionPlan} from './records';

export type DraftFields = ProductSnapshot &
  Pick<
    ProductionPlan,
    'number' | 'ownerId' | 'quantity' | 'dueDate' | 'warehouseId' | 'demand' | 'orderId'
  >;

export function buildDraftPlan(fields: DraftFields): Omit<ProductionPlan, keyof StoredRecord> {
  return {
    ...fields,
    sharedWith: fields.ownerId === null ? ['planProduction'] : [],
    status: 'draft',
    releasedDate: null,
    endedDate: null,
    isClosedEarly: false,
    isDemandWithdrawn: false,
    receivedQuantity: 0,
    scrappedQuantity: 0,
    incomingQuantity: fields.quantity,
    topUpQuantity: 0,
    steps: [],
    materials: [],
    receivedCost: ZERO_AMOUNT,
    unknownCostProductIds: [],
  };
}

export function assertPlanIsDraft(plan: ProductionPlan): void {
  if (plan.status !== 'draft') {
    throw new AppError('production.notDraft', {number: plan.number});
  }
}

export type ReleasedStep = RouteStep & Pick<PlanStep, 'workOrderId' | 'workOrderNumber'>;

interface Release {
  steps: readonly ReleasedStep[];
  bom: readonly BomLine[];
  plannedUnitCosts: ReadonlyMap<string, Decimal | null>;
  date: CalendarDate;
}

function toPlanStep(step: ReleasedStep): PlanStep {
  return {
    ...omit(step, ['instructions', 'aql', 'checks']),
    assigneeId: null,
    drawnQuantity: 0,
    reportedQuantity: 0,
    reworkedQuantity: 0,
    awaitingInspectionQuantity: 0,
    awaitingReworkQuantity: 0,
    passedQuantity: 0,
    scrappedQuantity: 0,
    abandonedQuantity: 0,
    laborCost: ZERO_AMOUNT,
    lastBatchIndex: 0,
  };
}

/** Copies the route, its BOM and the planned costs into `plan`, so that later edits do not reach it. */
export function applyRelease(
  plan: ProductionPlan,
  {steps, bom, plannedUnitCosts, date}: Release,
): ProductionPlan {
  const materials = bom.map((line): PlanMaterial => ({
    ...toProductSnapshot(line),
    id: line.id,
    stepIndex: steps.findIndex(step => step.id === line.stepId),
    quantityPerUnit: line.quantityPerUnit,
    plannedUnitCost: plannedUnitCosts.get(line.productId) ?? null,
    drawnQuantity: 0,
    returnedQuantity: 0,
    heldQuantity: 0,
    heldCost: ZERO_AMOUNT,
    usedQuantity: 0,
    usedCost: ZERO_AMOUNT,
    spoiledQuantity: 0,
    spoiledCost: ZERO_AMOUNT,
    lots: [],
  }));
  return {...plan, status: 'released', releasedDate: date, steps: steps.map(toPlanStep), materials};
}

export function canCancelPlan(plan: ProductionPlan): boolean {
  return plan.endedDate === null && !isPlanStarted(plan);
}

/** Ends a plan that has no cost yet. Anything drawn goes back to stock. */
export function applyCancellation(plan: ProductionPlan, date: CalendarDate): MaterialOutcome {
  if (!canCancelPlan(plan)) {
    throw new AppError('production.cannotCancel', {number: plan.number});
  }
  return settleLeftovers(
    {...plan, status: 'cancelled', endedDate: date, incomingQuantity: 0},
    'return',
  );
}

/** Scraps the units in work, drops those never started, and settles leftover material. */
export function applyEarlyClose(
  plan: ProductionPlan,
  leftovers: Settlement,
  date: CalendarDate,
): MaterialOutcome {
  assertPlanRunning(plan);
  const steps = plan.steps.map((step, index): PlanStep => {
    const forwardedQuantity = plan.steps[index + 1]?.reportedQuantity ?? step.passedQuantity;
    return {
      ...step,
      abandonedQuantity: step.reportedQuantity - step.scrappedQuantity - forwardedQuantity,
      awaitingInspectionQuantity: 0,
      awaitingReworkQuantity: 0,
    };
  });
  return settleLeftovers(
    {
      ...plan,
      steps,
      status: 'done',
      endedDate: date,
      isClosedEarly: true,
      scrappedQuantity: plan.scrappedQuantity + sumBy(steps, step => step.abandonedQuantity),
      incomingQuantity: 0,
      topUpQuantity: plan.isDemandWithdrawn ? 0 : plan.topUpQuantity + plan.incomingQuantity,
    },
    leftovers,
  );
}
