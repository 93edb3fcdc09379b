import {range} from 'es-toolkit';
import type {Currency} from '../../../domain/core/currencies';
import {AppError} from '../../../domain/core/errors';
import {assertFileSize} from '../../../domain/core/files';
import {getRequiredFields} from '../../../domain/importExport/importEntities';
import type {
  FileColumn,
  ImportPreview,
  PreviewInput,
  ClassifiedRows,
} from '../../../domain/importExport/importOperations';
import type {ImportField} from '../../../domain/importExport/importValues';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import type {CheckedRow} from '../problems';
import {findHeadingRow, getHeadingText, suggestMapping, type HeadingAliases} from './headings';
import {findForeignColumns, resolveDecimalMarks} from './numberColumns';
import {readCsv} from './readCsv';
import {readRows} from './readRows';
import {readWorkbook} from './readWorkbook';
import {
  assertRowCount,
  getCellExcerpt,
  isFilled,
  type Cell,
  type Table,
  type TableRow,
} from './table';

export interface ReaderSettings {
  aliases: HeadingAliases;
  /** The fields that may be suggested. */
  visibleFields: readonly ImportField[];
  baseCurrency: Currency;
}

export type FileReading = Omit<ImportPreview, keyof ClassifiedRows | 'stockMapping'> & {
  rows: CheckedRow[];
};

const LETTER_COUNT = 26;

/** "A" for 0 and "AA" for 26. */
function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % LETTER_COUNT));
}

async function readTable(
  {file, encoding = 'UTF-8', sheetName}: PreviewInput,
  aliases: HeadingAliases,
): Promise<Table> {
  assertFileSize(Buffer.byteLength(file.base64, 'base64'), FILE_LIMITS.bytes);
  const bytes = Buffer.from(file.base64, 'base64');
  const isWorkbook =
    /\.(xls[xmb]?|ods|numbers)$/i.test(file.name) || file.contentType.includes('spreadsheet');
  return isWorkbook ? readWorkbook(bytes, sheetName) : readCsv(bytes, encoding, aliases);
}

function describeColumns(
  headingCells: readonly Cell[] | undefined,
  dataRows: readonly TableRow[],
): FileColumn[] {
  const columnCount =
    headingCells?.length ?? dataRows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return range(columnCount).map(index => ({
    heading: getHeadingText(headingCells?.[index]) || getColumnLetters(index),
    sample: getCellExcerpt(dataRows.find(row => isFilled(row.cells[index]))?.cells[index]),
  }));
}

/** Everything about an import that depends on the file alone, and not on the company's records. */
export async function readImportFile(
  input: PreviewInput,
  {aliases, visibleFields, baseCurrency}: ReaderSettings,
): Promise<FileReading> {
  const {rows, ...sheets} = await readTable(input, aliases);
  const leadingRows = rows.slice(0, FILE_LIMITS.leadingRows);
  const headingRowNumber =
    input.headingRowNumber ?? findHeadingRow(leadingRows, aliases)?.rowNumber ?? 0;
  const headingCells = leadingRows.find(row => row.rowNumber === headingRowNumber)?.cells;
  const dataRows = rows.filter(row => row.rowNumber > headingRowNumber);
  // With another sheet or heading row to choose, the user needs the preview that offers the choice.
  if (dataRows.length === 0 && rows.length <= 1 && sheets.sheetNames.length <= 1) {
    throw new AppError('importExport.noRows');
  }
  assertRowCount(dataRows.length);

  const columns = describeColumns(headingCells, dataRows);
  const mapping =
    input.mapping ??
    suggestMapping(
      columns.map(column => column.heading),
      aliases,
    ).filter(({field}) => visibleFields.includes(field));
  const missingFields = getRequiredFields(input.entity, input.mode).filter(
    field => !mapping.some(column => column.field === field),
  );
  const resolved = resolveDecimalMarks(
    mapping.map(column => ({...column, heading: columns[column.columnIndex]?.heading ?? ''})),
    dataRows,
  );
  const isReadable = missingFields.length === 0 && resolved.questions.length === 0;
  return {
    ...sheets,
    headingRowNumber,
    leadingRows: leadingRows.map(({rowNumber, cells}) => ({
      rowNumber,
      text: getCellExcerpt(cells.filter(isFilled).map(getCellExcerpt).join(', ')),
    })),
    columns,
    mapping,
    missingFields,
    numberQuestions: resolved.questions,
    foreignColumns: findForeignColumns(resolved.columns, dataRows, baseCurrency),
    rows: isReadable
      ? await readRows(dataRows, input, {columns: resolved.columns, headingCells})
      : [],
  };
}
