import {toSavedRecord} from '../../domain/core/records';
import {applyCancellation, applyEarlyClose} from '../../domain/production/lifecycle';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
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
