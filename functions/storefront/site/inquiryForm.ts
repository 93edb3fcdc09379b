import {compact} from 'es-toolkit';
import {createId} from '../../../domain/core/ids';
import {quantitySchema} from '../../../domain/core/schemas';
import {VALIDATION_OPTIONS} from '../../../domain/core/validation';
import {MAX_BASKET_LINES, type Basket} from '../../../domain/storefront/basket';
import {inquirySchema, isInquiryEmpty, type Inquiry} from '../../../domain/storefront/inquiry';
import type {Listing} from '../../../domain/storefront/records';
import type {UnitOfWork} from '../../core/UnitOfWork';
import {isRecordId} from './basketCookie';
import type {SiteTexts} from './texts';

export type TextFieldName = Exclude<keyof Inquiry, 'lines'>;

/** The inquiry as typed, so that it can be shown again with its errors. */
export interface InquiryForm {
  formId: string;
  values: Record<TextFieldName, string>;
  lines: {listing: Listing; quantity: string}[];
  /** True when lines were dropped because their products are no longer published. */
  hasWithdrawnLines: boolean;
}

/** Messages by field path, such as "email" or "lines.0.quantity". */
export type FieldErrors = ReadonlyMap<string, string>;

/** Returns a new form's fields in the shape that the form posts them. */
export function buildInitialFields(basket: Basket, pastedList: string): URLSearchParams {
  const fields = new URLSearchParams({pastedList});
  for (const [productId, quantity] of basket) {
    fields.append('productId', productId);
    fields.append('quantity', String(quantity));
  }
  return fields;
}

export async function loadInquiryForm(
  store: UnitOfWork,
  fields: URLSearchParams,
): Promise<InquiryForm> {
  const readField = (name: TextFieldName): string =>
    fields.get(name)?.replaceAll('\r\n', '\n') ?? '';
  const quantities = fields.getAll('quantity');
  const postedLines = fields
    .getAll('productId')
    .slice(0, MAX_BASKET_LINES)
    .map((productId, index) => ({productId, quantity: quantities[index] ?? ''}))
    .filter(({productId}) => isRecordId(productId) && productId !== fields.get('remove'));
  const loadedLines = await Promise.all(
    postedLines.map(async ({productId, quantity}) => {
      const listing = await store.find('listings', productId);
      return listing && {listing, quantity};
    }),
  );
  return {
    formId: fields.get('formId') ?? createId(),
    values: {
      pastedList: readField('pastedList'),
      companyName: readField('companyName'),
      contactName: readField('contactName'),
      email: readField('email'),
      phone: readField('phone'),
      country: readField('country'),
      message: readField('message'),
    },
    lines: compact(loadedLines),
    hasWithdrawnLines: loadedLines.includes(undefined),
  };
}

/** A line whose typed quantity is invalid keeps its quantity from `previousBasket`. */
export function toBasket({lines}: InquiryForm, previousBasket: Basket): Basket {
  return new Map(
    lines.map(({listing, quantity}) => {
      const {error, value} = quantitySchema.validate(quantity);
      return [listing.id, error ? (previousBasket.get(listing.id) ?? 1) : value];
    }),
  );
}

export function validateInquiryForm(
  {values, lines}: InquiryForm,
  texts: SiteTexts,
): {inquiry: Inquiry} | {errors: FieldErrors} {
  const {error, value: inquiry} = inquirySchema.validate(
    {...values, lines: lines.map(({listing, quantity}) => ({productId: listing.id, quantity}))},
    {...VALIDATION_OPTIONS, abortEarly: false, messages: texts.validation},
  );
  if (error) {
    return {errors: new Map(error.details.map(({path, message}) => [path.join('.'), message]))};
  }
  return isInquiryEmpty(inquiry)
    ? {errors: new Map([['pastedList', texts.emptyInquiry]])}
    : {inquiry};
}
