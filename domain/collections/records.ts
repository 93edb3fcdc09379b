import type {Currency} from '../core/currencies';
import type {CalendarDate} from '../core/dates';
import {isPositive, subtractAmounts, sumAmounts, type Decimal} from '../core/decimal';
import type {OwnedRecord, PendingStep, Photo, RecordDefinitions} from '../core/records';
import type {OrderChildFields} from '../orders/orderChild';
import type {Message} from '../tasks/summary';

export type CollectionStatus =
  'pending' | 'submitted' | 'rejected' | 'confirmed' | 'writtenOff' | 'reversed' | 'cancelled';

/** The statuses in which an item waits for sales to submit a payment. */
export const UNPAID_STATUSES: readonly CollectionStatus[] = ['pending', 'rejected'];

export const MAX_PROOF_PHOTOS = 6;

/** One item of an order's collection plan, together with its payment. Amounts are in `currency`. */
export interface CollectionItem extends OwnedRecord, OrderChildFields {
  /** The order's number and `sequence`, such as "SO-0140/2". */
  number: string;
  sequence: number;
  kind: 'deposit' | 'installment' | 'balance' | 'full' | 'remainder' | 'unplanned' | 'writeOff';
  status: CollectionStatus;
  currency: Currency;
  exchangeRate: Decimal;
  dueDate: CalendarDate;
  /** Once the item is confirmed or written off, the amount that it settled. */
  plannedAmount: Decimal;
  /** `plannedAmount` in the base currency. */
  plannedBaseCents: number;
  /** `plannedAmount` as a percentage of the order's total when it was set. */
  plannedPercent: Decimal | null;
  /** Null until a payment is submitted. */
  paidAmount: Decimal | null;
  /** `paidAmount` in the base currency. */
  paidBaseCents: number;
  bankFee: Decimal;
  /** The date on which the money arrived or the balance was written off. */
  paidDate: CalendarDate | null;
  /** The submitter's note, such as the bank's reference. */
  note: string;
  /** Why the item was rejected, written off or reversed. */
  reason: string;
  submittedById: string | null;
  /** The part-paid or reversed item whose amount this one takes over. */
  previousItemId: string | null;
  photos: Photo[];
}

export function isUnpaid({status}: Pick<CollectionItem, 'status'>): boolean {
  return UNPAID_STATUSES.includes(status);
}

/** True while the item still expects money. */
export function isItemOpen(item: Pick<CollectionItem, 'status'>): boolean {
  return isUnpaid(item) || item.status === 'submitted';
}

/** True while the item holds a payment that finance has not confirmed. */
export function isWithdrawable({status}: Pick<CollectionItem, 'status'>): boolean {
  return status === 'submitted' || status === 'rejected';
}

export function isOverdue(
  item: Pick<CollectionItem, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return isUnpaid(item) && item.dueDate < today;
}

/** Returns how much of the order a payment settles: the amount received plus its bank fee. */
export function getSettledAmount(payment: {
  paidAmount: Decimal | null;
  bankFee: Decimal | null;
}): Decimal {
  return sumAmounts([payment.paidAmount ?? 0, payment.bankFee ?? 0]);
}

/** Returns how much of the order the payments that wait for finance would settle. */
export function getSubmittedAmount(items: readonly CollectionItem[]): Decimal {
  return sumAmounts(items.filter(item => item.status === 'submitted').map(getSettledAmount));
}

/** Negative when the payment exceeds its item. */
export function getShortAmount(
  item: Pick<CollectionItem, 'plannedAmount' | 'paidAmount' | 'bankFee'>,
): Decimal {
  return subtractAmounts(item.plannedAmount, getSettledAmount(item));
}

/** Returns the amount received while the payment stands or nothing was planned, and the planned amount otherwise. */
export function getListedAmount({
  status,
  paidAmount,
  plannedAmount,
}: Pick<CollectionItem, 'status' | 'paidAmount' | 'plannedAmount'>): Decimal {
  const isPaid = status === 'submitted' || status === 'confirmed';
  return paidAmount && (isPaid || !isPositive(plannedAmount)) ? paidAmount : plannedAmount;
}

/** Names an item, such as "Deposit 30%". */
export function getItemLabel({
  kind,
  plannedPercent,
}: Pick<CollectionItem, 'kind' | 'plannedPercent'>): Message {
  return {key: `collections.kinds.${kind}`, values: {percent: plannedPercent}};
}

function getPendingSteps({status, ownerId, dueDate}: CollectionItem): PendingStep[] {
  if (status === 'submitted') {
    return [{type: 'collections.confirm', assignee: 'confirmPayments'}];
  }
  if (status === 'pending' && ownerId) {
    return [{type: 'collections.collect', assignee: ownerId, dueDate, hasReminder: true}];
  }
  if (status === 'rejected' && ownerId) {
    return [{type: 'collections.resubmit', assignee: ownerId, dueDate}];
  }
  return [];
}

export interface CollectionsRecords {
  collectionItems: CollectionItem;
}

export const collectionsRecords: RecordDefinitions<CollectionsRecords> = {
  collectionItems: {
    modules: ['collections', 'orders'],
    isScoped: true,
    inheritsOrderAudience: true,
    photos: {maxCount: MAX_PROOF_PHOTOS, actions: ['submitPayments', 'confirmPayments']},
    canRemovePhotos: isUnpaid,
    steps: {
      'collections.collect': {},
      'collections.resubmit': {},
      'collections.confirm': {
        approveOperation: 'collections.confirmPayment',
        rejectOperation: 'collections.rejectPayment',
      },
    },
    getPendingSteps,
    unindexedFields: ['photos', 'note', 'reason'],
  },
};
