import type {RecordDefinitions} from '../core/records';

export type AnalysisRecords = Record<never, never>;

export const analysisRecords: RecordDefinitions<AnalysisRecords> = {};
