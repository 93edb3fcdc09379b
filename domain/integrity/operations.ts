import {pageKeys, type PageInput} from '../core/inputs';
import {defineQuery} from '../core/operation';
import {countSchema, createEnumSchema, createObjectSchema} from '../core/schemas';
import type {Finding} from './findings';

export const CHECK_NAMES = [
  'ledger',
  'locks',
  'production',
  'collections',
  'shipments',
  'purchasing',
  'reports',
  'tasks',
] as const;

export type CheckName = (typeof CHECK_NAMES)[number];

/** A check scans one or more collections in turn. `cursor` is the position within the scan at `scanIndex`. */
export interface CheckPosition extends PageInput {
  scanIndex: number;
}

export interface CheckPageInput extends CheckPosition {
  check: CheckName;
}

export interface CheckPage {
  findings: Finding[];
  checkedCount: number;
  /** The number of records that the whole check covers. Null after the first page. */
  totalCount: number | null;
  /** Null on the last page. */
  nextPosition: CheckPosition | null;
}

export const integrityOperations = {
  'integrity.checkPage': defineQuery<CheckPageInput, CheckPage>({
    input: createObjectSchema({
      ...pageKeys,
      check: createEnumSchema(CHECK_NAMES),
      scanIndex: countSchema,
    }),
    access: {actions: ['administer']},
  }),
};
