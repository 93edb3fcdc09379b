import type {CalendarDate} from '../core/dates';
import type {RecordDefinitions, StoredRecord} from '../core/records';

/** Units inspected for the first time at a step, and those of them that passed. */
export type YieldCounts = {inspectedQuantity: number; passedQuantity: number};

export type DefectCounts = {scrappedQuantity: number; reworkQuantity: number};

export type OutputTotals = YieldCounts & {
  /** Rework included. */
  reportedQuantity: number;
  earningsCents: number;
};

/** The maps are absent until they have an entry, which a reversal can return to zero. See dayTotals.ts for their keys. */
export type DayTotals = OutputTotals & {
  steps?: Record<string, YieldCounts>;
  defects?: Record<string, DefectCounts>;
};

/** The totals of one worker's batches on one day, so that a period report reads no batch. */
export interface ProductionDay extends StoredRecord, DayTotals {
  date: CalendarDate;
  workerId: string;
}

export interface QualityRecords {
  productionDays: ProductionDay;
}

export const qualityRecords: RecordDefinitions<QualityRecords> = {
  productionDays: {modules: [], isScoped: false, unindexedFields: ['steps', 'defects']},
};
