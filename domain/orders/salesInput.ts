import type Joi from 'joi';
import {versionedKeys, type VersionedInput} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {
  createArraySchema,
  createEnumSchema,
  currencySchema,
  exchangeRateSchema,
  idSchema,
  noteSchema,
  percentSchema,
  priceSchema,
  quantitySchema,
  shortTextSchema,
  type SchemaKeys,
} from '../core/schemas';
import type {SalesDocument, SalesLine} from './records';
import {INCOTERMS, PAYMENT_TERMS} from './terms';

/** The terms that change no amount. Buyers often send them after the deal is closed. */
export const SHIPPING_DETAIL_FIELDS = [
  'incotermPlace',
  'loadingPort',
  'dischargePort',
  'buyerReference',
  'shippingMarks',
  'note',
] as const;

export const SALES_TERMS_FIELDS = [
  'currency',
  'exchangeRate',
  'paymentTerms',
  'incoterm',
  ...SHIPPING_DETAIL_FIELDS,
] as const;

export type SalesTerms = Pick<SalesDocument, (typeof SALES_TERMS_FIELDS)[number]>;

export type ShippingDetails = Pick<SalesTerms, (typeof SHIPPING_DETAIL_FIELDS)[number]>;

export const salesTermsKeys: SchemaKeys<SalesTerms> = {
  currency: currencySchema,
  exchangeRate: exchangeRateSchema,
  paymentTerms: createEnumSchema(PAYMENT_TERMS),
  incoterm: createEnumSchema(INCOTERMS),
  incotermPlace: shortTextSchema,
  loadingPort: shortTextSchema,
  dischargePort: shortTextSchema,
  buyerReference: shortTextSchema,
  shippingMarks: noteSchema,
  note: noteSchema,
};

export type SalesLineInput = Pick<
  SalesLine,
  'id' | 'productId' | 'quantity' | 'unitPrice' | 'discountPercent' | 'buyerPartNumber'
>;

export const salesLineKeys: SchemaKeys<SalesLineInput> = {
  id: idSchema,
  productId: idSchema,
  quantity: quantitySchema,
  unitPrice: priceSchema,
  discountPercent: percentSchema,
  buyerPartNumber: shortTextSchema,
};

export function createLinesSchema(lineSchema: Joi.Schema): Joi.ArraySchema {
  return createArraySchema(lineSchema, LIMITS.documentLines).min(1).unique('id');
}

/** What the editor saves for both a quote and a draft order. */
export interface SalesDocumentInput extends VersionedInput, SalesTerms {
  customerId: string;
  opportunityId: string | null;
  lines: SalesLineInput[];
}

export const salesHeaderKeys: SchemaKeys<Omit<SalesDocumentInput, 'lines'>> = {
  ...versionedKeys,
  ...salesTermsKeys,
  customerId: idSchema,
  opportunityId: idSchema.allow(null),
};
