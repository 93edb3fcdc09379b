import type {RecordDefinitions} from '../core/records';

export type PlanningRecords = Record<never, never>;

export const planningRecords: RecordDefinitions<PlanningRecords> = {};
