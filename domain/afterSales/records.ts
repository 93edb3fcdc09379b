import type {RecordDefinitions} from '../core/records';

export type AfterSalesRecords = Record<never, never>;

export const afterSalesRecords: RecordDefinitions<AfterSalesRecords> = {};
