import {omit, sumBy} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import {subtractCost, sumCosts} from '../core/costArithmetic';
import {convertFromCents, ZERO_AMOUNT} from '../core/decimal';
import {getMaterialCost} from '../production/planCost';
import {getWorkOrderState} from '../production/progress';
import type {Batch, PlanStep, ProductionPlan, WorkOrder} from '../production/records';
import {negateQuantity} from '../stock/postings';
import type {Movement} from '../stock/records';
import type {StockDoc} from '../stockDocs/records';
import {
  checkRule,
  compareFigures,
  compareQuantities,
  toQuantities,
  type Mismatch,
} from './findings';

/** What left stock for the plan and did not return is held, used or spoiled. */
export function checkMaterials(
  {materials, endedDate}: ProductionPlan,
  movements: readonly Movement[],
): Mismatch[] {
  const draws = movements.filter(movement => movement.quantity !== 0);
  return [
    ...compareQuantities(
      'materialQuantity',
      toQuantities(
        materials,
        material => material.heldQuantity + material.usedQuantity + material.spoiledQuantity,
      ),
      draws.map(negateQuantity),
    ),
    ...compareFigures(
      'materialCost',
      sumCosts([getMaterialCost(materials), ...materials.map(material => material.heldCost)]),
      subtractCost(ZERO_AMOUNT, sumCosts(draws.map(draw => draw.totalCost))),
    ),
    ...checkRule(
      'heldMaterial',
      endedDate === null || materials.every(material => material.heldQuantity === 0),
    ),
  ];
}

function checkStep(step: PlanStep, batches: readonly Batch[]): Mismatch[] {
  return [
    ...compareFigures(
      'reportedQuantity',
      step.reportedQuantity + step.reworkedQuantity,
      sumBy(batches, batch => batch.reportedQuantity),
    ),
    ...compareFigures(
      'passedQuantity',
      step.passedQuantity,
      sumBy(batches, batch => batch.passedQuantity),
    ),
    ...compareFigures(
      'laborCost',
      step.laborCost,
      convertFromCents(sumBy(batches, batch => batch.earningsCents)),
    ),
  ];
}

export function checkBatches({steps}: ProductionPlan, batches: readonly Batch[]): Mismatch[] {
  return steps.flatMap((step, stepIndex) =>
    checkStep(
      step,
      batches.filter(batch => batch.stepIndex === stepIndex),
    ),
  );
}

/** `notes` are the plan's receipts and their reversals, whose lines are negative. */
export function checkFinishedGoods(plan: ProductionPlan, notes: readonly StockDoc[]): Mismatch[] {
  const lines = notes.flatMap(note => note.lines);
  const remainingQuantity = plan.quantity - plan.receivedQuantity - plan.scrappedQuantity;
  const isAbandoned = plan.status === 'cancelled' || plan.isClosedEarly;
  return [
    ...compareFigures(
      'receivedQuantity',
      plan.receivedQuantity,
      sumBy(lines, line => line.quantity),
    ),
    ...compareFigures(
      'receivedCost',
      plan.receivedCost,
      sumCosts(lines.map(line => line.totalCost)),
    ),
    ...compareFigures('incoming', plan.incomingQuantity, isAbandoned ? 0 : remainingQuantity),
  ];
}

export function checkWorkOrders(
  plan: ProductionPlan,
  workOrders: readonly WorkOrder[],
): Mismatch[] {
  return checkRule(
    'workOrders',
    plan.steps.every(({workOrderId}, stepIndex) => {
      const workOrder = workOrders.find(({id}) => id === workOrderId);
      // A hand-over edits `sharedWith` directly.
      return (
        workOrder && isMatch(workOrder, omit(getWorkOrderState(plan, stepIndex), ['sharedWith']))
      );
    }),
  );
}
