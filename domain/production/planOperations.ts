import type {CalendarDate} from '../core/dates';
import {
  idInputSchema,
  idKeys,
  reasonInputSchema,
  reasonKeys,
  versionedInputSchema,
  versionedKeys,
  type IdInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  countSchema,
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  quantitySchema,
} from '../core/schemas';
import {SETTLEMENTS, type Settlement} from './materials';
import type {PlanDetail} from './replies';

export interface RescheduleInput extends VersionedInput {
  dueDate: CalendarDate;
}

export interface SavePlanInput extends RescheduleInput {
  productId: string;
  quantity: number;
  warehouseId: string;
}

export interface AssignInput extends IdInput {
  /** Null assigns every step that has work left. */
  stepIndex: number | null;
  /** Null offers the work to every worker. */
  assigneeId: string | null;
}

export interface CloseEarlyInput extends ReasonInput {
  leftovers: Settlement;
}

const PLANNER_ACCESS: AccessRule = {
  actions: ['planProduction'],
  target: {collection: 'productionPlans', relation: 'viewer'},
};

const versionedCommand = defineCommand<VersionedInput, SavedRecord>({
  input: versionedInputSchema,
  access: PLANNER_ACCESS,
});

const reasonCommand = defineCommand<ReasonInput, SavedRecord>({
  input: reasonInputSchema,
  access: PLANNER_ACCESS,
});

export const planOperations = {
  'production.get': defineQuery<IdInput, PlanDetail>({
    input: idInputSchema,
    access: {target: {collection: 'productionPlans', relation: 'viewer'}},
  }),
  'production.save': defineCommand<SavePlanInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      productId: idSchema,
      quantity: quantitySchema,
      dueDate: dateSchema,
      warehouseId: idSchema,
    }),
    access: {
      modules: ['production'],
      actions: ['planProduction'],
      target: {collection: 'productionPlans', relation: 'team', allowsCreate: true},
    },
    isQueueable: true,
  }),
  'production.release': versionedCommand,
  'production.reschedule': defineCommand<RescheduleInput, SavedRecord>({
    input: createObjectSchema({...versionedKeys, dueDate: dateSchema}),
    access: {
      actions: ['planProduction'],
      target: {collection: 'productionPlans', relation: 'owner'},
    },
  }),
  'production.assign': defineCommand<AssignInput, SavedRecord>({
    input: createObjectSchema({
      ...idKeys,
      stepIndex: countSchema.allow(null),
      assigneeId: idSchema.allow(null),
    }),
    access: PLANNER_ACCESS,
  }),
  /** Returns the new draft. */
  'production.topUp': versionedCommand,
  'production.declineTopUp': reasonCommand,
  'production.keepForStock': versionedCommand,
  'production.cancel': reasonCommand,
  'production.closeEarly': defineCommand<CloseEarlyInput, SavedRecord>({
    input: createObjectSchema({...reasonKeys, leftovers: createEnumSchema(SETTLEMENTS)}),
    access: PLANNER_ACCESS,
  }),
};
