import type {Decimal} from '../core/decimal';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {ProductSnapshot} from '../products/records';

export interface StockLevel {
  warehouseId: string;
  onHand: number;
  locked: number;
}

/** Created with its product, whose id it shares. */
export interface Stock extends StoredRecord, ProductSnapshot {
  onHand: number;
  locked: number;
  /** Still to arrive from open purchase plans, purchase orders and production plans. */
  incoming: number;
  levels: StockLevel[];
  /** The company-wide moving average. Null while no cost has been given. */
  unitCost: Decimal | null;
  /** The value of what is on hand. Null while `unitCost` is. */
  stockCost: Decimal | null;
  /** True while a closed order's margin waits for this product's first cost. */
  isAwaitingValuation: boolean;
}

/** A lot is identified by its product and the stock document that received it. */
export interface LotQuantity {
  /** The id of the receiving stock document. */
  lotId: string;
  /** The number of the receiving stock document, such as "IN-0051". */
  lotNumber: string;
  quantity: number;
}

export interface StockRecords {
  stock: Stock;
}

export const stockRecords: RecordDefinitions<StockRecords> = {
  stock: {modules: ['stock', 'products'], isScoped: false},
};
