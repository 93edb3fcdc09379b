import {clamp} from 'es-toolkit';
import Papa from 'papaparse';
import writeXlsxFile, {type Cell} from 'write-excel-file/node';
import {XLSX_CONTENT_TYPE} from '../../domain/core/contentTypes';
import {isCalendarDate} from '../../domain/core/dates';
import {isDecimalText} from '../../domain/core/decimal';
import {escapeFormula} from '../../domain/importExport/cellText';
import type {
  FileFormat,
  SheetColumn,
  SheetContent,
} from '../../domain/importExport/exportOperations';
import type {Handler} from '../core/serverModule';

const CONTENT_TYPES: Record<FileFormat, string> = {
  csv: 'text/csv',
  xlsx: XLSX_CONTENT_TYPE,
};

const WIDTH_SAMPLE_ROWS = 100;

function isNumberCell(text: string, column: SheetColumn | undefined): boolean {
  return (column?.type === 'number' || column?.type === 'amount') && isDecimalText(text);
}

function toCsvCell(text: string, column: SheetColumn | undefined): string {
  // A fourth decimal place keeps 1.125 from being read as 1,125.
  return isNumberCell(text, column) ? text.replace(/\.\d{3}$/, '$&0') : escapeFormula(text);
}

function writeCsv({columns, rows}: SheetContent): Buffer {
  const text = Papa.unparse([
    columns.map(column => escapeFormula(column.heading)),
    ...rows.map(cells => cells.map((cell, index) => toCsvCell(cell, columns[index]))),
  ]);
  // Without a byte-order mark, Excel reads the file in the system's legacy encoding.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}

function toWorkbookCell(text: string, column: SheetColumn | undefined): Cell {
  if (isNumberCell(text, column)) {
    return column?.type === 'amount' ? {value: Number(text), format: '#,##0.00##'} : Number(text);
  }
  if (column?.type === 'date' && isCalendarDate(text)) {
    return {value: new Date(text), format: 'yyyy-mm-dd'};
  }
  return text.includes('\n') ? {value: text, wrap: true} : text || null;
}

function getColumnWidth(texts: readonly string[]): number {
  // In bytes, because a Chinese character is wider than a letter.
  return clamp(Math.max(...texts.map(text => Buffer.byteLength(text))) + 2, 10, 50);
}

function writeWorkbook({columns, rows}: SheetContent): Promise<Buffer> {
  const headingRow = columns.map(({heading}): Cell => ({value: heading, fontWeight: 'bold'}));
  const sampleRows = rows.slice(0, WIDTH_SAMPLE_ROWS);
  return writeXlsxFile(
    [
      headingRow,
      ...rows.map(cells => cells.map((cell, index) => toWorkbookCell(cell, columns[index]))),
    ],
    {
      stickyRowsCount: 1,
      columns: columns.map(({heading}, index) => ({
        width: getColumnWidth([heading, ...sampleRows.map(cells => cells[index] ?? '')]),
      })),
    },
  ).toBuffer();
}

export const writeFile: Handler<'importExport.writeFile'> = async (
  _context,
  {baseName, format, ...content},
) => {
  const bytes = format === 'csv' ? writeCsv(content) : await writeWorkbook(content);
  return {
    name: `${baseName.replace(/[^\p{L}\p{N} _-]/gu, '-')}.${format}`,
    contentType: CONTENT_TYPES[format],
    base64: bytes.toString('base64'),
  };
};
