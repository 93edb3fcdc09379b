import Joi from 'joi';
import type {Decimal} from '../core/decimal';
import {versionedKeys, type VersionedInput} from '../core/inputs';
import {
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  priceSchema,
  versionSchema,
} from '../core/schemas';
import {ROUTE_LIMITS} from './limits';
import {
  AQL_LEVELS,
  WORKSHOP_ID,
  type BomLine,
  type QualityCheck,
  type RouteStep,
  type WorkCenter,
  type WorkshopSettings,
} from './records';

export interface RouteStepInput extends Omit<RouteStep, 'laborRate'> {
  /** Ignored for a role that cannot see labor rates. */
  laborRate?: Decimal;
}

export type BomLineInput = Pick<BomLine, 'id' | 'productId' | 'stepId' | 'quantityPerUnit'>;

/** `id` is the product's. */
export interface SaveRouteInput extends VersionedInput {
  steps: RouteStepInput[];
  bom: BomLineInput[];
}

export type VersionedWorkshop = VersionedInput & WorkshopSettings;

const MAX_DECIMAL_VALUE = 1_000_000;

export const labelSchema = Joi.string().trim().max(ROUTE_LIMITS.labelLength);

const toleranceSchema = createDecimalSchema({
  decimalPlaces: 4,
  min: -MAX_DECIMAL_VALUE,
  max: MAX_DECIMAL_VALUE,
}).allow(null);

const qualityCheckSchema = createObjectSchema<QualityCheck>({
  id: idSchema,
  name: labelSchema,
  kind: createEnumSchema(['measure', 'yesNo']),
  min: toleranceSchema,
  max: toleranceSchema,
  unitLabel: Joi.string().trim().allow('').max(12),
});

export const routeStepSchema = createObjectSchema<RouteStepInput>({
  id: idSchema,
  name: labelSchema,
  workCenterId: idSchema.allow(null),
  minutesPerUnit: createDecimalSchema({decimalPlaces: 4, min: 0, max: 10_000}),
  laborRate: priceSchema.optional(),
  instructions: Joi.string().trim().allow('').max(ROUTE_LIMITS.instructionsLength),
  needsInspection: Joi.boolean(),
  aql: createEnumSchema(AQL_LEVELS).allow(null),
  checks: createArraySchema(qualityCheckSchema, ROUTE_LIMITS.checksPerStep).unique('id'),
});

export const quantityPerUnitSchema = createDecimalSchema({
  decimalPlaces: 6,
  min: '0.000001',
  max: MAX_DECIMAL_VALUE,
});

const bomLineSchema = createObjectSchema<BomLineInput>({
  id: idSchema,
  productId: idSchema,
  stepId: idSchema,
  quantityPerUnit: quantityPerUnitSchema,
});

export const saveRouteSchema = createObjectSchema<SaveRouteInput>({
  ...versionedKeys,
  steps: createArraySchema(routeStepSchema, ROUTE_LIMITS.steps).min(1).unique('id'),
  bom: createArraySchema(bomLineSchema, ROUTE_LIMITS.bomLines).unique('id'),
});

export const workCenterSchema = createObjectSchema<WorkCenter>({
  id: idSchema,
  name: labelSchema,
  minutesPerDay: Joi.number().integer().min(1).max(MAX_DECIMAL_VALUE),
});

export const saveWorkshopSchema = createObjectSchema<VersionedWorkshop>({
  id: createEnumSchema([WORKSHOP_ID]),
  version: versionSchema,
  workCenters: createArraySchema(workCenterSchema, ROUTE_LIMITS.workCenters)
    .unique('id')
    .unique('name'),
  workingWeekdays: createArraySchema(Joi.number().integer().min(0).max(6), 7).min(1).unique(),
  defectReasons: createArraySchema(labelSchema, ROUTE_LIMITS.defectReasons).min(1).unique(),
});
