import {uniq} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {applyInspection} from '../../domain/production/inspection';
import {resolveFindings, sumDefects} from '../../domain/production/inspectionFindings';
import type {Defect} from '../../domain/production/records';
import {isLastStep} from '../../domain/production/stepReference';
import {STOCK_DOC_PREFIXES} from '../../domain/stockDocs/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {loadWorkshop} from '../routes/workshop';
import {loadPlanOfStep} from './loadPlanOfStep';
import {receiveFinishedGoods, saveMaterialOutcome} from './planStock';

async function assertReasonsListed(context: Context, defects: readonly Defect[]): Promise<void> {
  const {defectReasons} = await loadWorkshop(context);
  const unlistedDefect = defects.find(defect => !defectReasons.includes(defect.reason));
  if (unlistedDefect) {
    throw new AppError('production.unknownReason', {reason: unlistedDefect.reason});
  }
}

export const inspectBatch: Handler<'production.inspectBatch'> = async (
  context,
  {id, leftovers = 'return', ...entry},
) => {
  const {store, user, today} = context;
  const batch = await store.get('batches', id);
  if (batch.status !== 'pending') {
    throw new AppError('production.notPending', {number: batch.number});
  }
  const findings = resolveFindings(batch, entry);
  const [plan] = await Promise.all([
    loadPlanOfStep(store, batch, batch.workOrderId),
    entry.defects?.length && assertReasonsListed(context, entry.defects),
    // Loaded here so that the receipt needs no further round trip.
    isLastStep(batch) && store.find('stock', batch.productId),
    isLastStep(batch) && store.find('counters', STOCK_DOC_PREFIXES.productionIn),
  ]);

  const outcome = applyInspection(plan, batch.stepIndex, {
    ...findings,
    leftovers,
    date: today,
    stockUnitCost: store.peek('stock', batch.productId)?.unitCost ?? null,
  });
  await saveMaterialOutcome(context, outcome);
  const receipt = outcome.receipt && (await receiveFinishedGoods(context, plan, outcome.receipt));
  addHistory(context, 'workOrders', batch.workOrderId, 'production.inspected', {
    passed: findings.passedQuantity,
    failed: findings.failedQuantity,
  });
  const quantity = sumDefects(findings.defects, 'scrap');
  if (quantity > 0) {
    addHistory(context, 'productionPlans', plan.id, 'production.scrapped', {
      quantity,
      step: batch.stepName,
    });
  }
  return toSavedRecord(
    store.update('batches', id, {
      ...findings,
      failureReasons: uniq(findings.defects.map(defect => defect.reason)),
      status: 'inspected',
      inspectedDate: today,
      inspectorId: user.id,
      receipt,
    }),
  );
};
