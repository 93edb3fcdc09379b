import {getWarehouse} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {assertPlanIsDraft} from '../../domain/production/lifecycle';
import {assertPlanRunning, getRemainingQuantity} from '../../domain/production/progress';
import {addHistory} from '../activity/history';
import {getMemberWithAction} from '../company/members';
import type {Handler} from '../core/serverModule';
import {insertDraftPlan, loadRoutedProduct} from './createProductionPlan';

export const savePlan: Handler<'production.save'> = async (context, {id, version, ...fields}) => {
  if (version === 0) {
    return toSavedRecord(
      await insertDraftPlan(context, {...fields, id, demand: null, orderId: null}),
    );
  }
  const {store, company} = context;
  const plan = await store.get('productionPlans', id);
  assertPlanIsDraft(plan);
  if ((plan.demand || plan.orderId) && fields.productId !== plan.productId) {
    throw new AppError('production.productIsFixed', {sku: plan.sku});
  }
  addHistory(context, 'productionPlans', id, 'core.edited');
  return toSavedRecord(
    store.update('productionPlans', id, {
      ...fields,
      ...(await loadRoutedProduct(store, fields.productId)),
      warehouseId: getWarehouse(company, fields.warehouseId).id,
      incomingQuantity: fields.quantity,
    }),
  );
};

export const reschedulePlan: Handler<'production.reschedule'> = async (context, {id, dueDate}) => {
  assertPlanRunning(await context.store.get('productionPlans', id));
  addHistory(context, 'productionPlans', id, 'production.rescheduled', {date: dueDate});
  return toSavedRecord(context.store.update('productionPlans', id, {dueDate}));
};

export const assignWork: Handler<'production.assign'> = async (
  context,
  {id, stepIndex, assigneeId},
) => {
  const plan = await context.store.get('productionPlans', id);
  assertPlanRunning(plan);
  const assignedSteps = plan.steps.filter((_step, index) =>
    stepIndex === null ? getRemainingQuantity(plan, index) > 0 : index === stepIndex,
  );
  if (assignedSteps.length === 0) {
    throw new AppError('production.nothingToAssign');
  }
  const worker = assigneeId && (await getMemberWithAction(context, assigneeId, 'produce'));
  for (const {workOrderId} of assignedSteps) {
    if (worker) {
      addHistory(context, 'workOrders', workOrderId, 'production.assigned', {name: worker.name});
    } else {
      addHistory(context, 'workOrders', workOrderId, 'production.unassigned');
    }
  }
  const steps = plan.steps.map(step =>
    assignedSteps.includes(step) ? {...step, assigneeId} : step,
  );
  return toSavedRecord(context.store.update('productionPlans', id, {steps}));
};

export const keepPlanForStock: Handler<'production.keepForStock'> = async (context, {id}) => {
  if (!(await context.store.get('productionPlans', id)).isDemandWithdrawn) {
    throw new AppError('production.stillNeeded');
  }
  addHistory(context, 'productionPlans', id, 'production.keptForStock');
  return toSavedRecord(
    context.store.update('productionPlans', id, {
      isDemandWithdrawn: false,
      demand: null,
      orderId: null,
    }),
  );
};
