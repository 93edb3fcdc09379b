import {sumCosts, type Cost} from '../core/costArithmetic';
import type {CalendarDate} from '../core/dates';
import {sumDefects, type Findings} from './inspectionFindings';
import {settleLeftovers, type MaterialOutcome, type Settlement} from './materials';
import {calculateReceiptCost} from './planCost';
import {getStep, updateStep} from './progress';
import type {ProductionPlan} from './records';

interface Inspection extends Pick<Findings, 'passedQuantity' | 'defects'> {
  /** Applies only when the inspection finishes the plan. */
  leftovers: Settlement;
  date: CalendarDate;
}

export interface Receipt {
  quantity: number;
  totalCost: Cost;
}

export interface InspectionOutcome extends MaterialOutcome {
  /** The finished goods that the caller must put into stock. */
  receipt: Receipt | null;
}

function countInspectedUnits(
  plan: ProductionPlan,
  stepIndex: number,
  {passedQuantity, defects}: Inspection,
): ProductionPlan {
  const step = getStep(plan, stepIndex);
  const scrappedQuantity = sumDefects(defects, 'scrap');
  return {
    ...updateStep(plan, stepIndex, {
      awaitingInspectionQuantity:
        step.awaitingInspectionQuantity - passedQuantity - sumDefects(defects),
      awaitingReworkQuantity: step.awaitingReworkQuantity + sumDefects(defects, 'rework'),
      passedQuantity: step.passedQuantity + passedQuantity,
      scrappedQuantity: step.scrappedQuantity + scrappedQuantity,
    }),
    scrappedQuantity: plan.scrappedQuantity + scrappedQuantity,
    incomingQuantity: plan.incomingQuantity - scrappedQuantity,
    topUpQuantity: plan.isDemandWithdrawn ? 0 : plan.topUpQuantity + scrappedQuantity,
  };
}

function addReceipt(plan: ProductionPlan, {quantity, totalCost}: Receipt): ProductionPlan {
  return {
    ...plan,
    receivedQuantity: plan.receivedQuantity + quantity,
    incomingQuantity: plan.incomingQuantity - quantity,
    receivedCost: sumCosts([plan.receivedCost, totalCost]),
  };
}

export function applyInspection(
  plan: ProductionPlan,
  stepIndex: number,
  inspection: Inspection,
): InspectionOutcome {
  const countedPlan = countInspectedUnits(plan, stepIndex, inspection);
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
  const receipt = {quantity, totalCost: calculateReceiptCost(settledPlan, quantity)};
  return {plan: addReceipt(settledPlan, receipt), returns, receipt};
}
