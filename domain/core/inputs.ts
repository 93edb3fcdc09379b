import Joi from 'joi';
import type {Period} from './dates';
import type {Decimal} from './decimal';
import {
  createObjectSchema,
  idSchema,
  periodSchema,
  reasonSchema,
  versionSchema,
  type SchemaKeys,
} from './schemas';

export type EmptyInput = Record<never, never>;

export interface IdInput {
  id: string;
}

/** `version` is the one the user saw. In a save, 0 creates the record. */
export interface VersionedInput extends IdInput {
  version: number;
}

export interface ReasonInput extends VersionedInput {
  reason: string;
}

export interface PeriodInput {
  period: Period;
}

/** The sort value and id of the last row of the previous page. */
export interface Cursor {
  sortValue: string | number;
  id: string;
}

export interface PageInput {
  cursor?: Cursor;
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: Cursor | null;
}

export interface ListTotals {
  count: number;
  amount: Decimal;
  /** True when only the first LIMITS.totalledRows rows are included. */
  isCapped: boolean;
}

export const idKeys: SchemaKeys<IdInput> = {id: idSchema};
export const versionedKeys: SchemaKeys<VersionedInput> = {...idKeys, version: versionSchema};
export const reasonKeys: SchemaKeys<ReasonInput> = {...versionedKeys, reason: reasonSchema};
export const pageKeys: SchemaKeys<PageInput> = {
  cursor: createObjectSchema<Cursor>({
    sortValue: Joi.alternatives(Joi.string().allow('').max(1000), Joi.number()),
    id: idSchema,
  }).optional(),
};

export const emptyInputSchema = createObjectSchema<EmptyInput>({});
export const idInputSchema = createObjectSchema<IdInput>(idKeys);
export const versionedInputSchema = createObjectSchema<VersionedInput>(versionedKeys);
export const reasonInputSchema = createObjectSchema<ReasonInput>(reasonKeys);
export const pageInputSchema = createObjectSchema<PageInput>(pageKeys);
export const periodInputSchema = createObjectSchema<PeriodInput>({period: periodSchema});
