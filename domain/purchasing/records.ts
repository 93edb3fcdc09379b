import type {CalendarDate} from '../core/dates';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {Demand} from '../stock/supplies';

export interface PurchasePlanLine extends ProductSnapshot {
  quantity: number;
  orderedQuantity: number;
  receivedQuantity: number;
  /** What is still expected, whether or not it has been ordered yet. */
  incomingQuantity: number;
}

export interface PurchasePlan extends OwnedRecord {
  number: string;
  status: 'open' | 'ordered' | 'cancelled';
  demand: Demand | null;
  warehouseId: string;
  dueDate: CalendarDate | null;
  note: string;
  lines: PurchasePlanLine[];
}

export interface PurchasingRecords {
  purchasePlans: PurchasePlan;
}

export const purchasingRecords: RecordDefinitions<PurchasingRecords> = {
  purchasePlans: {
    modules: ['purchasing', 'stock'],
    isScoped: true,
    numberPrefixes: ['PP'],
    unindexedFields: ['lines'],
  },
};
