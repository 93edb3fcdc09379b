import type {CalendarDate, Period} from '../core/dates';
import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
  idKeys,
  emptyInputSchema,
  pageKeys,
  reasonInputSchema,
  versionedInputSchema,
  versionedKeys,
  type EmptyInput,
  type IdInput,
  type ListTotals,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  amountSchema,
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  noteSchema,
  periodSchema,
  positiveAmountSchema,
  reasonSchema,
  versionSchema,
} from '../core/schemas';
import type {AgedReceivables, CustomerBalance} from './aging';
import {installmentsSchema, type Installment} from './installments';
import type {OrderBalance} from './orderBalance';
import type {CollectionItem} from './records';
import type {StatementAccount} from './statement';

/** 'unpaid' covers pending and rejected items, and 'overdue' those of them past their due date. */
export const COLLECTION_FILTERS = [
  'unpaid',
  'overdue',
  'submitted',
  'rejected',
  'confirmed',
  'writtenOff',
  'reversed',
  'cancelled',
] as const;

export type CollectionFilter = (typeof COLLECTION_FILTERS)[number];

export interface ListCollectionsInput extends PageInput {
  status?: CollectionFilter;
  /** Bounds the payment date. Applies only with the status 'confirmed'. */
  period?: Period;
}

export interface CollectionPlan {
  order: OrderBalance;
  items: CollectionItem[];
}

export interface CollectionItemDetail extends CollectionPlan {
  item: CollectionItem;
}

/** `id` is the order's. `planVersion` is `getPlanVersion` of the items that the user saw. */
interface PlanInput extends IdInput {
  planVersion: number;
}

export interface SavePlanInput extends PlanInput {
  installments: Installment[];
}

export interface WriteOffInput extends PlanInput {
  /** The unpaid item to lower first. */
  itemId: string | null;
  amount: Decimal;
  reason: string;
}

export interface Payment {
  paidAmount: Decimal;
  bankFee: Decimal | null;
  paidDate: CalendarDate;
  note: string;
}

export type PaymentInput = VersionedInput & Payment;

/** `id` is the customer's. */
export interface StatementInput extends IdInput {
  period?: Period;
}

export interface Statement {
  customerName: string;
  accounts: StatementAccount[];
}

const ITEM_TARGET: Target = {collection: 'collectionItems', relation: 'viewer'};
const ORDER_TARGET: Target = {collection: 'orders', relation: 'viewer'};
const planKeys = {...idKeys, planVersion: versionSchema};

export const STATEMENT_ACCESS: AccessRule = {
  modules: ['collections'],
  target: {collection: 'customers', relation: 'viewer'},
};
export const statementKeys = {...idKeys, period: periodSchema.optional()};

const paymentInputSchema = createObjectSchema<PaymentInput>({
  ...versionedKeys,
  paidAmount: positiveAmountSchema,
  bankFee: amountSchema.allow(null),
  paidDate: dateSchema,
  note: noteSchema,
});

export const collectionsOperations = {
  /** `totals` come with the first page of one `status`, in the base currency. */
  'collections.list': defineQuery<
    ListCollectionsInput,
    Page<CollectionItem> & {totals: ListTotals | null}
  >({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(COLLECTION_FILTERS).optional(),
      period: periodSchema.optional(),
    }),
    access: {modules: ['collections']},
  }),
  'collections.get': defineQuery<IdInput, CollectionItemDetail>({
    input: idInputSchema,
    access: {target: ITEM_TARGET},
  }),
  'collections.getPlan': defineQuery<IdInput, CollectionPlan & {shipDate: CalendarDate | null}>({
    input: idInputSchema,
    access: {target: ORDER_TARGET},
  }),
  /** Replaces the order's pending items with `installments`. */
  'collections.savePlan': defineCommand<SavePlanInput, SavedRecord>({
    input: createObjectSchema({...planKeys, installments: installmentsSchema}),
    access: {actions: ['sell'], target: {collection: 'orders', relation: 'team'}},
  }),
  'collections.submitPayment': defineCommand<PaymentInput, SavedRecord>({
    input: paymentInputSchema,
    access: {actions: ['submitPayments'], target: ITEM_TARGET},
  }),
  /** Submits a payment on an order as a new item, which it returns. */
  'collections.submitUnplannedPayment': defineCommand<PaymentInput, SavedRecord>({
    input: paymentInputSchema,
    access: {actions: ['submitPayments'], target: ORDER_TARGET},
  }),
  /** Takes back a submitted or rejected payment. A planned item is pending again. */
  'collections.withdrawPayment': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: {actions: ['submitPayments'], target: ITEM_TARGET},
  }),
  'collections.confirmPayment': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: {actions: ['confirmPayments'], target: ITEM_TARGET},
  }),
  'collections.rejectPayment': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: {actions: ['confirmPayments'], target: ITEM_TARGET},
  }),
  'collections.reversePayment': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: {actions: ['confirmPayments'], target: ITEM_TARGET},
  }),
  /** Returns the item that records the write-off. */
  'collections.writeOff': defineCommand<WriteOffInput, SavedRecord>({
    input: createObjectSchema({
      ...planKeys,
      itemId: idSchema.allow(null),
      amount: positiveAmountSchema,
      reason: reasonSchema,
    }),
    access: {actions: ['writeOffBalances'], target: ORDER_TARGET},
  }),
  'collections.reverseWriteOff': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: {actions: ['writeOffBalances'], target: ITEM_TARGET},
  }),
  'collections.getCustomerBalance': defineQuery<IdInput, CustomerBalance>({
    input: idInputSchema,
    access: {
      modules: ['collections', 'orders', 'quotes'],
      target: {collection: 'customers', relation: 'viewer'},
    },
  }),
  /** `isCapped` is true when only the LIMITS.totalledRows largest balances are included. */
  'collections.getAgedReceivables': defineQuery<EmptyInput, AgedReceivables & {isCapped: boolean}>({
    input: emptyInputSchema,
    access: {modules: ['collections']},
  }),
  /** Covers the customer's orders that are in the caller's scope. */
  'collections.getStatement': defineQuery<StatementInput, Statement>({
    input: createObjectSchema(statementKeys),
    access: STATEMENT_ACCESS,
  }),
};
