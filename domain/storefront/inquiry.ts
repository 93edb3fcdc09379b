import {compact} from 'es-toolkit';
import Joi from 'joi';
import type {CountryCode} from '../core/countries';
import type {Timestamp} from '../core/dates';
import {LIMITS} from '../core/limits';
import {
  countrySchema,
  createArraySchema,
  createObjectSchema,
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  shortTextSchema,
} from '../core/schemas';
import type {RequestedPart} from '../leads/records';
import {isModelYear} from '../quotes/inquiry/quantities';
import {MAX_BASKET_LINES} from './basket';
import type {LoggedInquiry} from './records';

export const INQUIRY_LIMITS = {
  // With a full basket, the inquiry still fits in one quote.
  pastedLines: LIMITS.documentLines - MAX_BASKET_LINES,
  pastedLineLength: 500,
  pastedLength: 20_000,
  perSenderPerHour: 5,
  perStorefrontPerHour: 60,
} as const;

const RATE_WINDOW_MS = 60 * 60 * 1000;

// A longer number after a separator is more likely a second part number than a quantity.
const PART_AND_QUANTITY_PATTERN = /^([^\t,;，；]+)[\t,;，；] *([1-9]\d{0,4})$/;

export interface Inquiry {
  lines: {productId: string; quantity: number}[];
  pastedList: string;
  companyName: string;
  contactName: string;
  email: string;
  phone: string;
  country: CountryCode;
  message: string;
}

function splitIntoRows(text: string): string[] {
  return compact(text.split(/[\r\n]+/).map(row => row.trim()));
}

function readPastedRow(row: string): RequestedPart {
  const [, text, quantityText] = PART_AND_QUANTITY_PATTERN.exec(row) ?? [];
  const quantity = Number(quantityText);
  const mayBeGroupedNumber = /(?:^|[^\d-])\d{1,3},\d{3}$/.test(row);
  const mayStartWithQuantity = /^\d{1,5} *$/.test(text ?? '');
  return text && !isModelYear(quantity) && !mayBeGroupedNumber && !mayStartWithQuantity
    ? {text: text.trim(), quantity}
    : {text: row, quantity: null};
}

/** Splits off a quantity only where it is unambiguous. Fast quote reads the other rows against the catalogue. */
export function readPastedList(text: string): RequestedPart[] {
  return splitIntoRows(text).map(readPastedRow);
}

const pastedListSchema = Joi.string()
  .trim()
  .max(INQUIRY_LIMITS.pastedLength)
  .custom((text: string, helpers) => {
    const rows = splitIntoRows(text);
    if (rows.length > INQUIRY_LIMITS.pastedLines) {
      return helpers.error('list.maxLines', {limit: INQUIRY_LIMITS.pastedLines});
    }
    return rows.some(row => row.length > INQUIRY_LIMITS.pastedLineLength)
      ? helpers.error('list.maxLineLength', {limit: INQUIRY_LIMITS.pastedLineLength})
      : text;
  });

export const inquirySchema = createObjectSchema<Inquiry>({
  lines: createArraySchema(
    createObjectSchema<Inquiry['lines'][number]>({productId: idSchema, quantity: quantitySchema}),
    MAX_BASKET_LINES,
  ),
  pastedList: pastedListSchema.allow(''),
  companyName: nameSchema,
  contactName: nameSchema,
  email: emailSchema,
  phone: shortTextSchema,
  country: countrySchema,
  message: noteSchema,
});

export function isInquiryEmpty({lines, pastedList, message}: Inquiry): boolean {
  return lines.length === 0 && pastedList === '' && message === '';
}

/** Returns the last hour's log with an entry for `senderHash` added, or null when that would exceed a rate limit. */
export function appendToInquiryLog(
  log: readonly LoggedInquiry[],
  senderHash: string,
  now: Timestamp,
): LoggedInquiry[] | null {
  const recentInquiries = log.filter(({sentAt}) => sentAt > now - RATE_WINDOW_MS);
  const senderCount = recentInquiries.filter(entry => entry.senderHash === senderHash).length;
  const isWithinLimits =
    senderCount < INQUIRY_LIMITS.perSenderPerHour &&
    recentInquiries.length < INQUIRY_LIMITS.perStorefrontPerHour;
  return isWithinLimits ? [...recentInquiries, {senderHash, sentAt: now}] : null;
}
