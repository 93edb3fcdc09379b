import Big from 'big.js';
import Joi from 'joi';
import {COUNTRY_CODES} from './countries';
import {CURRENCIES} from './currencies';
import {isDecimalText, roundAmount, roundPrice, type Decimal} from './decimal';
import {isCalendarDate, type Period} from './dates';
import {LIMITS} from './limits';

/** One schema per key of `T`, so that a type and its schema cannot drift apart. */
export type SchemaKeys<T> = Record<keyof T, Joi.Schema>;

/** Keys are required unless marked `.optional()`; see VALIDATION_OPTIONS. */
export function createObjectSchema<T>(keys: SchemaKeys<NoInfer<T>>): Joi.ObjectSchema<T> {
  return Joi.object<T>(keys);
}

export function createEnumSchema(values: readonly string[]): Joi.StringSchema {
  return Joi.string().valid(...values);
}

/** Checks the length before the items, so that an oversized array is refused without validating each item. */
export function createArraySchema(item: Joi.Schema, maxLength: number): Joi.ArraySchema {
  return Joi.array()
    .max(maxLength)
    .when(Joi.array().max(maxLength), {then: Joi.array().items(item)});
}

interface DecimalOptions {
  decimalPlaces: number;
  min: number | string;
  max: number | string;
  /** Returns the stored form of a valid value. The default drops trailing zeros. */
  format?: (value: Big) => Decimal;
}

const MAX_DECIMAL_LENGTH = 30;

/** Accepts a decimal number written as text, so that it never passes through a binary float. */
export function createDecimalSchema({
  decimalPlaces,
  min,
  max,
  format = value => value.toFixed(),
}: DecimalOptions): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      if (text.length > MAX_DECIMAL_LENGTH) {
        return helpers.error('string.max', {limit: MAX_DECIMAL_LENGTH});
      }
      if (!isDecimalText(text)) {
        return helpers.error('decimal.base');
      }
      const value = Big(text);
      if (!value.round(decimalPlaces).eq(value)) {
        return helpers.error('number.precision', {limit: decimalPlaces});
      }
      if (value.lt(min)) {
        return helpers.error('number.min', {limit: min});
      }
      if (value.gt(max)) {
        return helpers.error('number.max', {limit: max});
      }
      return format(value);
    });
}

function createAmountSchema(min: number | string): Joi.StringSchema {
  return createDecimalSchema({decimalPlaces: 2, min, max: LIMITS.amount, format: roundAmount});
}

export const amountSchema = createAmountSchema(0);
export const positiveAmountSchema = createAmountSchema('0.01');
export const priceSchema = createDecimalSchema({
  decimalPlaces: 4,
  min: 0,
  max: LIMITS.unitPrice,
  format: roundPrice,
});
export const percentSchema = createDecimalSchema({decimalPlaces: 2, min: 0, max: 100});
export const exchangeRateSchema = createDecimalSchema({
  decimalPlaces: 6,
  min: '0.000001',
  max: LIMITS.exchangeRate,
});

/** A whole number of units from 0. */
export const countSchema = Joi.number().integer().min(0).max(LIMITS.quantity);
/** A whole number of units from 1. */
export const quantitySchema = countSchema.min(1);

// The first character excludes Firestore's reserved __name__ form.
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w.-]{0,199}$/);
export const versionSchema = countSchema;
export const nameSchema = Joi.string().trim().max(LIMITS.nameLength);
export const shortTextSchema = nameSchema.allow('');
export const reasonSchema = Joi.string().trim().max(LIMITS.noteLength);
export const noteSchema = reasonSchema.allow('');
export const emailSchema = Joi.string().trim().lowercase().max(254).email({tlds: false});
export const currencySchema = createEnumSchema(CURRENCIES);
export const countrySchema = createEnumSchema(COUNTRY_CODES);

export const dateSchema = Joi.string().custom((text: string, helpers) =>
  isCalendarDate(text) ? text : helpers.error('date.base'),
);

export const periodSchema = createObjectSchema<Period>({from: dateSchema, to: dateSchema}).custom(
  (period: Period, helpers) => (period.from <= period.to ? period : helpers.error('period.order')),
);
