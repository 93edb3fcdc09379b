import {compact, maxBy, range, sumBy} from 'es-toolkit';
import Papa from 'papaparse';
import {matchPartText, resemblesPartNumber} from './partNumbers';
import {foldWidth, isModelYear, parseQuantity} from './quantities';
import type {FindProductIds, InquiryLine} from './types';

export type Row = readonly string[];

const QUANTITY_HEADING_PATTERN =
  /\b(?:qty|q'ty|qnty|quantity|quantit[eé]|cantidad|menge)|^(?:pcs|sets|units|order)$|数量|кол/i;
const OTHER_QUANTITY_HEADING_PATTERN = /carton|ctn|box|pack|min|stock|price|箱|起订|库存/i;
const PART_HEADING_PATTERN =
  /\b(?:oem?|sku|p\/?n|ref|reference|code|article|part ?(?:no|num|number|#))\b|^part$|件号|编号|编码|型号|料号|图号|артикул/i;
const OTHER_HEADING_PATTERN =
  /^(?:#|no\.?|s\/n|item|pos\.?)$|price|amount|total|year|description|name|序号|价|金额|年|名称|品名/i;
const TOTAL_PATTERN = /^(?:(?:grand |sub)?total|合计|总计)\s*:?$/i;

/** The share of a column's cells that must be quantities when no heading names the column. */
const MIN_QUANTITY_SHARE = 0.6;

/** The part number column is chosen from this many rows, because each cell costs a catalogue look-up. */
const SAMPLE_ROW_COUNT = 12;

export interface TableLayout {
  partColumn: number;
  /** Undefined when no column, or more than one, could hold the quantities. */
  quantityColumn: number | undefined;
}

export function isHeadingRow(row: Row): boolean {
  const cells = row.map(foldWidth);
  const patterns = [QUANTITY_HEADING_PATTERN, PART_HEADING_PATTERN, OTHER_HEADING_PATTERN];
  const headingCount = cells.filter(
    cell => cell.length <= 30 && patterns.some(pattern => pattern.test(cell)),
  ).length;
  return headingCount >= 2 && !cells.some(cell => /\d\d/.test(cell));
}

/** Splits `text` into rows of trimmed cells. Commas and semicolons separate cells only under a heading row. */
export function splitIntoRows(text: string): Row[] {
  const lines = text.split(/\r\n|[\r\n\u2028]/);
  const delimiter =
    ['\t', '|'].find(candidate => text.includes(candidate)) ??
    [';', ','].find(candidate => lines.some(line => isHeadingRow(line.split(candidate)))) ??
    '\t';
  const {data, errors} = Papa.parse<string[]>(lines.join('\n'), {delimiter, newline: '\n'});
  // An unbalanced quotation mark would merge all the rows after it into one cell.
  const rows = errors.length > 0 ? lines.map(line => line.split(delimiter)) : data;
  return rows
    .map(row => row.map(cell => cell.trim().replace(/\s*\n\s*/g, ' / ')))
    .filter(row => row.some(cell => /[\p{L}\p{N}]/u.test(cell)));
}

function getCells(rows: readonly Row[], column: number): string[] {
  return compact(rows.map(row => row[column]));
}

function holdsQuantities(cells: readonly string[]): boolean {
  const quantities = compact(cells.filter(cell => !/[.,]\d\d?$/.test(cell)).map(parseQuantity));
  return (
    quantities.length > cells.length * MIN_QUANTITY_SHARE &&
    quantities.filter(isModelYear).length <= quantities.length / 2
  );
}

function holdsRowNumbers(cells: readonly string[]): boolean {
  const numbers = cells.map(Number).filter(Number.isInteger);
  const [first = 0] = numbers;
  return (
    (numbers.length > 1 || first === 1) &&
    first < 1000 &&
    numbers.every((number, index) => number === first + index)
  );
}

export function detectLayout(
  rows: readonly Row[],
  headingRow: Row | undefined,
  findProductIds: FindProductIds,
): TableLayout {
  const headings = headingRow?.map(foldWidth) ?? [];
  const hasHeading = (column: number, pattern: RegExp): boolean =>
    pattern.test(headings[column] ?? '');
  const filledColumns = range(Math.max(0, ...rows.map(row => row.length))).filter(
    column => getCells(rows, column).length > 0,
  );
  const headedColumn = range(headings.length).find(
    column =>
      hasHeading(column, QUANTITY_HEADING_PATTERN) &&
      !hasHeading(column, OTHER_QUANTITY_HEADING_PATTERN),
  );
  const columns = filledColumns.filter(
    (column, index) =>
      column !== headedColumn && !(index === 0 && holdsRowNumbers(getCells(rows, column))),
  );

  function scorePartCell(cell: string): number {
    const isKnown = findProductIds(cell).length > 0;
    return resemblesPartNumber(cell) ? 2 + 2 * Number(isKnown) : Number(isKnown);
  }
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const partColumn =
    maxBy(
      columns,
      column =>
        sumBy(getCells(sampleRows, column), scorePartCell) +
        (hasHeading(column, PART_HEADING_PATTERN) ? sampleRows.length : 0),
    ) ?? 0;
  const quantityColumns = columns.filter(
    column =>
      column !== partColumn &&
      ![PART_HEADING_PATTERN, OTHER_HEADING_PATTERN, OTHER_QUANTITY_HEADING_PATTERN].some(pattern =>
        hasHeading(column, pattern),
      ) &&
      holdsQuantities(getCells(rows, column)),
  );
  return {
    partColumn,
    quantityColumn: headedColumn ?? (quantityColumns.length === 1 ? quantityColumns[0] : undefined),
  };
}

/** Returns one line, or none for a row that asks for nothing, such as a totals row. */
export function readTableRow(
  row: Row,
  {partColumn, quantityColumn}: TableLayout,
  findProductIds: FindProductIds,
): InquiryLine[] {
  const quantity = quantityColumn === undefined ? null : parseQuantity(row[quantityColumn] ?? '');
  const otherCells = compact(
    row.filter((_cell, column) => column !== partColumn && column !== quantityColumn),
  );
  const partText =
    row[partColumn] || otherCells.filter(cell => !/^[\d.,]{1,4}$/.test(cell)).join(' ');
  const match = matchPartText(partText, findProductIds);
  if (match.candidateIds.length > 0) {
    return [{...match, quantity}];
  }
  // A buyer's sheet often has their own code in one column and the OEM number in another.
  const otherMatch = otherCells
    .filter(cell => resemblesPartNumber(cell) && !/^[\d,]+\.\d\d$/.test(cell))
    .map(cell => matchPartText(cell, findProductIds))
    .find(({candidateIds}) => candidateIds.length > 0);
  const isRequest =
    otherMatch !== undefined ||
    resemblesPartNumber(partText) ||
    (quantity !== null && partText !== '');
  const isTotal =
    row.some(cell => TOTAL_PATTERN.test(foldWidth(cell))) &&
    !resemblesPartNumber(row[partColumn] ?? '');
  return isRequest && !isTotal ? [{...(otherMatch ?? match), quantity}] : [];
}
