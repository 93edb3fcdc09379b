import type {RecordDefinitions} from '../core/records';

export type QualityRecords = Record<never, never>;

export const qualityRecords: RecordDefinitions<QualityRecords> = {};
