import {setImmediate} from 'node:timers/promises';
import {chunk, memoize} from 'es-toolkit';
import {AppError} from '../../../domain/core/errors';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {validateInput} from '../../../domain/core/validation';
import {getFieldSchemas, getRequiredFields} from '../../../domain/importExport/importEntities';
import type {ImportTarget, RowProblem} from '../../../domain/importExport/importOperations';
import type {RowValues} from '../../../domain/importExport/importValues';
import {DECIMAL_MARKS, parseNumberText} from '../../../domain/importExport/numberText';
import {createProblem, toProblem, type CheckedRow} from '../problems';
import type {HeadedColumn} from './numberColumns';
import {readCell} from './readCell';
import {getCellExcerpt, getCellText, isFilled, type Cell, type TableRow} from './table';

const MAX_PROBLEMS_PER_ROW = 3;
const ROWS_PER_TICK = 1000;

const TOTALS_LABELS = new Set(
  'total|totals|subtotal|grand total|sum|合计|总计|小计|合計|總計|total general|summe|gesamt|итого|всего'
    .split('|')
    .map(normalizeSearchText),
);

interface RowLayout {
  columns: readonly HeadedColumn[];
  /** Undefined for a file without headings. */
  headingCells: readonly Cell[] | undefined;
}

function isNumberText(text: string): boolean {
  return DECIMAL_MARKS.some(mark => parseNumberText(text, mark) !== null);
}

function isTotalsLabel(text: string): boolean {
  return TOTALS_LABELS.has(normalizeSearchText(text));
}

/** True for a row without an identifier of its own that holds only numbers and a word such as "Total". */
function isTotalsRow(cells: readonly Cell[], label: string): boolean {
  return (
    (label === '' || isTotalsLabel(label)) &&
    cells
      .map(cell => getCellText(cell))
      .every(text => text === '' || isTotalsLabel(text) || isNumberText(text))
  );
}

function findLayoutProblem(
  cells: readonly Cell[],
  label: string,
  {headingCells}: RowLayout,
): RowProblem | null {
  if (isTotalsRow(cells, label)) {
    return createProblem('importExport.totalsRow');
  }
  if (headingCells?.every((heading, index) => getCellText(heading) === getCellText(cells[index]))) {
    return createProblem('importExport.repeatedHeadings');
  }
  // An unquoted separator inside a value shifts the cells after it.
  return headingCells && cells.slice(headingCells.length).some(isFilled)
    ? createProblem('importExport.extraCells')
    : null;
}

/** Returns a function that turns a row's cells into validated values, or into the reasons why it cannot. */
function createRowReader(
  {entity, mode}: ImportTarget,
  layout: RowLayout,
): (row: TableRow) => CheckedRow {
  const requiredFields = getRequiredFields(entity, mode);
  const columns = [...getFieldSchemas(entity)].flatMap(([field, schema]) =>
    layout.columns
      .filter(column => column.field === field)
      .map(column => ({
        ...column,
        // Prices, units and carton sizes repeat, and validation is the slowest part of reading.
        readValue: memoize((cell: Cell): unknown => validateInput(schema, readCell(cell, column))),
      })),
  );
  const labelColumn = columns.find(column => column.field === requiredFields[0]);

  return ({rowNumber, cells}) => {
    const label = getCellExcerpt(labelColumn && cells[labelColumn.columnIndex]);
    const layoutProblem = findLayoutProblem(cells, label, layout);
    if (layoutProblem) {
      return {rowNumber, label, values: {}, problems: [layoutProblem]};
    }
    const values: RowValues = {};
    const problems: RowProblem[] = [];
    for (const {field, columnIndex, heading, readValue} of columns) {
      const cell = cells[columnIndex] ?? '';
      try {
        if (isFilled(cell)) {
          values[field] = readValue(cell);
        } else if (requiredFields.includes(field)) {
          throw new AppError('importExport.emptyCell');
        }
      } catch (error) {
        problems.push({
          ...toProblem(error),
          cell: {field, heading: getCellExcerpt(heading), text: getCellExcerpt(cell)},
        });
      }
    }
    return {rowNumber, label, values, problems: problems.slice(0, MAX_PROBLEMS_PER_ROW)};
  };
}

export async function readRows(
  rows: readonly TableRow[],
  target: ImportTarget,
  layout: RowLayout,
): Promise<CheckedRow[]> {
  const readRow = createRowReader(target, layout);
  const checkedRows: CheckedRow[] = [];
  for (const tickRows of chunk(rows, ROWS_PER_TICK)) {
    checkedRows.push(...tickRows.map(readRow));
    // The process also serves other requests, including the app's connection check.
    await setImmediate();
  }
  return checkedRows;
}
