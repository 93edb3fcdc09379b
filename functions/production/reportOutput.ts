import {compact} from 'es-toolkit';
import {convertToCents} from '../../domain/core/decimal';
import {toSavedRecord} from '../../domain/core/records';
import {getStep} from '../../domain/production/progress';
import type {Batch, ProductionPlan, WorkOrder} from '../../domain/production/records';
import {
  applyReport,
  applyUndo,
  calculateEarnings,
  getDefaultReport,
  type Report,
} from '../../domain/production/reporting';
import {getStepReference} from '../../domain/production/stepReference';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {deleteMedia} from '../media/blobs';
import {loadPlanOfStep} from './loadPlanOfStep';

function createBatch(
  {store, user, today}: Context,
  plan: ProductionPlan,
  workOrder: WorkOrder,
  {quantity, isRework}: Report,
): Batch {
  const step = getStep(plan, workOrder.stepIndex);
  return store.create('batches', {
    ...getStepReference(plan, workOrder.stepIndex),
    number: `${workOrder.number}/${step.lastBatchIndex}`,
    workOrderId: workOrder.id,
    ownerId: user.id,
    sharedWith: compact([plan.ownerId, 'inspect']),
    status: step.needsInspection ? 'pending' : 'waived',
    date: today,
    workerId: user.id,
    isRework,
    reportedQuantity: quantity,
    laborRate: step.laborRate,
    earningsCents: convertToCents(calculateEarnings(step, quantity)),
    aql: workOrder.aql,
    checks: workOrder.checks,
    inspectedDate: null,
    inspectorId: null,
    passedQuantity: step.needsInspection ? 0 : quantity,
    failedQuantity: 0,
    defects: [],
    failureReasons: [],
    checkResults: [],
    sample: null,
    photos: [],
    receipt: null,
  });
}

export const reportOutput: Handler<'production.reportOutput'> = async (
  context,
  {id, quantity, isRework},
) => {
  const {store} = context;
  const workOrder = await store.get('workOrders', id);
  const plan = await loadPlanOfStep(store, workOrder, id);
  const wholeBatch = getDefaultReport(workOrder, isRework);
  const report = {...wholeBatch, quantity: quantity ?? wholeBatch.quantity};
  const reportedPlan = store.update(
    'productionPlans',
    plan.id,
    applyReport(plan, workOrder.stepIndex, report),
  );
  addHistory(
    context,
    'workOrders',
    id,
    report.isRework ? 'production.reworked' : 'production.reported',
    {quantity: report.quantity},
  );
  return toSavedRecord(createBatch(context, reportedPlan, workOrder, report));
};

export const undoReport: Handler<'production.undoReport'> = async (context, {id}) => {
  const {store} = context;
  const batch = await store.get('batches', id);
  const plan = await loadPlanOfStep(store, batch, batch.workOrderId);
  store.update('productionPlans', plan.id, applyUndo(plan, batch));
  store.delete('batches', id);
  batch.photos.forEach(photo => deleteMedia(context, photo.key));
  addHistory(context, 'workOrders', batch.workOrderId, 'production.reportUndone', {
    quantity: batch.reportedQuantity,
  });
  return null;
};
