import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import type {ProductionPlan} from '../../domain/production/records';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {insertDraftPlan} from './createProductionPlan';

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
