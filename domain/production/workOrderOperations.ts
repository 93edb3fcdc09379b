import Joi from 'joi';
import {idInputSchema, idKeys, pageKeys, type IdInput, type PageInput} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  countSchema,
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  noteSchema,
  quantitySchema,
  reasonSchema,
  versionSchema,
} from '../core/schemas';
import {ROUTE_LIMITS} from '../routes/limits';
import type {MaterialQuantity} from './materials';
import type {WorkOrder} from './records';
import type {WorkOrderDetail, WorkOrderPage} from './replies';

export interface WorkFilter {
  queue: NonNullable<WorkOrder['queue']>;
  workCenterId?: string;
}

/** A stated `quantity` only adds and needs no `version`. Without it the command takes all that the user saw. */
export interface WorkInput extends IdInput {
  version?: number;
  quantity?: number;
}

export interface ReportInput extends WorkInput {
  isRework?: boolean;
}

export interface MaterialsInput extends IdInput {
  /** Lines with a zero quantity are ignored. */
  lines: MaterialQuantity[];
  reason: string;
}

const WORKER_ACCESS: AccessRule = {
  actions: ['produce'],
  target: {collection: 'workOrders', relation: 'viewer'},
};

const workKeys = {
  ...idKeys,
  version: versionSchema.optional(),
  quantity: quantitySchema.optional(),
};

const materialsKeys = {
  ...idKeys,
  lines: createArraySchema(
    createObjectSchema<MaterialQuantity>({materialId: idSchema, quantity: countSchema}),
    ROUTE_LIMITS.bomLines,
  ).unique('materialId'),
};

const materialsCommandWithReason = defineCommand<MaterialsInput, null>({
  input: createObjectSchema({...materialsKeys, reason: reasonSchema}),
  access: WORKER_ACCESS,
});

export const workOrderOperations = {
  'production.getWorkOrder': defineQuery<IdInput, WorkOrderDetail>({
    input: idInputSchema,
    access: {target: {collection: 'workOrders', relation: 'viewer'}},
  }),
  'production.listWorkOrders': defineQuery<PageInput & WorkFilter, WorkOrderPage>({
    input: createObjectSchema({
      ...pageKeys,
      queue: createEnumSchema(['ready', 'upcoming']),
      workCenterId: idSchema.optional(),
    }),
    access: {modules: ['production']},
  }),
  'production.drawMaterials': defineCommand<WorkInput, null>({
    input: createObjectSchema(workKeys),
    access: WORKER_ACCESS,
  }),
  'production.drawExtra': materialsCommandWithReason,
  'production.spoilMaterials': materialsCommandWithReason,
  'production.returnMaterials': defineCommand<MaterialsInput, null>({
    input: createObjectSchema({...materialsKeys, reason: noteSchema}),
    access: WORKER_ACCESS,
  }),
  /** Returns the new batch. */
  'production.reportOutput': defineCommand<ReportInput, SavedRecord>({
    input: createObjectSchema({...workKeys, isRework: Joi.boolean().optional()}),
    access: WORKER_ACCESS,
  }),
};
