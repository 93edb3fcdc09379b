import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {DocumentLink} from '../registry/records';
import type {LotQuantity} from '../stock/records';

export const STOCK_DOC_PREFIXES = {
  outbound: 'OUT',
  exchangeOut: 'OUT',
  inbound: 'IN',
  returnIn: 'IN',
  productionIn: 'IN',
  opening: 'IN',
  count: 'ADJ',
  adjustment: 'ADJ',
  revaluation: 'ADJ',
  transfer: 'TR',
  reversal: 'REV',
} as const;

export type StockDocKind = keyof typeof STOCK_DOC_PREFIXES;

export interface StockDocLine extends ProductSnapshot {
  quantity: number;
  /** The value moved. Null until approval, and while the cost is unknown. */
  totalCost: Decimal | null;
  /** The lots moved. Empty until approval. */
  lots: LotQuantity[];
}

/** A note that moves stock once it is approved. */
export interface StockDoc extends OwnedRecord {
  number: string;
  kind: StockDocKind;
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
  date: CalendarDate;
  warehouseId: string;
  source: DocumentLink | null;
  orderId: string | null;
  /** The customer or supplier. Empty for internal notes. */
  partyName: string;
  reason: string;
  lines: StockDocLine[];
}

export interface StockDocsRecords {
  stockDocs: StockDoc;
}

export const stockDocsRecords: RecordDefinitions<StockDocsRecords> = {
  stockDocs: {
    modules: ['stock', 'shipping', 'purchasing', 'afterSales', 'orders'],
    isScoped: true,
    inheritsOrderAudience: true,
    numberPrefixes: ['OUT', 'IN', 'ADJ', 'TR', 'REV'],
    unindexedFields: ['lines'],
  },
};
