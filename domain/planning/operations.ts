import type {CalendarDate, Period} from '../core/dates';
import type {Decimal} from '../core/decimal';
import {
  emptyInputSchema,
  idInputSchema,
  pageKeys,
  type EmptyInput,
  type IdInput,
  type Page,
  type PageInput,
} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createEnumSchema, createObjectSchema, idSchema, periodSchema} from '../core/schemas';
import {PLAN_STATUSES, type ProductionPlan} from '../production/records';
import type {DocumentLink} from '../registry/records';
import type {Supply} from '../stock/supplies';
import type {Buildable} from './buildable';
import type {UncoveredNeed} from './demand';
import type {PlanRow} from './planRows';
import type {MaterialStatus, Requirement} from './requirements';
import type {WorkCenterLoad} from './schedule';

export interface BoardRow extends PlanRow {
  forecastDate: CalendarDate;
  materialStatus: MaterialStatus;
  /** The work centers at which the plan has work left. */
  workCenterIds: string[];
}

export interface Board {
  /** Draft and released plans, soonest due first. */
  plans: BoardRow[];
  /** True when plans beyond MAX_OPEN_PLANS are left out. */
  isCapped: boolean;
  loads: WorkCenterLoad[];
  /** First-pass yield over the last 30 days. Null without inspections. */
  yieldPercent: Decimal | null;
  /** Zero for a role that does not plan production. */
  uncoveredNeedCount: number;
}

export interface ListPlansInput extends PageInput {
  status?: ProductionPlan['status'];
  productId?: string;
  /** Bounds the day on which the plan ended. */
  period?: Period;
  /** An exact plan number. Overrides the other filters. */
  number?: string;
}

export interface PlanDemandInput {
  shippingPlanId: string;
  productId: string;
}

export interface SupplyLink extends Pick<Supply, 'collection' | 'id' | 'number' | 'dueDate'> {
  skus: string[];
}

export interface PlanRequirements {
  /** Empty once the plan has ended. */
  lines: Requirement[];
  /** Null unless the plan is a draft with components. */
  buildable: Buildable | null;
  /** The open child plans and purchase plans raised for the plan. */
  supplies: SupplyLink[];
}

export const planningOperations = {
  'planning.getBoard': defineQuery<EmptyInput, Board>({
    input: emptyInputSchema,
    access: {modules: ['production']},
  }),
  'planning.listPlans': defineQuery<ListPlansInput, Page<PlanRow>>({
    input: createObjectSchema<ListPlansInput>({
      ...pageKeys,
      status: createEnumSchema(PLAN_STATUSES).optional(),
      productId: idSchema.optional(),
      period: periodSchema.optional(),
      number: idSchema.optional(),
    }).with('period', 'status'),
    access: {modules: ['production']},
  }),
  'planning.listDemand': defineQuery<EmptyInput, UncoveredNeed[]>({
    input: emptyInputSchema,
    access: {modules: ['production'], actions: ['planProduction']},
  }),
  /** Creates a draft plan for what is uncovered now. */
  'planning.planDemand': defineCommand<PlanDemandInput, SavedRecord>({
    input: createObjectSchema({shippingPlanId: idSchema, productId: idSchema}),
    access: {modules: ['production'], actions: ['planProduction']},
  }),
  'planning.getRequirements': defineQuery<IdInput, PlanRequirements>({
    input: idInputSchema,
    access: {modules: ['production'], target: {collection: 'productionPlans', relation: 'viewer'}},
  }),
  /** Returns the child plans and the purchase plan it created: none when nothing is short. */
  'planning.coverShortages': defineCommand<IdInput, DocumentLink[]>({
    input: idInputSchema,
    access: {
      actions: ['planProduction'],
      target: {collection: 'productionPlans', relation: 'viewer'},
    },
  }),
};
