import type {RecordDefinitions} from '../core/records';

export type StorefrontRecords = Record<never, never>;

export const storefrontRecords: RecordDefinitions<StorefrontRecords> = {};
