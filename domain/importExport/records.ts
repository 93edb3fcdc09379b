import type {RecordDefinitions} from '../core/records';

export type ImportExportRecords = Record<never, never>;

export const importExportRecords: RecordDefinitions<ImportExportRecords> = {};
