import {pick, sumBy} from 'es-toolkit';
import type {ProductLine} from '../core/productLines';
import type {Unit} from '../core/units';
import type {StockDoc} from './records';

/** What a list row or an inbox card says about a document's lines. */
export interface LineSummary {
  lineCount: number;
  /** The name of the first line's product. */
  productName: string;
  quantity: number;
  /** Null when the lines are counted in different units, so that `quantity` has no single meaning. */
  unit: Unit | null;
}

export function summarizeLines(lines: readonly ProductLine[]): LineSummary {
  const [firstLine] = lines;
  return {
    lineCount: lines.length,
    productName: firstLine?.name ?? '',
    quantity: sumBy(lines, line => line.quantity),
    unit: firstLine && lines.every(line => line.unit === firstLine.unit) ? firstLine.unit : null,
  };
}

const ROW_FIELDS = [
  'id',
  'number',
  'kind',
  'status',
  'date',
  'warehouseId',
  'source',
  'partyName',
  'rejectionReason',
  'reversal',
  'pendingSteps',
] as const;

export type StockDocRow = Pick<StockDoc, (typeof ROW_FIELDS)[number]> & LineSummary;

export function toStockDocRow(note: StockDoc): StockDocRow {
  return {...pick(note, ROW_FIELDS), ...summarizeLines(note.lines)};
}
