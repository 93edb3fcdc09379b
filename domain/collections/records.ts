import type {RecordDefinitions} from '../core/records';

export type CollectionsRecords = Record<never, never>;

export const collectionsRecords: RecordDefinitions<CollectionsRecords> = {};
