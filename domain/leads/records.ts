import type {RecordDefinitions} from '../core/records';

export type LeadsRecords = Record<never, never>;

export const leadsRecords: RecordDefinitions<LeadsRecords> = {};
