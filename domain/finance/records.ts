import type {Action} from '../access/permissions';
import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, PendingStep, RecordDefinitions} from '../core/records';
import type {DocumentLink} from '../registry/records';

export const MONEY_DOC_PREFIXES = {payable: 'PAY', receivable: 'REC'} as const;

export type MoneyDocKind = keyof typeof MONEY_DOC_PREFIXES;

export const MONEY_DOC_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
  'reversed',
] as const;

/** The action that decides each kind of document. */
export const MONEY_DOC_ACTIONS: Record<MoneyDocKind, Action> = {
  payable: 'makePayments',
  receivable: 'confirmPayments',
};

export const FINANCE_ACTIONS = Object.values(MONEY_DOC_ACTIONS);

/** Purposes whose amounts reveal purchase prices. */
const SUPPLIER_PURPOSES = [
  'purchase',
  'purchaseDeposit',
  'purchaseBalance',
  'supplierRefund',
] as const;

/** `excessCollection` is money collected beyond what a cancelled or short-closed order shipped. */
export type MoneyDocPurpose =
  (typeof SUPPLIER_PURPOSES)[number] | 'refund' | 'priceDifference' | 'excessCollection';

export function isSupplierPurpose(purpose: MoneyDocPurpose): boolean {
  return SUPPLIER_PURPOSES.some(supplierPurpose => supplierPurpose === purpose);
}

/** Money to pay or receive outside a collection plan. Replies carry it as a MoneyDocRow. */
export interface MoneyDoc extends OwnedRecord {
  number: string;
  kind: MoneyDocKind;
  purpose: MoneyDocPurpose;
  status: (typeof MONEY_DOC_STATUSES)[number];
  date: CalendarDate;
  source: DocumentLink;
  orderId: string | null;
  customerId: string | null;
  supplierId: string | null;
  /** The customer or supplier. */
  partyName: string;
  currency: Currency;
  exchangeRate: Decimal;
  /** Always positive; `kind` gives the direction. */
  amount: Decimal;
  /** Null unless `status` is 'approved'. */
  approvedDate: CalendarDate | null;
  /** Why finance rejected or reversed the document. */
  reason: string;
}

/** True for a document that is settled or may still be. */
export function isMoneyDocActive({status}: Pick<MoneyDoc, 'status'>): boolean {
  return status !== 'withdrawn' && status !== 'reversed';
}

/** True for a payable that is paid or may still be. */
export function isActivePayable({kind, status}: Pick<MoneyDoc, 'kind' | 'status'>): boolean {
  return kind === 'payable' && isMoneyDocActive({status});
}

/** Other rejected documents are corrected on their purchase order or after-sales case. */
export function isRejectedOrderRefund({
  status,
  purpose,
}: Pick<MoneyDoc, 'status' | 'purpose'>): boolean {
  return status === 'rejected' && purpose === 'excessCollection';
}

function getPendingSteps({status, kind, purpose, ownerId}: MoneyDoc): PendingStep[] {
  if (status === 'pending') {
    const type = kind === 'payable' ? 'finance.pay' : 'finance.receive';
    return [{type, assignee: MONEY_DOC_ACTIONS[kind]}];
  }
  if (isRejectedOrderRefund({status, purpose}) && ownerId) {
    return [{type: 'finance.resubmit', assignee: ownerId}];
  }
  return [];
}

export interface FinanceRecords {
  moneyDocs: MoneyDoc;
}

export const financeRecords: RecordDefinitions<FinanceRecords> = {
  moneyDocs: {
    modules: ['collections', 'purchasing', 'afterSales'],
    isScoped: true,
    inheritsOrderAudience: true,
    numberPrefixes: Object.values(MONEY_DOC_PREFIXES),
    steps: {
      'finance.pay': {approveOperation: 'finance.approve', rejectOperation: 'finance.reject'},
      'finance.receive': {approveOperation: 'finance.approve', rejectOperation: 'finance.reject'},
      'finance.resubmit': {},
    },
    getPendingSteps,
    unindexedFields: ['reason'],
  },
};
