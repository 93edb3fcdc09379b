import {pick, sumBy} from 'es-toolkit';
import {summarizeLines, type LineSummary} from '../core/lineSummary';
import {isFullyPaid} from './progress';
import type {PurchaseOrder, PurchasePlan} from './records';

const PLAN_ROW_FIELDS = ['id', 'number', 'status', 'demand', 'warehouseId', 'dueDate'] as const;

export interface PurchasePlanRow
  extends Pick<PurchasePlan, (typeof PLAN_ROW_FIELDS)[number]>, LineSummary {
  orderedQuantity: number;
  receivedQuantity: number;
}

export function toPurchasePlanRow(plan: PurchasePlan): PurchasePlanRow {
  return {
    ...pick(plan, PLAN_ROW_FIELDS),
    ...summarizeLines(plan.lines),
    orderedQuantity: sumBy(plan.lines, line => line.orderedQuantity),
    receivedQuantity: sumBy(plan.lines, line => line.receivedQuantity),
  };
}

const ORDER_ROW_FIELDS = [
  'id',
  'number',
  'status',
  'date',
  'supplierId',
  'supplierName',
  'currency',
  'expectedDate',
  'warehouseId',
  'purchaseAmount',
] as const;

export interface PurchaseOrderRow
  extends Pick<PurchaseOrder, (typeof ORDER_ROW_FIELDS)[number]>, LineSummary {
  receivedQuantity: number;
  isPaid: boolean;
}

export function toPurchaseOrderRow(order: PurchaseOrder): PurchaseOrderRow {
  return {
    ...pick(order, ORDER_ROW_FIELDS),
    ...summarizeLines(order.lines),
    receivedQuantity: sumBy(order.lines, line => line.receivedQuantity),
    isPaid: isFullyPaid(order),
  };
}
