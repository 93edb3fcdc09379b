import type {Decimal} from '../core/decimal';
import type {StoredRecord} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {Stock} from './records';
import {valueAtUnitCost} from './valuation';

export function buildEmptyStock(
  product: ProductSnapshot,
  unitCost: Decimal | null,
): Omit<Stock, keyof StoredRecord> {
  return {
    onHand: 0,
    locked: 0,
    incoming: 0,
    levels: [],
    isAwaitingValuation: false,
    lots: [],
    lotPageCount: 0,
    movementCount: 0,
    ...product,
    ...valueAtUnitCost(0, unitCost),
  };
}
