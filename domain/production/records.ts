import type {CalendarDate} from '../core/dates';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {Demand} from '../stock/supplies';

export interface ProductionPlan extends OwnedRecord, ProductSnapshot {
  number: string;
  status: 'draft' | 'released' | 'done' | 'cancelled';
  demand: Demand | null;
  /** The sales order that the plan is made for. */
  orderId: string | null;
  warehouseId: string;
  dueDate: CalendarDate;
  quantity: number;
  receivedQuantity: number;
  scrappedQuantity: number;
  /** Units neither received nor scrapped. Zero once the plan has ended. */
  incomingQuantity: number;
}

export interface ProductionRecords {
  productionPlans: ProductionPlan;
}

export const productionRecords: RecordDefinitions<ProductionRecords> = {
  productionPlans: {modules: ['production'], isScoped: true, numberPrefixes: ['MP']},
};
