import Big from 'big.js';
import {AppError} from '../../../domain/core/errors';
import {FILE_LIMITS} from '../../../domain/importExport/limits';

/** A CSV file has only strings. An empty cell is ''. */
export type Cell = string | number | Date;

export interface TableRow {
  /** From 1, counting blank rows, as a spreadsheet does. */
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** Empty for a CSV file. */
  sheetNames: string[];
  sheetName: string;
  /** Without blank rows. */
  rows: TableRow[];
}

/** Spreadsheets keep this many digits. Any further ones are floating-point error. */
export const SPREADSHEET_PRECISION = 15;

const MAX_EXCERPT_LENGTH = 40;

export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'number') {
    return Big(cell).prec(SPREADSHEET_PRECISION).toFixed();
  }
  if (typeof cell !== 'string') {
    return cell.toISOString().slice(0, 10);
  }
  return cell
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .trim();
}

/** Returns the start of the cell's text on one line, for a message. */
export function getCellExcerpt(cell: Cell | undefined): string {
  const text = getCellText(cell).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function isFilled(cell: Cell | undefined): boolean {
  return getCellText(cell) !== '';
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > FILE_LIMITS.rows) {
    throw new AppError('importExport.tooManyRows', {limit: FILE_LIMITS.rows});
  }
}

/** Appends `row` unless it is blank, and throws as soon as the table is past a limit. */
export function appendRow(rows: TableRow[], {rowNumber, cells}: TableRow): void {
  if (cells.slice(FILE_LIMITS.columns).some(isFilled)) {
    throw new AppError('importExport.tooManyColumns', {limit: FILE_LIMITS.columns});
  }
  if (cells.some(isFilled)) {
    rows.push({rowNumber, cells: cells.slice(0, FILE_LIMITS.columns)});
    assertRowCount(rows.length - FILE_LIMITS.leadingRows);
  }
}
