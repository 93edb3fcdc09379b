import {omit} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {getEntryName} from '../../domain/company/directory';
import {LIMITS} from '../../domain/core/limits';
import {buildStepCostReport} from '../../domain/production/costReport';
import {getQuantityToDraw} from '../../domain/production/materials';
import {getNeededQuantity, getStep, getStepMaterials} from '../../domain/production/progress';
import type {ProductionPlan, WorkOrder} from '../../domain/production/records';
import {canUndoReport} from '../../domain/production/reporting';
import {getAvailable} from '../../domain/stock/levels';
import {proposeLots} from '../../domain/stock/lots';
import {mapPage, NEWEST_FIRST} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLoadedStock} from '../routes/loadBomGraph';
import {loadWorkshop} from '../routes/workshop';
import {toBatchRow} from './readBatches';

/** Also loads the stock record of each component. */
export async function loadWorkOrder(
  store: UnitOfWork,
  id: string,
): Promise<{workOrder: WorkOrder; plan: ProductionPlan}> {
  const workOrder = await store.get('workOrders', id);
  const [plan] = await Promise.all([
    store.get('productionPlans', workOrder.planId),
    store.getMany('stock', workOrder.componentIds),
  ]);
  return {workOrder, plan};
}

export const getWorkOrder: Handler<'production.getWorkOrder'> = async (context, {id}) => {
  const {store} = context;
  const [{workOrder, plan}, {workCenters}, batches] = await Promise.all([
    loadWorkOrder(store, id),
    loadWorkshop(context),
    store.query('batches', {
      filters: [['workOrderId', '==', id]],
      orderBy: NEWEST_FIRST,
      limit: LIMITS.pageSize,
    }),
  ]);
  const {stepIndex} = workOrder;
  const {warehouseId} = plan;
  return {
    ...workOrder,
    isPlanRunning: plan.status === 'released',
    warehouseId,
    workCenterName: getEntryName(workCenters, workOrder.workCenterId),
    canOpenPlan: canViewRecord(context, 'productionPlans', plan),
    step: getStep(plan, stepIndex),
    previousStepName: plan.steps[stepIndex - 1]?.name ?? null,
    materials: getStepMaterials(plan, stepIndex).map(material => {
      const stock = getLoadedStock(store, material.productId);
      return {
        ...material,
        neededQuantity: getNeededQuantity(plan, material),
        availableQuantity: getAvailable(stock, warehouseId),
        proposedLots: proposeLots(
          stock,
          warehouseId,
          getQuantityToDraw(material, workOrder.quantity),
        ),
      };
    }),
    batches: batches.map(batch => ({
      ...toBatchRow(batch),
      canOpen: canViewRecord(context, 'batches', batch),
      canUndo: canUndoReport(plan, batch),
    })),
    costReport: buildStepCostReport(plan, stepIndex),
  };
};

export const listWorkOrders: Handler<'production.listWorkOrders'> = async (
  context,
  {queue, workCenterId, cursor},
) => {
  const [page, {workCenters}] = await Promise.all([
    listVisibleRecords(context, 'workOrders', {
      filters: [
        ['queue', '==', queue],
        ['workCenterId', '==', workCenterId],
      ],
      orderBy: ['dueDate', 'asc'],
      cursor,
    }),
    loadWorkshop(context),
  ]);
  return {
    ...mapPage(page, workOrder => omit(workOrder, ['instructions', 'checks', 'componentIds'])),
    workCenters: workCenters.map(({id, name}) => ({id, name})),
  };
};
