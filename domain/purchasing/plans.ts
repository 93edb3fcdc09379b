import {mergeProductLines, type ProductLine} from '../core/productLines';
import type {PurchasePlanLine} from './records';

export function createPlanLines(lines: readonly ProductLine[]): PurchasePlanLine[] {
  return mergeProductLines(lines).map(line => ({
    ...line,
    orderedQuantity: 0,
    receivedQuantity: 0,
    incomingQuantity: line.quantity,
  }));
}
