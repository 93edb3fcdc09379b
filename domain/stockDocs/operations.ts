import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
  pageKeys,
  reasonInputSchema,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import {createProductQuantitiesSchema, type ProductQuantity} from '../core/productLines';
import type {SavedRecord} from '../core/records';
import {countSchema, createEnumSchema, createObjectSchema} from '../core/schemas';
import {
  STOCK_DOC_KINDS,
  STOCK_DOC_STATUSES,
  type StockDoc,
  type StockDocKind,
  type StockDocStatus,
} from './records';
import type {StockDocRow} from './rows';

export interface ListStockDocsInput extends PageInput {
  kind?: StockDocKind;
  status?: StockDocStatus;
}

/** What the customer of an outbound note still owes. */
export interface CustomerDebt {
  /** In `orderCurrency`. */
  orderOutstanding: Decimal;
  orderCurrency: Currency;
  /** Over all of the customer's orders, in the base currency. */
  outstanding: Decimal;
  overdue: Decimal;
}

export interface StockDocDetail {
  note: StockDoc;
  /** Given only to an approver of a pending outbound note. */
  debt: CustomerDebt | null;
}

export interface ApproveStockDocInput extends VersionedInput {
  /** The returned units that do not enter stock. Only for a return. */
  scrappedLines?: ProductQuantity[];
}

export interface QuantitiesInput extends VersionedInput {
  lines: ProductQuantity[];
}

export const quantitiesInputSchema = createObjectSchema<QuantitiesInput>({
  ...versionedKeys,
  lines: createProductQuantitiesSchema(countSchema),
});

const NOTE_TARGET: Target = {collection: 'stockDocs', relation: 'viewer'};
const APPROVER_ACCESS: AccessRule = {actions: ['approveStock'], target: NOTE_TARGET};

export const stockDocsOperations = {
  'stockDocs.list': defineQuery<ListStockDocsInput, Page<StockDocRow>>({
    input: createObjectSchema({
      ...pageKeys,
      kind: createEnumSchema(STOCK_DOC_KINDS).optional(),
      status: createEnumSchema(STOCK_DOC_STATUSES).optional(),
    }),
    access: {modules: ['stock', 'shipping']},
  }),
  'stockDocs.get': defineQuery<IdInput, StockDocDetail>({
    input: idInputSchema,
    access: {target: NOTE_TARGET},
  }),
  'stockDocs.approve': defineCommand<ApproveStockDocInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      scrappedLines: createProductQuantitiesSchema(countSchema).optional(),
    }),
    access: APPROVER_ACCESS,
  }),
  'stockDocs.reject': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: APPROVER_ACCESS,
  }),
  /** Returns the reversal note. */
  'stockDocs.reverse': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: APPROVER_ACCESS,
  }),
  /** Sends a rejected note again with corrected quantities. An outbound note is sent again from its plan. */
  'stockDocs.resend': defineCommand<QuantitiesInput, SavedRecord>({
    input: quantitiesInputSchema,
    access: {actions: ['receiveGoods', 'sell'], target: NOTE_TARGET},
  }),
  'stockDocs.withdraw': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: {actions: ['stockOrders', 'receiveGoods', 'sell'], target: NOTE_TARGET},
  }),
};
