import type {CalendarDate, Timestamp} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {DocumentLink} from '../registry/records';
import type {StockDocKind} from '../stockDocs/records';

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
  /** True while a closed order or a production plan waits for this product's first cost. */
  isAwaitingValuation: boolean;
  /** The oldest LOTS_PER_PAGE lots on hand, oldest first. */
  lots: StockLot[];
  /** The number of LotPage records that hold the newer lots. */
  lotPageCount: number;
  movementCount: number;
}

/** A lot is identified by its product and the stock document that received it. */
export interface LotQuantity {
  /** The id of the receiving stock document. */
  lotId: string;
  /** The number of the receiving stock document, such as "IN-0051". */
  lotNumber: string;
  quantity: number;
  /** Set by the ledger. A lot that returns without it is treated as the oldest. */
  receivedAt?: Timestamp;
}

export interface StockLot extends LotQuantity {
  warehouseId: string;
}

export const LOTS_PER_PAGE = 200;

/** Holds the lots that overflow `Stock.lots`, which keeps that array bounded. */
export interface LotPage extends StoredRecord {
  lots: StockLot[];
}

export type MovementKind = StockDocKind | 'draw' | 'drawReturn';

export interface MovementSource extends DocumentLink {
  kind: MovementKind;
}

/** One entry of the append-only ledger. `quantity` and `totalCost` are signed; lot quantities are positive. */
export interface Movement extends StoredRecord {
  productId: string;
  /** The position in the product's ledger, from 1. */
  sequence: number;
  date: CalendarDate;
  warehouseId: string;
  /** Zero for a change of value alone. */
  quantity: number;
  /** The change in stock value. Null while the cost is unknown. */
  totalCost: Decimal | null;
  /** Over all warehouses. */
  onHandAfter: number;
  lots: LotQuantity[];
  lotIds: string[];
  source: MovementSource;
}

export interface StockRecords {
  stock: Stock;
  lotPages: LotPage;
  movements: Movement;
}

export const stockRecords: RecordDefinitions<StockRecords> = {
  stock: {
    modules: ['stock', 'products'],
    isScoped: false,
    jsonFields: [
      'productId',
      'name',
      'unit',
      'locked',
      'incoming',
      'levels',
      'unitCost',
      'stockCost',
      'isAwaitingValuation',
      'lots',
      'lotPageCount',
      'movementCount',
    ],
  },
  lotPages: {modules: [], isScoped: false, jsonFields: ['lots']},
  movements: {modules: ['stock', 'products'], isScoped: false, jsonFields: ['lots']},
};
