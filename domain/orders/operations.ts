import {pick} from 'es-toolkit';
import {installmentsSchema, type Installment} from '../collections/installments';
import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
  reasonInputSchema,
  versionedKeys,
  type IdInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
} from '../core/schemas';
import {CHANNELS, type Channel} from '../leads/channels';
import {scheduleKeys, type ShippingSchedule} from '../shipping/operations';
import {CONTAINER_TYPES, type ContainerSize} from './containers';
import type {CustomerInsight} from './customerInsight';
import type {OrderDetail} from './orderDetail';
import type {Margin} from './pricing';
import {ORDER_STATUSES, type Order} from './records';
import {
  createLinesSchema,
  salesHeaderKeys,
  salesLineKeys,
  salesTermsKeys,
  SHIPPING_DETAIL_FIELDS,
  type SalesDocumentInput,
  type SalesLineInput,
  type ShippingDetails,
} from './salesInput';
import {SALES_ROW_FIELDS, salesListKeys, type SalesListInput, type SalesPage} from './salesList';

const MAX_ORDER_TEAM_SIZE = 20;

/** 'booked' selects closed and completed orders, which are the ones that reports count. */
export const ORDER_STATUS_FILTERS = [...ORDER_STATUSES, 'booked'] as const;

export interface ListOrdersInput extends SalesListInput {
  status?: (typeof ORDER_STATUS_FILTERS)[number];
  channel?: Channel;
  productId?: string;
}

export const ORDER_ROW_FIELDS = [
  ...SALES_ROW_FIELDS,
  'channel',
  'closedDate',
  'collected',
  'totalCost',
] as const;

export interface OrderListRow extends Pick<Order, (typeof ORDER_ROW_FIELDS)[number]>, Margin {
  outstanding: Decimal;
}

/** A null plan is left for later, and the owner gets a task for it. */
export interface CloseDealInput
  extends VersionedInput, Pick<Order, 'exchangeRate' | 'paymentTerms'> {
  installments: Installment[] | null;
  shipment: ShippingSchedule | null;
}

export interface ClosedDeal extends SavedRecord {
  shippingPlanId: string | null;
  collectionItemIds: string[];
}

const OWNER_ACCESS: AccessRule = {
  modules: ['orders'],
  actions: ['sell'],
  target: {collection: 'orders', relation: 'owner'},
};

export const ordersOperations = {
  'orders.list': defineQuery<ListOrdersInput, SalesPage<OrderListRow>>({
    input: createObjectSchema<ListOrdersInput>({
      ...salesListKeys,
      status: createEnumSchema(ORDER_STATUS_FILTERS).optional(),
      channel: createEnumSchema(CHANNELS).optional(),
      productId: idSchema.optional(),
    }).oxor('customerId', 'channel', 'productId'),
    access: {modules: ['orders']},
  }),
  'orders.get': defineQuery<IdInput, OrderDetail>({
    input: idInputSchema,
    access: {target: {collection: 'orders', relation: 'viewer'}},
  }),
  /** What the editor shows about the customer `id`. */
  'orders.getCustomerInsight': defineQuery<IdInput, CustomerInsight>({
    input: idInputSchema,
    access: {modules: ['quotes', 'orders'], target: {collection: 'customers', relation: 'viewer'}},
  }),
  'orders.save': defineCommand<SalesDocumentInput, SavedRecord>({
    input: createObjectSchema({
      ...salesHeaderKeys,
      lines: createLinesSchema(createObjectSchema<SalesLineInput>(salesLineKeys)),
    }),
    access: {
      ...OWNER_ACCESS,
      target: {collection: 'orders', relation: 'owner', allowsCreate: true},
    },
    isQueueable: true,
  }),
  'orders.closeDeal': defineCommand<CloseDealInput, ClosedDeal>({
    input: createObjectSchema({
      ...versionedKeys,
      exchangeRate: salesTermsKeys.exchangeRate,
      paymentTerms: salesTermsKeys.paymentTerms,
      installments: installmentsSchema.allow(null),
      shipment: createObjectSchema<ShippingSchedule>(scheduleKeys).allow(null),
    }),
    access: {...OWNER_ACCESS, target: {collection: 'orders', relation: 'viewer'}},
  }),
  'orders.saveShippingDetails': defineCommand<VersionedInput & ShippingDetails, SavedRecord>({
    input: createObjectSchema({...versionedKeys, ...pick(salesTermsKeys, SHIPPING_DETAIL_FIELDS)}),
    access: OWNER_ACCESS,
  }),
  'orders.setTeam': defineCommand<VersionedInput & {memberIds: string[]}, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      memberIds: createArraySchema(idSchema, MAX_ORDER_TEAM_SIZE).unique(),
    }),
    access: {actions: ['setOrderTeams'], target: {collection: 'orders', relation: 'viewer'}},
  }),
  'orders.cancel': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: OWNER_ACCESS,
  }),
  'orders.closeShort': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: OWNER_ACCESS,
  }),
  'orders.saveContainerSize': defineCommand<ContainerSize, null>({
    input: createObjectSchema({
      type: createEnumSchema(CONTAINER_TYPES),
      volumeM3: createDecimalSchema({decimalPlaces: 2, min: 1, max: 200}),
      payloadKg: createDecimalSchema({decimalPlaces: 0, min: 100, max: 100_000}),
    }),
    access: {modules: ['orders'], actions: ['sell']},
  }),
};
