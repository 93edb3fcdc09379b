import type {RecordDefinitions} from '../core/records';

export type SuppliersRecords = Record<never, never>;

export const suppliersRecords: RecordDefinitions<SuppliersRecords> = {};
