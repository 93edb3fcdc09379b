import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {applyCancellation, applyEarlyClose} from '../../domain/production/lifecycle';
import type {ProductionPlan} from '../../domain/production/records';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {insertDraftPlan} from './createProductionPlan';
import {saveMaterialOutcome} from './planStock';
import {queryPendingBatches} from './readBatches';

export const cancelPlan: Handler<'production.cancel'> = async (context, {id, reason}) => {
  const plan = await context.store.get('productionPlans', id);
  addHistory(context, 'productionPlans', id, 'core.cancelled', {reason});
  return toSavedRecord(await saveMaterialOutcome(context, applyCancellation(plan, context.today)));
};

export const closePlanEarly: Handler<'production.closeEarly'> = async (
  context,
  {id, reason, leftovers},
) => {
  const {store, today} = context;
  const outcome = applyEarlyClose(await store.get('productionPlans', id), leftovers, today);
  const [plan, pendingBatches] = await Promise.all([
    saveMaterialOutcome(context, outcome),
    queryPendingBatches(store, id),
  ]);
  for (const batch of pendingBatches) {
    store.update('batches', batch.id, {status: 'abandoned'});
  }
  addHistory(context, 'productionPlans', id, 'production.closedEarly', {reason});
  return toSavedRecord(plan);
};

async function getPlanNeedingTopUp(store: UnitOfWork, id: string): Promise<ProductionPlan> {
  const plan = await store.get('productionPlans', id);
  if (plan.topUpQuantity <= 0) {
    throw new AppError('production.nothingToTopUp');
  }
  return plan;
}

export const topUpPlan: Handler<'production.topUp'> = async (context, {id}) => {
  const {
    productId,
    topUpQuantity: quantity,
    dueDate,
    warehouseId,
    demand,
    orderId,
  } = await getPlanNeedingTopUp(context.store, id);
  const draft = await insertDraftPlan(context, {
    productId,
    quantity,
    dueDate,
    warehouseId,
    demand,
    orderId,
  });
  context.store.update('productionPlans', id, {topUpQuantity: 0});
  addHistory(context, 'productionPlans', id, 'production.toppedUp', {
    quantity,
    number: draft.number,
  });
  return toSavedRecord(draft);
};

export const declineTopUp: Handler<'production.declineTopUp'> = async (context, {id, reason}) => {
  await getPlanNeedingTopUp(context.store, id);
  addHistory(context, 'productionPlans', id, 'production.topUpDeclined', {reason});
  return toSavedRecord(context.store.update('productionPlans', id, {topUpQuantity: 0}));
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
