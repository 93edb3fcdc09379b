import {compact} from 'es-toolkit';
import {convertToCents} from '../../domain/core/decimal';
import {toSavedRecord} from '../../domain/core/records';
import {UNINSPECTED_FIELDS} from '../../domain/production/inspectionFindings';
import {getStep} from '../../domain/production/progress';
import type {Batch, ProductionPlan, WorkOrder} from '../../domain/production/records';
import {
  applyReport,
  calculateEarnings,
  getDefaultReport,
  type Report,
} from '../../domain/production/reporting';
import {getStepReference} from '../../domain/production/stepReference';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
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
    date: today,
    workerId: user.id,
    isRework,
    reportedQuantity: quantity,
    laborRate: step.laborRate,
    earningsCents: convertToCents(calculateEarnings(step, quantity)),
    aql: workOrder.aql,
    checks: workOrder.checks,
    checkResults: [],
    photos: [],
    reversalReason: '',
    ...UNINSPECTED_FIELDS,
    ...(!step.needsInspection && {status: 'waived', passedQuantity: quantity}),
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
  if (workOrder.rejectionReason) {
    store.update('workOrders', id, {rejectionReason: ''});
  }
  addHistory(
    context,
    'workOrders',
    id,
    report.isRework ? 'production.reworked' : 'production.reported',
    {quantity: report.quantity},
  );
  return toSavedRecord(createBatch(context, reportedPlan, workOrder, report));
};
