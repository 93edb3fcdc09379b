import {pageKeys, type ListTotals, type Page, type PageInput} from '../core/inputs';
import type {Period} from '../core/dates';
import {idSchema, periodSchema, type SchemaKeys} from '../core/schemas';

/** The filters that the quote list and the order list share. */
export interface SalesListInput extends PageInput {
  ownerId?: string;
  customerId?: string;
  /** Bounds the document's date, which for a booked order is its closing date. */
  period?: Period;
}

export const salesListKeys: SchemaKeys<SalesListInput> = {
  ...pageKeys,
  ownerId: idSchema.optional(),
  customerId: idSchema.optional(),
  period: periodSchema.optional(),
};

export interface SalesPage<Row> extends Page<Row> {
  /** In the base currency. Only the first page has them. */
  totals: ListTotals | null;
}

export const SALES_ROW_FIELDS = [
  'id',
  'number',
  'date',
  'status',
  'customerId',
  'customerName',
  'ownerId',
  'buyerReference',
  'currency',
  'exchangeRate',
  'total',
] as const;
