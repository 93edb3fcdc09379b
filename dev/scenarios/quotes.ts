import {addDays} from '../../domain/core/dates';
import {DEFAULT_VALIDITY_DAYS} from '../../domain/quotes/lifecycle';
import type {SaveQuoteInput} from '../../domain/quotes/operations';
import {toLineInput} from '../../domain/quotes/lineInputs';
import {mergeQuoteLines} from '../../domain/quotes/quoteLines';
import type {Quote} from '../../domain/quotes/records';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';
import {buildSalesInput, type SalesOptions} from './orders';

export type QuoteOptions = SalesOptions &
  Partial<Pick<Quote, 'isFast' | 'validUntil' | 'notOfferedLines'>>;

export async function buildQuoteInput(
  company: SimulatedCompany,
  {
    isFast = false,
    validUntil = addDays(company.getToday(), DEFAULT_VALIDITY_DAYS),
    notOfferedLines = [],
    ...options
  }: QuoteOptions,
): Promise<SaveQuoteInput> {
  const input = await buildSalesInput(company, options);
  const lines = mergeQuoteLines({lines: input.lines, notOfferedLines}).map(toLineInput);
  return {...input, isFast, validUntil, lines};
}

/** Returns the id of the new draft quote. */
export async function createQuote(
  company: SimulatedCompany,
  options: QuoteOptions,
): Promise<string> {
  const input = await buildQuoteInput(company, options);
  return (await company.call(options.owner ?? 'salesperson', 'quotes.save', input)).id;
}

export async function sendQuote(
  company: SimulatedCompany,
  quoteId: string,
  owner: StaffKey = 'salesperson',
): Promise<void> {
  await company.call(owner, 'quotes.markSent', await company.readVersion('quotes', quoteId));
}

/** Returns the id of the new draft order. */
export async function convertQuote(
  company: SimulatedCompany,
  quoteId: string,
  owner: StaffKey = 'salesperson',
): Promise<string> {
  const input = await company.readVersion('quotes', quoteId);
  return (await company.call(owner, 'quotes.convertToOrder', input)).id;
}
