import {convertFromCents} from '../../core/decimal';
import {defineList, defineUnpagedList} from './defineList';

export const PRODUCTION_LISTS = {
  routes: defineList(['routes.list'], ['sku', 'name', 'steps', 'componentCount'], row => ({
    steps: row.stepNames.join('\n'),
  })),
  orderDemand: defineUnpagedList(
    'planning.listDemand',
    [
      'orderNumber',
      'shipDate',
      'warehouseId',
      'sku',
      'name',
      'unit',
      'uncoveredQuantity',
      'fromStockQuantity',
    ],
    needs =>
      needs.map(need => ({
        ...need,
        shipDate: need.shipment?.shipDate,
        warehouseId: need.shipment?.warehouseId,
        uncoveredQuantity: need.quantity,
      })),
  ),
  productionPlans: defineList(
    ['planning.listPlans'],
    [
      'number',
      'sku',
      'name',
      'status',
      'dueDate',
      'quantity',
      'receivedQuantity',
      'scrappedQuantity',
    ],
  ),
  workOrders: defineList(
    ['production.listWorkOrders'],
    ['number', 'planNumber', 'sku', 'name', 'stepName', 'dueDate', 'quantity', 'reportedQuantity'],
  ),
  batches: defineList(
    ['production.listOutput', 'production.listPendingBatches'],
    [
      'number',
      'date',
      'sku',
      'stepName',
      'workerId',
      'reportedQuantity',
      'passedQuantity',
      'failedQuantity',
      'earnings',
    ],
    row => ({
      earnings: row.earningsCents === undefined ? null : convertFromCents(row.earningsCents),
    }),
  ),
  workerEarnings: defineUnpagedList(
    'quality.getShopFloorReport',
    ['workerId', 'reportedQuantity', 'earnings'],
    ({workers}) => workers.map(worker => ({...worker, earnings: worker.earnings ?? null})),
  ),
  inspections: defineList(
    ['quality.listInspections'],
    [
      'number',
      'inspectedDate',
      'sku',
      'stepName',
      'inspectorId',
      'reportedQuantity',
      'passedQuantity',
      'defects',
    ],
    row => ({
      defects: row.defects.map(({reason, quantity}) => `${reason} × ${quantity}`).join('\n'),
    }),
  ),
};
