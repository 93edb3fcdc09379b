import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, RecordDefinitions, StepDefinition} from '../core/records';
import type {ProductSnapshot} from '../products/records';
import type {DocumentLink} from '../registry/records';
import type {LotQuantity} from '../stock/records';
import {getStockDocSteps} from './steps';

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

export const STOCK_DOC_KINDS = Object.keys(STOCK_DOC_PREFIXES) as StockDocKind[];

export const STOCK_DOC_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;

export type StockDocStatus = (typeof STOCK_DOC_STATUSES)[number];

export interface StockDocLine extends ProductSnapshot {
  /** Signed in a count, an adjustment and a reversal. */
  quantity: number;
  /** The value moved. Null until approval, and while the cost is unknown. */
  totalCost: Decimal | null;
  /** The first of the lots moved, up to this line's share of MAX_LOTS_PER_NOTE. Empty until approval. */
  lots: LotQuantity[];
  lotCount: number;
  /** Only on a count, whose `quantity` is the difference. */
  countedQuantity?: number;
  /** Only on a revaluation. `from` is null when the product had no cost. */
  unitCostChange?: {from: Decimal | null; to: Decimal};
  /** Only on an approved return: the part of `quantity` that did not enter stock. */
  scrappedQuantity?: number;
}

/** A note that moves stock once it is approved. */
export interface StockDoc extends OwnedRecord {
  number: string;
  kind: StockDocKind;
  status: StockDocStatus;
  date: CalendarDate;
  warehouseId: string;
  /** The destination of a transfer. */
  toWarehouseId: string | null;
  source: DocumentLink | null;
  orderId: string | null;
  /** The customer or supplier. Empty for internal notes. */
  partyName: string;
  reason: string;
  /** Empty unless `status` is 'rejected'. */
  rejectionReason: string;
  approvedById: string | null;
  /** The reversal note that undid this one. */
  reversal: DocumentLink | null;
  lines: StockDocLine[];
}

export interface StockDocsRecords {
  stockDocs: StockDoc;
}

const APPROVAL_STEP: StepDefinition = {
  approveOperation: 'stockDocs.approve',
  rejectOperation: 'stockDocs.reject',
};

export const stockDocsRecords: RecordDefinitions<StockDocsRecords> = {
  stockDocs: {
    modules: ['stock', 'shipping', 'purchasing', 'afterSales', 'orders'],
    isScoped: true,
    inheritsOrderAudience: true,
    numberPrefixes: ['OUT', 'IN', 'ADJ', 'TR', 'REV'],
    steps: {
      'stockDocs.approveOutbound': APPROVAL_STEP,
      'stockDocs.approveInbound': APPROVAL_STEP,
      'stockDocs.approveReturn': APPROVAL_STEP,
      'stockDocs.correct': {},
    },
    getPendingSteps: getStockDocSteps,
    jsonFields: ['lines'],
  },
};
