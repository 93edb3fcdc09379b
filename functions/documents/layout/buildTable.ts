import {sumBy} from 'es-toolkit';
import {CELL_PADDING, formatCell, PAGE_WIDTH, type Cell, type Table} from './documentLayout';
import {estimateTextWidth} from './textMetrics';

const MAX_TEXT_WIDTH = 110;
const MIN_DESCRIPTION_WIDTH = 120;
const BOLD_WIDTH_RATIO = 1.08;

export interface ColumnDefinition<Row> {
  label: string;
  /** Codes and figures never wrap. The one description takes the width that the others leave. */
  role: 'text' | 'description' | 'code' | 'figure';
  getCell: (row: Row, index: number) => Cell;
  total?: Cell;
}

function measureColumn<Row>(
  {label, role, total = ''}: ColumnDefinition<Row>,
  cells: Cell[],
): number {
  if (role === 'description') {
    return MIN_DESCRIPTION_WIDTH;
  }
  const contentWidth = Math.max(
    ...label.split(' ').map(word => estimateTextWidth(word) * BOLD_WIDTH_RATIO),
    ...[...cells, total].map(cell => estimateTextWidth(formatCell(cell))),
  );
  return (
    Math.ceil(role === 'text' ? Math.min(contentWidth, MAX_TEXT_WIDTH) : contentWidth) +
    2 * CELL_PADDING
  );
}

/** Sizes the columns to their content, and leaves out those that are empty in every row. */
export function buildTable<Row>(rows: readonly Row[], definitions: ColumnDefinition<Row>[]): Table {
  const columns = definitions
    .map(definition => {
      const cells = rows.map(definition.getCell);
      return {...definition, cells, width: measureColumn(definition, cells)};
    })
    .filter(({cells}) => cells.some(cell => cell !== ''));
  const remainingWidth = PAGE_WIDTH - sumBy(columns, column => column.width);
  const flexibleColumns = columns.filter(
    ({role}) => role === 'description' || (role === 'text' && remainingWidth < 0),
  );
  const scale = 1 + remainingWidth / sumBy(flexibleColumns, column => column.width);
  return {
    columns: columns.map(column => ({
      label: column.label,
      isNumeric: column.role === 'figure',
      width: flexibleColumns.includes(column) ? column.width * scale : column.width,
    })),
    rows: rows.map((_row, index) => columns.map(({cells}) => cells[index] ?? '')),
    totals: columns.map(({total = ''}) => total),
  };
}
