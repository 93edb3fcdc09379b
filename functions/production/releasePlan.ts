import {uniq} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import {toSavedRecord} from '../../domain/core/records';
import {
  applyRelease,
  assertPlanIsDraft,
  type ReleasedStep,
} from '../../domain/production/lifecycle';
import {getStepMaterials, getWorkOrderState} from '../../domain/production/progress';
import type {ProductionPlan} from '../../domain/production/records';
import {getStepReference} from '../../domain/production/stepReference';
import type {RouteStep} from '../../domain/routes/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {allocateNumber} from '../core/documentNumbers';
import type {Handler} from '../core/serverModule';
import {refreshBomSnapshots} from '../routes/loadBomGraph';
import {loadPlannedUnitCosts} from '../routes/loadPlannedUnitCosts';

async function numberStep(context: Context, step: RouteStep): Promise<ReleasedStep> {
  return {...step, workOrderId: createId(), workOrderNumber: await allocateNumber(context, 'WO')};
}

function createWorkOrder(
  {store}: Context,
  plan: ProductionPlan,
  step: ReleasedStep,
  stepIndex: number,
): void {
  store.create('workOrders', {
    ...getStepReference(plan, stepIndex),
    ...getWorkOrderState(plan, stepIndex),
    id: step.workOrderId,
    number: step.workOrderNumber,
    instructions: step.instructions,
    aql: step.aql,
    checks: step.checks,
    componentIds: uniq(getStepMaterials(plan, stepIndex).map(material => material.productId)),
    rejectionReason: '',
  });
}

export const releasePlan: Handler<'production.release'> = async (context, {id}) => {
  const {store, user, today} = context;
  const draft = await store.get('productionPlans', id);
  assertPlanIsDraft(draft);
  const route = await store.find('routes', draft.productId);
  if (!route) {
    throw new AppError('production.noRoute', {sku: draft.sku});
  }
  const [plannedUnitCosts, steps] = await Promise.all([
    loadPlannedUnitCosts(store, route.componentIds),
    Promise.all(route.steps.map(step => numberStep(context, step))),
  ]);
  const bom = refreshBomSnapshots(store, route.bom);
  const plan = store.update('productionPlans', id, {
    ...applyRelease(draft, {steps, bom, plannedUnitCosts, date: today}),
    ownerId: draft.ownerId ?? user.id,
    sharedWith: [],
  });
  steps.forEach((step, stepIndex) => createWorkOrder(context, plan, step, stepIndex));
  addHistory(context, 'productionPlans', id, 'production.released', {count: steps.length});
  return toSavedRecord(plan);
};
