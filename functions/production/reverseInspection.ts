import {toSavedRecord} from '../../domain/core/records';
import {addReceipt, applyReversal} from '../../domain/production/inspection';
import {UNINSPECTED_FIELDS} from '../../domain/production/inspectionFindings';
import {STOCK_DOC_PREFIXES} from '../../domain/stockDocs/records';
import {getProductLine} from '../../domain/stockDocs/rules';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import {reverseNote} from '../stockDocs/reverseNote';
import {loadPlanOfStep} from './loadPlanOfStep';

/** The batch keeps its check results and photos for the next inspection. */
export const reverseInspection: Handler<'production.reverseInspection'> = async (
  context,
  {id, reason},
) => {
  const {store} = context;
  const batch = await store.get('batches', id);
  const [plan, receiptNote] = await Promise.all([
    loadPlanOfStep(store, batch, batch.workOrderId),
    batch.receipt && store.get('stockDocs', batch.receipt.id),
    // Loaded here so that the reversal note needs no further round trip for them.
    store.get('stock', batch.productId),
    batch.receipt && store.find('counters', STOCK_DOC_PREFIXES.reversal),
  ]);
  const reopenedPlan = applyReversal(plan, batch);
  const reversal = receiptNote && (await reverseNote(context, receiptNote, reason));
  store.update(
    'productionPlans',
    plan.id,
    reversal ? addReceipt(reopenedPlan, getProductLine(reversal, plan.productId)) : reopenedPlan,
  );
  const historyValues = {number: batch.number, reason};
  addHistory(context, 'workOrders', batch.workOrderId, 'production.reversed', historyValues);
  addHistory(context, 'productionPlans', plan.id, 'production.reversed', historyValues);
  return toSavedRecord(
    store.update('batches', id, {...UNINSPECTED_FIELDS, reversalReason: reason}),
  );
};
