import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {ProductLine} from '../core/productLines';
import type {OwnedRecord, PendingStep, RecordDefinitions} from '../core/records';
import type {MoneyDocKind} from '../finance/records';
import type {OrderChildFields} from '../orders/orderChild';
import type {StockDocKind, StockDocStatus} from '../stockDocs/records';

export const AFTER_SALE_TYPES = ['return', 'exchange', 'refund', 'difference'] as const;

export type AfterSaleType = (typeof AFTER_SALE_TYPES)[number];

export const AFTER_SALE_STATUSES = ['open', 'processing', 'closed'] as const;

export type AfterSaleStatus = (typeof AFTER_SALE_STATUSES)[number];

export interface CaseDocument {
  collection: 'stockDocs' | 'moneyDocs';
  id: string;
  number: string;
  kind: StockDocKind | MoneyDocKind;
  status: StockDocStatus;
}

export interface AfterSale extends OwnedRecord, OrderChildFields {
  number: string;
  type: AfterSaleType;
  status: AfterSaleStatus;
  date: CalendarDate;
  reason: string;
  /** One line per product. Empty for a refund and a price difference. */
  lines: ProductLine[];
  currency: Currency;
  /** Positive when the customer pays and negative when the company does. Null for a return and an exchange. */
  amount: Decimal | null;
  /** The return whose goods this refund pays back. Null for any other case. */
  returnId: string | null;
  /** Mirrors the case's notes and money documents, except the reversed ones. */
  documents: CaseDocument[];
}

function getPendingSteps({documents, ownerId}: AfterSale): PendingStep[] {
  const hasRejectedPayment = documents.some(
    ({collection, status}) => collection === 'moneyDocs' && status === 'rejected',
  );
  return hasRejectedPayment && ownerId
    ? [{type: 'afterSales.correctPayment', assignee: ownerId}]
    : [];
}

export interface AfterSalesRecords {
  afterSales: AfterSale;
}

export const afterSalesRecords: RecordDefinitions<AfterSalesRecords> = {
  afterSales: {
    modules: ['afterSales'],
    isScoped: true,
    inheritsOrderAudience: true,
    numberPrefixes: ['AS'],
    steps: {'afterSales.correctPayment': {}},
    getPendingSteps,
    unindexedFields: ['lines', 'reason', 'documents'],
  },
};
