import {pick} from 'es-toolkit';
import {summarizeLines, type LineSummary} from '../core/lineSummary';
import type {StockDoc} from './records';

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
