import type {PriceBreak} from '../products/records';

// Each pair below writes a value into a cell and reads it back unchanged.

/** A spreadsheet would run text with this start as a formula. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

const ANY_LIST_SEPARATOR = /[;；|,，、]/;
/** Leaves out the comma, which vehicle names hold, as in "Golf 1,6". */
const TEXT_LIST_SEPARATOR = /[;；|、]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Also unwraps ="00123", with which other programs protect leading zeros. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text.replace(/^="([^"]*)"$/, '$1');
}

export function joinListItems(items: readonly string[]): string {
  const text = items.join('\n');
  return items.length === 1 && ANY_LIST_SEPARATOR.test(text) ? `${text}\n` : text;
}

/** A cell with a line break is split at line breaks only. */
export function splitListItems(
  text: string,
  {splitsAtCommas}: {splitsAtCommas: boolean},
): string[] {
  const inlineSeparator = splitsAtCommas ? ANY_LIST_SEPARATOR : TEXT_LIST_SEPARATOR;
  return text
    .split(text.includes('\n') ? '\n' : inlineSeparator)
    .filter(item => item.trim() !== '');
}

/** "USD 100+ 4.50" */
export function formatPriceBreak({currency, minQuantity, unitPrice}: PriceBreak): string {
  return `${currency} ${minQuantity}+ ${unitPrice}`;
}

/** Returns the unvalidated parts of a price break, or null when `text` has another form. */
export function parsePriceBreak(text: string): Record<keyof PriceBreak, unknown> | null {
  const match = /^([A-Z]{3}) (\d+)\+ ([\d.]+)$/.exec(text.trim().toUpperCase());
  return match && {currency: match[1], minQuantity: match[2], unitPrice: match[3]};
}
