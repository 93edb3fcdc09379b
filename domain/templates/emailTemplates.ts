import Mustache from 'mustache';
import {AppError} from '../core/errors';

const COMMON_PLACEHOLDERS = [
  'recipientName',
  'partyName',
  'number',
  'date',
  'total',
  'senderName',
  'companyName',
] as const;

/** The placeholders that each kind of email may use. `partyName` is the customer or supplier. */
export const EMAIL_PLACEHOLDERS = {
  quote: [...COMMON_PLACEHOLDERS, 'validUntil'],
  order: [...COMMON_PLACEHOLDERS, 'buyerReference'],
  shipment: [...COMMON_PLACEHOLDERS, 'orderNumber', 'shipDate'],
  purchaseOrder: [...COMMON_PLACEHOLDERS, 'dueDate'],
} as const;

export type EmailEntity = keyof typeof EMAIL_PLACEHOLDERS;

export const EMAIL_ENTITIES = Object.keys(EMAIL_PLACEHOLDERS) as EmailEntity[];

export type Placeholder = (typeof EMAIL_PLACEHOLDERS)[EmailEntity][number];

/** Already formatted for the reader. A missing value, such as a hidden one, renders as empty text. */
export type EmailValues = Partial<Record<Placeholder, string>>;

export interface EmailText {
  subject: string;
  body: string;
}

function parseTemplate(text: string): Mustache.TemplateSpans {
  try {
    // The shared writer would cache every text it ever parsed.
    return new Mustache.Writer().parse(text) as Mustache.TemplateSpans;
  } catch {
    throw new AppError('templates.brokenPlaceholder');
  }
}

function fillPlaceholders(entity: EmailEntity, text: string, values: EmailValues): string {
  return parseTemplate(text)
    .map(([type, content, start, end]) => {
      if (type === 'text') {
        return content;
      }
      const placeholder = EMAIL_PLACEHOLDERS[entity].find(name => name === content);
      if (type !== 'name' || !placeholder) {
        throw new AppError('templates.unknownPlaceholder', {
          name: text.slice(start, end).replace(/[{}]/g, '').trim().slice(0, 50),
        });
      }
      return values[placeholder] ?? '';
    })
    .join('');
}

/** Throws when `template` has a malformed placeholder, or one that `entity` does not offer. */
export function fillEmailTemplate(
  entity: EmailEntity,
  template: EmailText,
  values: EmailValues,
): EmailText {
  return {
    // A line break in a subject would start a new mail header.
    subject: fillPlaceholders(entity, template.subject, values).replace(/\s+/g, ' ').trim(),
    body: fillPlaceholders(entity, template.body, values),
  };
}

export function assertPlaceholdersValid(entity: EmailEntity, template: EmailText): void {
  fillEmailTemplate(entity, template, {});
}
