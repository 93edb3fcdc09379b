import type {RecordDefinitions} from '../core/records';

export type FinanceRecords = Record<never, never>;

export const financeRecords: RecordDefinitions<FinanceRecords> = {};
