import type {CalendarDate, Period} from '../core/dates';
import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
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
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import type {ProductLine} from '../core/productLines';
import type {SavedRecord} from '../core/records';
import {
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  periodSchema,
} from '../core/schemas';
import type {MoneyDocRow} from '../finance/moneyDocRow';
import type {DocumentLink} from '../registry/records';
import type {StockDocRow} from '../stockDocs/rows';
import {
  planIdsSchema,
  receiveSchema,
  savePurchaseOrderSchema,
  savePurchasePlanSchema,
  type ReceiveInput,
  type SavePurchaseOrderInput,
  type SavePurchasePlanInput,
} from './inputs';
import {
  PURCHASE_ORDER_STATUSES,
  PURCHASE_PLAN_STATUSES,
  type PurchaseOrder,
  type PurchasePlan,
  type PurchasePlanStatus,
} from './records';
import type {PurchaseOrderRow, PurchasePlanRow} from './rows';

export interface PurchasePlanDetail {
  plan: PurchasePlan;
  orders: PurchaseOrderRow[];
}

/** What a new order starts from: the unordered lines of its plans, merged. */
export interface MergedPlans {
  plans: DocumentLink[];
  lines: ProductLine[];
  /** Null without plans. */
  warehouseId: string | null;
  /** The earliest among the plans. */
  dueDate: CalendarDate | null;
}

export const PURCHASE_ORDER_FILTERS = ['undelivered', ...PURCHASE_ORDER_STATUSES] as const;

export interface ListPurchaseOrdersInput extends PageInput {
  status?: (typeof PURCHASE_ORDER_FILTERS)[number];
  /** Bounds the day on which the order was placed. */
  period?: Period;
  supplierId?: string;
}

export interface PurchaseOrderDetail {
  order: PurchaseOrder;
  paidPurchaseAmount: Decimal;
  moneyDocs: MoneyDocRow[];
  deliveries: StockDocRow[];
}

export interface RescheduleDeliveryInput extends VersionedInput {
  expectedDate: CalendarDate;
}

const PLAN_TARGET: Target = {collection: 'purchasePlans', relation: 'viewer'};
const ORDER_TARGET: Target = {collection: 'purchaseOrders', relation: 'viewer'};
const BUYER_ACCESS: AccessRule = {actions: ['purchase'], target: ORDER_TARGET};

const planOperations = {
  'purchasing.listPlans': defineQuery<
    PageInput & {status?: PurchasePlanStatus},
    Page<PurchasePlanRow>
  >({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(PURCHASE_PLAN_STATUSES).optional(),
    }),
    access: {modules: ['purchasing']},
  }),
  'purchasing.getPlan': defineQuery<IdInput, PurchasePlanDetail>({
    input: idInputSchema,
    access: {target: PLAN_TARGET},
  }),
  'purchasing.savePlan': defineCommand<SavePurchasePlanInput, SavedRecord>({
    input: savePurchasePlanSchema,
    access: {
      modules: ['purchasing'],
      actions: ['purchase', 'stockOrders'],
      target: {collection: 'purchasePlans', relation: 'owner', allowsCreate: true},
    },
  }),
  /** Gives up whatever of the plan has not been ordered. */
  'purchasing.cancelPlan': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: {
      actions: ['purchase', 'stockOrders', 'planProduction'],
      target: {collection: 'purchasePlans', relation: 'team'},
    },
  }),
  'purchasing.acknowledgeArrival': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: {target: {collection: 'purchasePlans', relation: 'owner'}},
  }),
  'purchasing.mergePlans': defineQuery<{planIds: string[]}, MergedPlans>({
    input: createObjectSchema({planIds: planIdsSchema}),
    access: {modules: ['purchasing'], actions: ['purchase']},
  }),
};

const orderOperations = {
  'purchasing.listOrders': defineQuery<ListPurchaseOrdersInput, Page<PurchaseOrderRow>>({
    input: createObjectSchema<ListPurchaseOrdersInput>({
      ...pageKeys,
      status: createEnumSchema(PURCHASE_ORDER_FILTERS).optional(),
      period: periodSchema.optional(),
      supplierId: idSchema.optional(),
    }).without('supplierId', ['status', 'period']),
    access: {modules: ['purchasing']},
  }),
  'purchasing.getOrder': defineQuery<IdInput, PurchaseOrderDetail>({
    input: idInputSchema,
    access: {target: ORDER_TARGET},
  }),
  /** Places an order, or edits one that has no delivery yet. */
  'purchasing.saveOrder': defineCommand<SavePurchaseOrderInput, SavedRecord>({
    input: savePurchaseOrderSchema,
    access: {
      modules: ['purchasing'],
      actions: ['purchase'],
      target: {collection: 'purchaseOrders', relation: 'owner', allowsCreate: true},
    },
  }),
  /** Returns the pending inbound note. */
  'purchasing.receive': defineCommand<ReceiveInput, SavedRecord>({
    input: receiveSchema,
    access: {actions: ['receiveGoods'], target: ORDER_TARGET},
  }),
  'purchasing.resendPayments': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: BUYER_ACCESS,
  }),
  /** Gives up a supplier's refund that finance reported as not received, such as a forfeited deposit. */
  'purchasing.withdrawRefund': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: BUYER_ACCESS,
  }),
  'purchasing.reschedule': defineCommand<RescheduleDeliveryInput, SavedRecord>({
    input: createObjectSchema({...versionedKeys, expectedDate: dateSchema}),
    access: {...BUYER_ACCESS, target: {...ORDER_TARGET, relation: 'owner'}},
  }),
  'purchasing.closeOrder': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: BUYER_ACCESS,
  }),
  'purchasing.closeOrderShort': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: BUYER_ACCESS,
  }),
  'purchasing.cancelOrder': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: BUYER_ACCESS,
  }),
};

export const purchasingOperations = {...planOperations, ...orderOperations};
