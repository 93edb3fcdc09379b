import type {Batch} from '../../domain/production/records';
import {applyUndo} from '../../domain/production/reporting';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {deleteMedia} from '../media/blobs';
import {loadPlanOfStep} from './loadPlanOfStep';

async function deleteBatch(context: Context, id: string): Promise<Batch> {
  const {store} = context;
  const batch = await store.get('batches', id);
  const plan = await loadPlanOfStep(store, batch, batch.workOrderId);
  store.update('productionPlans', plan.id, applyUndo(plan, batch));
  store.delete('batches', id);
  batch.photos.forEach(photo => deleteMedia(context, photo.key));
  return batch;
}

export const undoReport: Handler<'production.undoReport'> = async (context, {id}) => {
  const {workOrderId, reportedQuantity: quantity} = await deleteBatch(context, id);
  addHistory(context, 'workOrders', workOrderId, 'production.reportUndone', {quantity});
  return null;
};

export const rejectReport: Handler<'production.rejectReport'> = async (context, {id, reason}) => {
  const {workOrderId, reportedQuantity: quantity} = await deleteBatch(context, id);
  context.store.update('workOrders', workOrderId, {rejectionReason: reason});
  addHistory(context, 'workOrders', workOrderId, 'production.reportRejected', {quantity, reason});
  return null;
};
