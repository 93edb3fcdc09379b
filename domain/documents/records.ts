import type {RecordDefinitions} from '../core/records';

export type DocumentsRecords = Record<never, never>;

export const documentsRecords: RecordDefinitions<DocumentsRecords> = {};
