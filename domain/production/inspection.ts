import {multiplyCost, sumCosts, type Cost} from '../core/costArithmetic';
import type {CalendarDate} from '../core/dates';
import {ZERO_AMOUNT, type Decimal} from '../core/decimal';
import {AppError} from '../core/errors';
import {sumDefects, type Findings} from './inspectionFindings';
import {settleLeftovers, type MaterialOutcome, type Settlement} from './materials';
import {calculateReceiptCost} from './planCost';
import {getStep, getWaitingQuantity, updateStep} from './progress';
import type {Batch, ProductionPlan} from './records';

type Counts = Pick<Findings, 'passedQuantity' | 'defects'>;

interface Inspection extends Counts {
  /** Applies only when the inspection finishes the plan. */
  leftovers: Settlement;
  date: CalendarDate;
  /** The product's average cost, at which units enter stock while the plan's cost is unknown. */
  stockUnitCost: Decimal | null;
}

export interface Receipt {
  quantity: number;
  totalCost: Cost;
}

export interface InspectionOutcome extends MaterialOutcome {
  /** The finished goods that the caller must put into stock. */
  receipt: Receipt | null;
}

/** Moves a batch's units from awaiting inspection to their results, or with `sign` -1 back again. */
function addInspectedUnits(
  plan: ProductionPlan,
  stepIndex: number,
  findings: Counts,
  sign: 1 | -1,
): ProductionPlan {
  const step = getStep(plan, stepIndex);
  const passedQuantity = sign * findings.passedQuantity;
  const reworkQuantity = sign * sumDefects(findings.defects, 'rework');
  const scrappedQuantity = sign * sumDefects(findings.defects, 'scrap');
  return {
    ...updateStep(plan, stepIndex, {
      awaitingInspectionQuantity:
        step.awaitingInspectionQuantity - passedQuantity - reworkQuantity - scrappedQuantity,
      awaitingReworkQuantity: step.awaitingReworkQuantity + reworkQuantity,
      passedQuantity: step.passedQuantity + passedQuantity,
      scrappedQuantity: step.scrappedQuantity + scrappedQuantity,
    }),
    scrappedQuantity: plan.scrappedQuantity + scrappedQuantity,
    incomingQuantity: plan.incomingQuantity - scrappedQuantity,
    topUpQuantity: plan.isDemandWithdrawn ? 0 : plan.topUpQuantity + scrappedQuantity,
  };
}

/** A reversal has a negative `quantity` and `totalCost`. */
export function addReceipt(plan: ProductionPlan, {quantity, totalCost}: Receipt): ProductionPlan {
  const receivedQuantity = plan.receivedQuantity + quantity;
  const receivedCost = sumCosts([plan.receivedCost, totalCost]);
  return {
    ...plan,
    receivedQuantity,
    incomingQuantity: plan.incomingQuantity - quantity,
    receivedCost: receivedCost === null && receivedQuantity === 0 ? ZERO_AMOUNT : receivedCost,
  };
}

export function applyInspection(
  plan: ProductionPlan,
  stepIndex: number,
  inspection: Inspection,
): InspectionOutcome {
  const countedPlan = addInspectedUnits(plan, stepIndex, inspection, 1);
  const quantity = stepIndex === plan.steps.length - 1 ? inspection.passedQuantity : 0;
  const isFinished = quantity === countedPlan.incomingQuantity;
  // Leftovers are settled before the receipt is valued, so that the last batch carries what was spoiled.
  const {plan: settledPlan, returns} = isFinished
    ? settleLeftovers(
        {...countedPlan, status: 'done', endedDate: inspection.date},
        inspection.leftovers,
      )
    : {plan: countedPlan, returns: []};
  if (quantity === 0) {
    return {plan: settledPlan, returns, receipt: null};
  }
  const totalCost =
    calculateReceiptCost(settledPlan, quantity) ?? multiplyCost(inspection.stockUnitCost, quantity);
  const receipt = {quantity, totalCost};
  return {plan: addReceipt(settledPlan, receipt), returns, receipt};
}

export type InspectedBatch = Pick<Batch, 'stepIndex' | 'status'> & Counts;

export type ReversalRefusal =
  'notInspected' | 'closedEarly' | 'reworkReported' | 'nextStepReported';

/** Returns why the inspection cannot be reversed, or null. The ledger checks that a received lot is still in stock. */
export function findReversalRefusal(
  plan: ProductionPlan,
  {status, stepIndex, passedQuantity, defects}: InspectedBatch,
): ReversalRefusal | null {
  if (status !== 'inspected') {
    return 'notInspected';
  }
  if (plan.isClosedEarly) {
    return 'closedEarly';
  }
  if (getStep(plan, stepIndex).awaitingReworkQuantity < sumDefects(defects, 'rework')) {
    return 'reworkReported';
  }
  const hasNextStep = stepIndex < plan.steps.length - 1;
  return hasNextStep && getWaitingQuantity(plan, stepIndex + 1) < passedQuantity
    ? 'nextStepReported'
    : null;
}

/** Makes the batch's units await inspection again and reopens a finished plan. The caller reverses any receipt. */
export function applyReversal(plan: ProductionPlan, batch: InspectedBatch): ProductionPlan {
  const refusal = findReversalRefusal(plan, batch);
  if (refusal) {
    throw new AppError(`production.${refusal}`);
  }
  return addInspectedUnits(
    {...plan, status: 'released', endedDate: null},
    batch.stepIndex,
    batch,
    -1,
  );
}
