import {pick, sumBy} from 'es-toolkit';
import {summarizeLines, type LineSummary} from '../core/lineSummary';
import type {ShippingPlan} from './records';
import {getShortfalls} from './shortfalls';

const ROW_FIELDS = [
  'id',
  'number',
  'status',
  'orderId',
  'orderNumber',
  'customerName',
  'warehouseId',
  'shipDate',
  'shippedDate',
  'backorderOf',
  'outbound',
  'hasArrivals',
] as const;

export interface ShippingPlanRow
  extends Pick<ShippingPlan, (typeof ROW_FIELDS)[number]>, LineSummary {
  lockedQuantity: number;
  hasShortfall: boolean;
}

export function toShippingPlanRow(plan: ShippingPlan): ShippingPlanRow {
  return {
    ...pick(plan, ROW_FIELDS),
    ...summarizeLines(plan.lines),
    lockedQuantity: sumBy(plan.lines, line => line.lockedQuantity),
    hasShortfall: getShortfalls(plan, plan.supplies).length > 0,
  };
}
