import {uniq} from 'es-toolkit';
import {roundPrice} from '../../../domain/core/decimal';
import {AppError} from '../../../domain/core/errors';
import {LIMITS} from '../../../domain/core/limits';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {parsePriceBreak, splitListItems} from '../../../domain/importExport/cellText';
import type {MappedColumn} from '../../../domain/importExport/importOperations';
import {
  MONEY_FIELDS,
  NUMBER_FIELDS,
  type ImportField,
} from '../../../domain/importExport/importValues';
import {parseNumberText} from '../../../domain/importExport/numberText';
import {CHOICE_INDEXES} from './choices';
import {getCellText, SPREADSHEET_PRECISION, type Cell} from './table';

/** Digits in these fields are text, which a spreadsheet may have damaged by treating them as a number. */
const CODE_FIELDS: readonly ImportField[] = [
  'sku',
  'assemblySku',
  'componentSku',
  'hsCode',
  'phone',
  'contactPhone',
];

// The plus sign tells 1,11811E+12 from a part number such as 4E0615301.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function readCode(cell: Cell): string {
  const text = getCellText(cell);
  if (cell instanceof Date) {
    throw new AppError('importExport.codeIsDate');
  }
  if (
    SCIENTIFIC_NOTATION.test(text) ||
    (typeof cell === 'number' && cell >= 10 ** SPREADSHEET_PRECISION)
  ) {
    throw new AppError('importExport.damagedCode');
  }
  return text;
}

function readCodeList(cell: Cell): string[] {
  // Checked whole first, because splitting at the comma would hide a damaged number.
  const text = readCode(cell);
  return uniq(
    splitListItems(typeof cell === 'string' ? cell : text, {splitsAtCommas: true}).map(readCode),
  );
}

function readTextList(cell: Cell): string[] {
  const text = typeof cell === 'string' ? cell : getCellText(cell);
  // A pasted list may have runs of spaces in place of its line breaks.
  const items = splitListItems(text, {splitsAtCommas: false}).flatMap(item =>
    item.length > LIMITS.nameLength ? item.trim().split(/\s{3,}/) : item,
  );
  return uniq(items.map(item => getCellText(item)));
}

function readPriceBreaks(cell: Cell): unknown[] {
  const priceBreaks = readTextList(cell).map(parsePriceBreak);
  if (priceBreaks.includes(null)) {
    throw new AppError('importExport.invalidPriceBreak');
  }
  return priceBreaks;
}

function readNumber(cell: Cell, {field, decimalMark = '.'}: MappedColumn): string {
  const text = getCellText(cell);
  if (typeof cell === 'number') {
    // A price from a formula has more decimal places than its sheet shows.
    return MONEY_FIELDS.includes(field) ? roundPrice(text) : text;
  }
  // A text that is no number under the column's mark has at most one other reading.
  const value =
    parseNumberText(text, decimalMark) ?? parseNumberText(text, decimalMark === '.' ? ',' : '.');
  if (value === null) {
    throw new AppError('importExport.notANumber');
  }
  return value;
}

function readChoice(cell: Cell, index: Map<string, string>): string {
  const value = index.get(normalizeSearchText(getCellText(cell)));
  if (value === undefined) {
    throw new AppError('importExport.unknownChoice');
  }
  return value;
}

const LIST_READERS: Partial<Record<ImportField, (cell: Cell) => unknown[]>> = {
  oemNumbers: readCodeList,
  vehicleModels: readTextList,
  listPriceBreaks: readPriceBreaks,
};

/** Converts a filled cell to the form that its field's schema takes, or throws an AppError. */
export function readCell(cell: Cell, column: MappedColumn): unknown {
  const {field} = column;
  const choiceIndex = CHOICE_INDEXES[field];
  if (choiceIndex) {
    return readChoice(cell, choiceIndex);
  }
  if (NUMBER_FIELDS.includes(field)) {
    return readNumber(cell, column);
  }
  if (CODE_FIELDS.includes(field)) {
    return readCode(cell);
  }
  return LIST_READERS[field]?.(cell) ?? getCellText(cell);
}
