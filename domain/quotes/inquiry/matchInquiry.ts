import {compact, memoize} from 'es-toolkit';
import {AppError} from '../../core/errors';
import {assertLineCount} from '../lineInputs';
import {readFreeText} from './freeText';
import {removeLinePrefixes} from './linePrefixes';
import {parseQuantity} from './quantities';
import {detectLayout, isHeadingRow, readTableRow, splitIntoRows, type Row} from './table';
import type {FindProductIds, InquiryLine, PartMatch} from './types';

export const MAX_INQUIRY_LENGTH = 100_000;
const MAX_ROW_LENGTH = 5_000;

export const MATCH_STATUSES = ['matched', 'choose', 'unknown'] as const;

export type MatchStatus = (typeof MATCH_STATUSES)[number];

export interface Inquiry {
  lines: InquiryLine[];
  /** Headings, greetings and other rows that ask for no part. `lineIndex` is where each would go in `lines`. */
  otherRows: {text: string; lineIndex: number}[];
}

interface Section {
  headingRow?: Row;
  rows: Row[];
}

export function getMatchStatus({
  candidateIds,
  isExact,
}: Omit<PartMatch, 'partNumber'>): MatchStatus {
  if (candidateIds.length === 0) {
    return 'unknown';
  }
  return candidateIds.length === 1 && isExact ? 'matched' : 'choose';
}

/** Starts a section at each heading row, because each pasted table has its own column order. */
function splitIntoSections(rows: readonly Row[]): Section[] {
  const sections: Section[] = [{rows: []}];
  for (const row of rows) {
    if (isHeadingRow(row)) {
      sections.push({headingRow: row, rows: []});
    } else {
      sections[sections.length - 1]?.rows.push(row);
    }
  }
  return sections;
}

function joinCells(row: Row): string {
  return compact(row).join('  ');
}

function isTableRow(row: Row): boolean {
  const [firstCell = '', ...otherCells] = compact(row);
  // A word processor copies a list item as its marker, a tab and its text.
  return otherCells.length > (/^(?:\d+[.)]|[-•·])$/.test(firstCell) ? 1 : 0);
}

function appendSection(
  {lines, otherRows}: Inquiry,
  {headingRow, rows}: Section,
  findProductIds: FindProductIds,
): void {
  if (headingRow) {
    otherRows.push({text: joinCells(headingRow), lineIndex: lines.length});
  }
  const layout = detectLayout(rows.filter(isTableRow), headingRow, findProductIds);
  const texts = removeLinePrefixes(rows.map(joinCells));
  rows.forEach((row, index) => {
    const text = texts[index] ?? '';
    const previousLine = lines[lines.length - 1];
    // In a chat, "200 pcs" often follows its part number as a message of its own.
    const standaloneQuantity =
      /[^\d.,]/.test(text) && findProductIds(text).length === 0 ? parseQuantity(text) : null;
    if (previousLine?.quantity === null && standaloneQuantity !== null) {
      previousLine.quantity = standaloneQuantity;
      return;
    }
    const rowLines = isTableRow(row)
      ? readTableRow(row, layout, findProductIds)
      : readFreeText(text, findProductIds);
    if (rowLines.length === 0) {
      otherRows.push({text: joinCells(row), lineIndex: lines.length});
    }
    lines.push(...rowLines);
  });
}

/** Reads an inquiry pasted from a spreadsheet, an email or a chat. Every row with text is in the result. */
export function matchInquiry(text: string, findProductIds: FindProductIds): Inquiry {
  if (text.length > MAX_INQUIRY_LENGTH) {
    throw new AppError('quotes.inquiryTooLong', {limit: MAX_INQUIRY_LENGTH});
  }
  const rows = splitIntoRows(text);
  // Leaves room for as many headings, greetings and standalone quantities as there are lines.
  assertLineCount(rows.length / 2);
  if (rows.some(row => row.join().length > MAX_ROW_LENGTH)) {
    throw new AppError('quotes.inquiryRowTooLong', {limit: MAX_ROW_LENGTH});
  }
  const inquiry: Inquiry = {lines: [], otherRows: []};
  const findMemoized = memoize(findProductIds);
  for (const section of splitIntoSections(rows)) {
    appendSection(inquiry, section, findMemoized);
  }
  assertLineCount(inquiry.lines.length);
  return inquiry;
}

/** Inserts the other rows with these texts as unknown lines, where the buyer wrote them. */
export function includeOtherRows(
  {lines, otherRows}: Inquiry,
  includedTexts: readonly string[],
): InquiryLine[] {
  const allLines = [...lines];
  for (const {text, lineIndex} of otherRows
    .filter(row => includedTexts.includes(row.text))
    .reverse()) {
    allLines.splice(lineIndex, 0, {
      partNumber: text,
      quantity: null,
      candidateIds: [],
      isExact: false,
    });
  }
  return allLines;
}
