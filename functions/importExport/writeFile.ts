import {clamp, sumBy} from 'es-toolkit';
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
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 60;
const LINE_HEIGHT_POINTS = 15;
const MAX_SHOWN_LINES = 10;

function isNumberColumn(column: SheetColumn | undefined): boolean {
  return column?.type === 'number' || column?.type === 'amount';
}

function isNumberCell(text: string, column: SheetColumn | undefined): boolean {
  return isNumberColumn(column) && isDecimalText(text);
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

function toTextCell(text: string): Cell {
  const lineCount = sumBy(text.split('\n'), line =>
    Math.ceil(Buffer.byteLength(line) / MAX_COLUMN_WIDTH),
  );
  return {
    value: text,
    type: String,
    // The text format keeps the leading zeros of a part number that is typed or edited in the cell.
    format: '@',
    alignVertical: 'top',
    // LibreOffice does not fit a row to its lines, and would show only one.
    ...(lineCount > 1 && {
      wrap: true,
      height: Math.min(lineCount, MAX_SHOWN_LINES) * LINE_HEIGHT_POINTS,
    }),
  };
}

function toWorkbookCell(text: string, column: SheetColumn | undefined): Cell {
  if (isNumberCell(text, column)) {
    const format = column?.type === 'amount' ? '#,##0.00##' : undefined;
    return {value: Number(text), format, alignVertical: 'top'};
  }
  if (column?.type === 'date' && isCalendarDate(text)) {
    return {value: new Date(text), format: 'yyyy-mm-dd', align: 'left', alignVertical: 'top'};
  }
  return text || column?.type === 'text' ? toTextCell(text) : null;
}

function getColumnWidth(texts: readonly string[]): number {
  // In bytes, because a Chinese character is wider than a letter.
  const lineWidths = texts
    .flatMap(text => text.split('\n', MAX_SHOWN_LINES))
    .map(line => Buffer.byteLength(line));
  return clamp(Math.max(...lineWidths) + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

function writeWorkbook({columns, rows}: SheetContent): Promise<Buffer> {
  const headingRow = columns.map((column): Cell => ({
    value: column.heading,
    fontWeight: 'bold',
    align: isNumberColumn(column) ? 'right' : 'left',
  }));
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
    {fontFamily: 'Calibri', fontSize: 11},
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
