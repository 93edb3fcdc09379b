import Joi from 'joi';
import type {CustomerBalance} from '../collections/aging';
import {
  idInputSchema,
  idKeys,
  reasonInputSchema,
  versionedInputSchema,
  type IdInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  nameSchema,
  quantitySchema,
} from '../core/schemas';
import type {CurrentStock} from '../orders/currentStock';
import {
  createLinesSchema,
  salesHeaderKeys,
  salesLineKeys,
  type SalesDocumentInput,
  type SalesLineInput,
} from '../orders/salesInput';
import {
  SALES_ROW_FIELDS,
  salesListKeys,
  type SalesListInput,
  type SalesPage,
} from '../orders/salesList';
import {QUOTE_STATUSES, type Quote, type QuoteRevision, type QuoteStatus} from './records';

/** A line without a product is printed as not offered, and needs no quantity. */
export interface QuoteLineInput extends Omit<SalesLineInput, 'productId' | 'quantity'> {
  productId: string | null;
  quantity: number | null;
}

export const quoteLineSchema = createObjectSchema<QuoteLineInput>({
  ...salesLineKeys,
  productId: idSchema.allow(null),
  quantity: quantitySchema.when('productId', {is: null, then: Joi.allow(null)}),
  buyerPartNumber: nameSchema.when('productId', {is: null, otherwise: Joi.allow('')}),
});

export interface SaveQuoteInput
  extends Omit<SalesDocumentInput, 'lines'>, Pick<Quote, 'isFast' | 'validUntil'> {
  lines: QuoteLineInput[];
}

export interface ListQuotesInput extends SalesListInput {
  status?: QuoteStatus;
  opportunityId?: string;
}

export const QUOTE_ROW_FIELDS = [
  ...SALES_ROW_FIELDS,
  'validUntil',
  'revision',
  'orderNumber',
] as const;

export type QuoteListRow = Pick<Quote, (typeof QUOTE_ROW_FIELDS)[number]>;

export interface QuoteDetail {
  quote: Quote;
  currentStock: CurrentStock[];
  /** Null when the caller may not open the customer. */
  balance: CustomerBalance | null;
}

const VIEWER_ACCESS: AccessRule = {target: {collection: 'quotes', relation: 'viewer'}};

const OWNER_ACCESS: AccessRule = {
  modules: ['quotes'],
  actions: ['sell'],
  target: {collection: 'quotes', relation: 'owner'},
};

export const quotesOperations = {
  'quotes.list': defineQuery<ListQuotesInput, SalesPage<QuoteListRow>>({
    input: createObjectSchema<ListQuotesInput>({
      ...salesListKeys,
      status: createEnumSchema(QUOTE_STATUSES).optional(),
      opportunityId: idSchema.optional(),
    }).oxor('ownerId', 'customerId', 'opportunityId'),
    access: {modules: ['quotes']},
  }),
  'quotes.get': defineQuery<IdInput, QuoteDetail>({input: idInputSchema, access: VIEWER_ACCESS}),
  'quotes.getRevision': defineQuery<IdInput & {revision: number}, QuoteRevision>({
    input: createObjectSchema({...idKeys, revision: quantitySchema}),
    access: VIEWER_ACCESS,
  }),
  /** Saving a quote that is no longer a draft starts its next revision. */
  'quotes.save': defineCommand<SaveQuoteInput, SavedRecord>({
    input: createObjectSchema({
      ...salesHeaderKeys,
      isFast: Joi.boolean(),
      validUntil: dateSchema,
      lines: createLinesSchema(quoteLineSchema),
    }),
    access: {
      ...OWNER_ACCESS,
      target: {collection: 'quotes', relation: 'owner', allowsCreate: true},
    },
    isQueueable: true,
  }),
  'quotes.markSent': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: OWNER_ACCESS,
  }),
  'quotes.markAccepted': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: OWNER_ACCESS,
  }),
  'quotes.markRejected': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: OWNER_ACCESS,
  }),
  /** Returns the new draft order. */
  'quotes.convertToOrder': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: {...OWNER_ACCESS, modules: ['orders']},
  }),
};
