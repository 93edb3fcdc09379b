import Joi from 'joi';
import type {Period} from '../core/dates';
import {
  idInputSchema,
  pageInputSchema,
  pageKeys,
  reasonInputSchema,
  versionedInputSchema,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  countSchema,
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  nameSchema,
  periodSchema,
  quantitySchema,
} from '../core/schemas';
import {ROUTE_LIMITS} from '../routes/limits';
import type {InspectionEntry} from './inspectionFindings';
import {SETTLEMENTS, type Settlement} from './materials';
import {DISPOSITIONS, type CheckResult, type Defect} from './records';
import type {BatchDetail, BatchRow, OutputPage} from './replies';

export const INSPECTION_LIMITS = {defects: 30, readings: 200} as const;

export interface InspectInput extends VersionedInput, InspectionEntry {
  /** Defaults to 'return'. */
  leftovers?: Settlement;
}

export interface ListOutputInput extends PageInput {
  period: Period;
  /** Defaults to the caller. */
  workerId?: string;
}

export const defectSchema = createObjectSchema<Defect>({
  reason: nameSchema,
  quantity: quantitySchema,
  disposition: createEnumSchema(DISPOSITIONS),
});

export const readingSchema = createDecimalSchema({
  decimalPlaces: 4,
  min: -LIMITS.quantity,
  max: LIMITS.quantity,
});

const checkResultSchema = createObjectSchema<CheckResult>({
  checkId: idSchema,
  readings: createArraySchema(readingSchema, INSPECTION_LIMITS.readings),
  isConforming: Joi.boolean().allow(null),
});

const INSPECTOR_ACCESS: AccessRule = {
  actions: ['inspect'],
  target: {collection: 'batches', relation: 'viewer'},
};

export const batchOperations = {
  'production.getBatch': defineQuery<IdInput, BatchDetail>({
    input: idInputSchema,
    access: {target: {collection: 'batches', relation: 'viewer'}},
  }),
  'production.listPendingBatches': defineQuery<PageInput, Page<BatchRow>>({
    input: pageInputSchema,
    access: {modules: ['production']},
  }),
  'production.listOutput': defineQuery<ListOutputInput, OutputPage>({
    input: createObjectSchema({...pageKeys, period: periodSchema, workerId: idSchema.optional()}),
    access: {modules: ['production']},
  }),
  'production.undoReport': defineCommand<VersionedInput, null>({
    input: versionedInputSchema,
    access: {actions: ['produce'], target: {collection: 'batches', relation: 'owner'}},
  }),
  /** Undoes another member's report. */
  'production.rejectReport': defineCommand<ReasonInput, null>({
    input: reasonInputSchema,
    access: {...INSPECTOR_ACCESS, actions: ['inspect', 'planProduction']},
  }),
  'production.inspectBatch': defineCommand<InspectInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      passedQuantity: countSchema.optional(),
      failedQuantity: countSchema.optional(),
      defects: createArraySchema(defectSchema, INSPECTION_LIMITS.defects).optional(),
      checkResults: createArraySchema(checkResultSchema, ROUTE_LIMITS.checksPerStep).optional(),
      sampleDefectiveCount: countSchema.allow(null).optional(),
      isFullyChecked: Joi.boolean().optional(),
      leftovers: createEnumSchema(SETTLEMENTS).optional(),
    }),
    access: INSPECTOR_ACCESS,
  }),
  'production.reverseInspection': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: INSPECTOR_ACCESS,
  }),
};
