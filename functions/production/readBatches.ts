import {omit, orderBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {convertFromCents} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {findReversalRefusal} from '../../domain/production/inspection';
import {getUnitCost} from '../../domain/production/planCost';
import type {Batch} from '../../domain/production/records';
import type {BatchRow, OutputPage} from '../../domain/production/replies';
import {canUndoReport} from '../../domain/production/reporting';
import {getWorkerIdsInScope} from '../../domain/production/workerScope';
import {mapPage, queryPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadWorkshop} from '../routes/workshop';

export function toBatchRow(batch: Batch): BatchRow {
  return omit(batch, ['checks', 'checkResults', 'photos']);
}

/** Returns the plan's batches that await inspection, oldest first. */
export function queryPendingBatches(
  store: UnitOfWork,
  planId: string,
  limit?: number,
): Promise<Batch[]> {
  return store.query('batches', {
    filters: [
      ['planId', '==', planId],
      ['status', '==', 'pending'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit,
  });
}

export const getBatch: Handler<'production.getBatch'> = async (context, {id}) => {
  const batch = await context.store.get('batches', id);
  const [plan, workOrder, {defectReasons}] = await Promise.all([
    context.store.get('productionPlans', batch.planId),
    context.store.get('workOrders', batch.workOrderId),
    loadWorkshop(context),
  ]);
  return {
    ...batch,
    warehouseId: plan.warehouseId,
    planIncomingQuantity: plan.incomingQuantity,
    leftovers: plan.materials.filter(material => material.heldQuantity > 0),
    defectReasons,
    canOpenPlan: canViewRecord(context, 'productionPlans', plan),
    canOpenWorkOrder: canViewRecord(context, 'workOrders', workOrder),
    canUndo: canUndoReport(plan, batch),
    reversalRefusal: findReversalRefusal(plan, batch),
    isPlanRunning: plan.status === 'released',
    unitCost: getUnitCost(plan),
  };
};

export const listPendingBatches: Handler<'production.listPendingBatches'> = async (
  context,
  {cursor},
) =>
  mapPage(
    await listVisibleRecords(context, 'batches', {
      filters: [['status', '==', 'pending']],
      orderBy: ['createdAt', 'asc'],
      cursor,
    }),
    toBatchRow,
  );

async function sumOutput(store: UnitOfWork, spec: QuerySpec<Batch>): Promise<OutputPage['totals']> {
  const [units, earnings] = await Promise.all([
    store.aggregate('batches', spec, 'reportedQuantity'),
    store.aggregate('batches', spec, 'earningsCents'),
  ]);
  return {batchCount: units.count, quantity: units.sum, earnings: convertFromCents(earnings.sum)};
}

export const listOutput: Handler<'production.listOutput'> = async (
  context,
  {period, cursor, workerId = context.user.id},
) => {
  const {store, company} = context;
  const workerIds = getWorkerIdsInScope(context) ?? company.members.map(member => member.id);
  if (!workerIds.includes(workerId)) {
    throw new AppError('core.notFound');
  }
  const spec: QuerySpec<Batch> = {
    filters: [['workerId', '==', workerId], ...getPeriodFilters('date', period)],
  };
  const [page, totals] = await Promise.all([
    queryPage(store, 'batches', {...spec, orderBy: ['date', 'desc'], cursor}),
    cursor ? null : sumOutput(store, spec),
  ]);
  // The query sorts the batches of one day by id.
  const rows = orderBy(page.rows, ['createdAt'], ['desc']).map(toBatchRow);
  return {...page, rows, totals};
};
