import type {Period} from '../core/dates';
import {
  idInputSchema,
  idKeys,
  pageKeys,
  versionedInputSchema,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import type {ProductLine} from '../core/productLines';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  periodSchema,
} from '../core/schemas';
import type {LotQuantity} from '../stock/records';
import {quantitiesInputSchema, type QuantitiesInput} from '../stockDocs/operations';
import type {StockDocRow} from '../stockDocs/rows';
import {SHIPPING_STATUSES, type ShippingPlan} from './records';
import type {ShippingPlanRow} from './rows';

/** 'open' selects the plans that are still to ship. */
export const SHIPPING_FILTERS = ['open', ...SHIPPING_STATUSES] as const;

export type ShippingFilter = (typeof SHIPPING_FILTERS)[number];

export interface ListShippingPlansInput extends PageInput {
  status?: ShippingFilter;
  /** Bounds the day of shipment. Applies only with the status 'shipped'. */
  period?: Period;
}

/** One product of a plan, with its lines added up. */
export interface StockingLine extends ProductLine {
  lockedQuantity: number;
  /** In the plan's warehouse. */
  availableQuantity: number;
  /** Available in the other warehouses. */
  elsewhereQuantity: number;
  hasRoute: boolean;
  unitsPerCarton: number | null;
  /** The lots that the locked quantity would be issued from. */
  lots: LotQuantity[];
}

export interface ShippingPlanDetail {
  plan: ShippingPlan;
  stockingLines: StockingLine[];
  outbound: StockDocRow | null;
  /** The order's other plans. */
  relatedPlans: ShippingPlanRow[];
}

export type ShippingSchedule = Pick<ShippingPlan, 'warehouseId' | 'shipDate'>;

export interface CoverShortfallInput extends IdInput {
  /** Defaults to every short product. */
  productIds?: string[];
}

export const scheduleKeys = {warehouseId: idSchema, shipDate: dateSchema};
const coverShortfallSchema = createObjectSchema<CoverShortfallInput>({
  ...idKeys,
  productIds: createArraySchema(idSchema, LIMITS.documentLines).min(1).optional(),
});

const PLAN_TARGET: Target = {collection: 'shippingPlans', relation: 'viewer'};
const CLERK_ACCESS: AccessRule = {actions: ['stockOrders'], target: PLAN_TARGET};

export const shippingOperations = {
  'shipping.list': defineQuery<ListShippingPlansInput, Page<ShippingPlanRow>>({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(SHIPPING_FILTERS).optional(),
      period: periodSchema.optional(),
    }),
    access: {modules: ['shipping']},
  }),
  'shipping.get': defineQuery<IdInput, ShippingPlanDetail>({
    input: idInputSchema,
    access: {target: PLAN_TARGET},
  }),
  /** The plans in scope that lock the product `id`, earliest first. Each row counts that product alone. */
  'shipping.listLocks': defineQuery<IdInput, {plans: ShippingPlanRow[]}>({
    input: idInputSchema,
    access: {modules: ['shipping'], target: {collection: 'stock', relation: 'viewer'}},
  }),
  /** `id` is the order. */
  'shipping.createPlan': defineCommand<IdInput & ShippingSchedule, SavedRecord>({
    input: createObjectSchema({...idKeys, ...scheduleKeys}),
    access: {actions: ['sell', 'stockOrders'], target: {collection: 'orders', relation: 'viewer'}},
  }),
  'shipping.reschedule': defineCommand<VersionedInput & ShippingSchedule, SavedRecord>({
    input: createObjectSchema({...versionedKeys, ...scheduleKeys}),
    access: {actions: ['sell', 'stockOrders'], target: PLAN_TARGET},
  }),
  /** Locks what is available of whatever the plan still needs. */
  'shipping.stock': defineCommand<IdInput, SavedRecord & {isReady: boolean}>({
    input: idInputSchema,
    access: CLERK_ACCESS,
  }),
  'shipping.releaseLocks': defineCommand<QuantitiesInput, SavedRecord>({
    input: quantitiesInputSchema,
    access: CLERK_ACCESS,
  }),
  /** Returns the new plan, or none when the shortfall is already covered. */
  'shipping.generatePurchasePlan': defineCommand<CoverShortfallInput, {plans: SavedRecord[]}>({
    input: coverShortfallSchema,
    access: CLERK_ACCESS,
  }),
  /** Returns one new plan for each short product that has a route. */
  'shipping.generateProductionPlans': defineCommand<CoverShortfallInput, {plans: SavedRecord[]}>({
    input: coverShortfallSchema,
    access: CLERK_ACCESS,
  }),
  /** Creates the outbound note, or sends the rejected one again. Returns the note. */
  'shipping.raiseOutbound': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: CLERK_ACCESS,
  }),
  /** Moves what is not locked to a backorder plan and raises the outbound note for the rest. */
  'shipping.shipReady': defineCommand<
    VersionedInput,
    {note: SavedRecord; backorder: SavedRecord | null}
  >({
    input: versionedInputSchema,
    access: CLERK_ACCESS,
  }),
};
