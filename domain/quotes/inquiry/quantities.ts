import {sortBy} from 'es-toolkit';
import {LIMITS} from '../../core/limits';
import type {Span} from './types';

// No leading zero and no spaces: "046" and "1 987" are groups of a part number.
const NUMBER = String.raw`([1-9]\d{0,2}(?:[,.]\d{3})+|[1-9]\d*)(?:[.,]00?)?`;
const NUMBER_START = String.raw`(?<![a-z\d]|[a-z\d][-/]|\d\.)`;
const NUMBER_END = String.raw`(?![a-z\d]|[-/.]\d)`;
const UNIT = String.raw`(?:(?:pcs?|pieces?|pce|sets?|pairs?|prs|units?|kits?|ea|each|nos)(?![a-z])|[个件套只对副条片支根台])`;
const PACKAGE_UNIT = String.raw`(?:(?:cartons?|ctns?|box(?:es)?|pallets?|dozens?|k)(?![a-z\d])|[箱盒万千])`;
const LABEL = String.raw`(?:\b(?:qty|q'ty|quantity)|数量)\s*[:=.]?`;

// Group 1 is the number, and group 2 a package unit.
const MARKED_QUANTITY_PATTERNS = [
  // "qty: 200", "x200", "*200"
  new RegExp(
    String.raw`(?:${LABEL}|(?<=\S\s{0,3})[×*]|(?<=.[^a-z\d-])x)\s*${NUMBER}(?:\s*${UNIT}|\s*(${PACKAGE_UNIT})|${NUMBER_END})`,
    'gi',
  ),
  // "200 pcs", "200个", "10 cartons"
  new RegExp(String.raw`${NUMBER_START}${NUMBER}\s*(?:${UNIT}|(${PACKAGE_UNIT}))`, 'gi'),
  // "200 x 04465-02220", but not the part number in "1605824 x 80"
  new RegExp(
    String.raw`(?<=^|[,;:] ?|[a-z]{3} )(?!\d{6,} ?[xX×] \d{1,5}(?![\d-]))${NUMBER} ?[xX×](?=\s)`,
    'g',
  ),
  // "04465-02220x200", but not the thread size "M10x50"
  new RegExp(String.raw`(?<=[A-Z\d-]{7})x${NUMBER}(?:\s*${UNIT}|${NUMBER_END})`, 'g'),
];

const QUANTITY_CELL_PATTERN = new RegExp(
  String.raw`^(?:${LABEL}|[x×*])?\s*${NUMBER}\s*${UNIT}?\.?$`,
  'i',
);

export interface QuantitySpan extends Span {
  /** Null for a count of cartons or another multiple, which is not a number of units. */
  quantity: number | null;
}

/** Replaces full-width characters and special spaces one for one, so that offsets stay valid. */
export function foldWidth(text: string): string {
  return text.replace(/[\uff01-\uff5e\u3000\u00a0\u202f]/g, character =>
    character.normalize('NFKC'),
  );
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

function parseGroupedDigits(digits: string | undefined): number | null {
  const quantity = Number(digits?.replace(/[,.]/g, ''));
  return quantity <= LIMITS.quantity ? quantity : null;
}

/** Parses text that is a quantity and nothing else, such as "1,000", "x200" or "200 pcs". */
export function parseQuantity(text: string): number | null {
  return parseGroupedDigits(QUANTITY_CELL_PATTERN.exec(foldWidth(text).trim())?.[1]);
}

/** 2000 is far more often a quantity than a model year. */
export function isModelYear(value: number): boolean {
  return value >= 1980 && value <= 2039 && value !== 2000;
}

/** Finds the numbers that a unit, label or multiplication sign marks as quantities. */
export function findMarkedQuantities(foldedText: string): QuantitySpan[] {
  const spans = MARKED_QUANTITY_PATTERNS.flatMap(pattern =>
    [...foldedText.matchAll(pattern)].map(({0: text, 1: digits, 2: packageUnit, index}) => ({
      start: index,
      end: index + text.length,
      quantity: packageUnit ? null : parseGroupedDigits(digits),
    })),
  );
  return sortBy(spans, ['start']).filter(
    (span, index, sorted) => !sorted.slice(0, index).some(earlier => isOverlapping(earlier, span)),
  );
}
