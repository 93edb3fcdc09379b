import Big from 'big.js';
import {CURRENCIES} from '../core/currencies';
import type {Decimal} from '../core/decimal';

export const DECIMAL_MARKS = ['.', ','] as const;

export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const CURRENCY_SIGN = `[a-z]{0,3} ?\\p{Sc}|${CURRENCIES.join('|')}|RMB|美?元|руб\\.?|р\\.`;
const CURRENCY_AFFIX = new RegExp(`^([-(]?) ?(${CURRENCY_SIGN})|(${CURRENCY_SIGN})(\\)?)$`, 'iu');

/** The integer part is plain digits, or groups that end with one of three digits. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2})*(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

/** A spreadsheet writes a small quantity as 1E-05. */
const EXPONENT_PATTERN = /^-?\d([.,]\d+)?E[+-]\d\d?$/i;

function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').trim();
}

/** Returns the currency sign or code before or after the number in `text`. */
export function findCurrencySign(text: string): string | undefined {
  const match = CURRENCY_AFFIX.exec(normalizeCharacters(text));
  return (match?.[2] ?? match?.[3])?.trim();
}

/** Reads "$ 1.678,73" or "(37)". Returns null when `text` is not a number with that decimal mark. */
export function parseNumberText(text: string, decimalMark: DecimalMark): Decimal | null {
  const signedText = normalizeCharacters(text).replace(CURRENCY_AFFIX, '$1$4').trim();
  if (EXPONENT_PATTERN.test(signedText)) {
    return Big(signedText.replace(',', '.')).toFixed();
  }
  const unsignedText = signedText.replace(/^-(.*)$|^(.*\d)-$|^\((.*)\)$/, '$1$2$3');
  const [, integerPart = '', fraction = ''] =
    NUMBER_PATTERNS[decimalMark].exec(unsignedText.replace(/^\+/, '').trim()) ?? [];
  if (integerPart === '' && fraction === '') {
    return null;
  }
  const magnitude = Big(`0${integerPart.replace(/\D/g, '')}.${fraction}0`);
  return (unsignedText === signedText || magnitude.eq(0) ? magnitude : magnitude.neg()).toFixed();
}

export interface NumberFormat {
  /** Null when the cells prove no mark, or both. */
  decimalMark: DecimalMark | null;
  /** The first cell, such as "1,250", that has a different value under each mark. */
  ambiguousText: string | null;
}

/** Infers a column's decimal mark from those of its cells that can be read in only one way. */
export function inferNumberFormat(texts: Iterable<string>): NumberFormat {
  const provenMarks = new Set<DecimalMark>();
  let ambiguousText: string | null = null;
  for (const text of texts) {
    const [withPoint, withComma] = DECIMAL_MARKS.map(mark => parseNumberText(text, mark));
    if (withPoint === withComma) {
      continue;
    }
    if (withPoint && withComma) {
      ambiguousText ??= text;
    } else {
      provenMarks.add(withPoint ? '.' : ',');
    }
  }
  const [provenMark = null] = provenMarks;
  return {decimalMark: provenMarks.size === 1 ? provenMark : null, ambiguousText};
}
