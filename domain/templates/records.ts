import type {RecordDefinitions} from '../core/records';

export type TemplatesRecords = Record<never, never>;

export const templatesRecords: RecordDefinitions<TemplatesRecords> = {};
