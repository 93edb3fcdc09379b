import Joi from 'joi';
import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
  idKeys,
  pageKeys,
  reasonInputSchema,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import type {LineSummary} from '../core/lineSummary';
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import {createProductQuantitiesSchema, type ProductQuantity} from '../core/productLines';
import type {SavedRecord} from '../core/records';
import {
  countSchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  positiveAmountSchema,
  reasonSchema,
} from '../core/schemas';
import {searchTextSchema} from '../core/nameSearch';
import type {MoneyDocRow} from '../finance/moneyDocRow';
import type {OrderListRow} from '../orders/operations';
import type {Order} from '../orders/records';
import type {StockDocRow} from '../stockDocs/rows';
import {GOODS_TYPES} from './cases';
import {
  AFTER_SALE_STATUSES,
  AFTER_SALE_TYPES,
  type AfterSale,
  type AfterSaleStatus,
  type AfterSaleType,
} from './records';
import type {ReturnableLine} from './returns';

export type AfterSaleRow = Omit<AfterSale, 'lines' | 'reason'> & LineSummary;

export interface ListAfterSalesInput extends PageInput {
  status?: AfterSaleStatus;
  orderId?: string;
}

export interface ListCompletedOrdersInput extends PageInput {
  /** An order number, or the start of a word in a customer's name. A search returns one page. */
  searchText?: string;
}

export interface AfterSaleDetail {
  afterSale: AfterSale;
  notes: StockDocRow[];
  moneyDocs: MoneyDocRow[];
  /** What the customer was charged for the goods of a received return that has no refund yet. Otherwise null. */
  returnedValue: Decimal | null;
  /** The case that refunds this return's goods. */
  refund: Pick<AfterSale, 'id' | 'number'> | null;
}

/** What a new case on one order may hold. */
export interface AfterSaleLimits {
  order: Pick<Order, 'id' | 'number' | 'customerName' | 'currency' | 'collected'>;
  /** The warehouse that the order last shipped from. */
  warehouseId: string;
  returnableLines: ReturnableLine[];
  refundableAmount: Decimal;
}

export const PAYERS = ['customer', 'company'] as const;

/** `id` is the order. The fields that `type` does not use are ignored, so that a form can switch between types. */
export interface OpenAfterSaleInput extends IdInput {
  type: AfterSaleType;
  reason: string;
  /** For a return and an exchange. */
  warehouseId?: string;
  lines?: ProductQuantity[];
  /** For a refund and a price difference. */
  amount?: Decimal;
  /** For a price difference, whose sign it gives. */
  payer?: (typeof PAYERS)[number];
  /** For a refund: the received return whose goods it pays back. */
  returnId?: string;
}

function requireForTypes(types: readonly AfterSaleType[], schema: Joi.Schema): Joi.Schema {
  return Joi.when('type', {
    is: Joi.valid(...types),
    then: schema,
    otherwise: Joi.any().optional().strip(),
  });
}

const CASE_TARGET: Target = {collection: 'afterSales', relation: 'viewer'};
const ORDER_SELLER_ACCESS: AccessRule = {
  modules: ['afterSales'],
  actions: ['sell'],
  target: {collection: 'orders', relation: 'viewer'},
};
const CASE_SELLER_ACCESS: AccessRule = {actions: ['sell'], target: CASE_TARGET};

export const afterSalesOperations = {
  'afterSales.list': defineQuery<ListAfterSalesInput, Page<AfterSaleRow>>({
    input: createObjectSchema<ListAfterSalesInput>({
      ...pageKeys,
      status: createEnumSchema(AFTER_SALE_STATUSES).optional(),
      orderId: idSchema.optional(),
    }).oxor('status', 'orderId'),
    access: {modules: ['afterSales']},
  }),
  /** Lists the completed orders, on which a case can be opened. */
  'afterSales.listOrders': defineQuery<ListCompletedOrdersInput, Page<OrderListRow>>({
    input: createObjectSchema({...pageKeys, searchText: searchTextSchema.optional()}),
    access: {modules: ['orders'], actions: ['sell']},
  }),
  'afterSales.get': defineQuery<IdInput, AfterSaleDetail>({
    input: idInputSchema,
    access: {target: CASE_TARGET},
  }),
  /** `id` is the order. */
  'afterSales.getLimits': defineQuery<IdInput, AfterSaleLimits>({
    input: idInputSchema,
    access: ORDER_SELLER_ACCESS,
  }),
  'afterSales.open': defineCommand<OpenAfterSaleInput, SavedRecord>({
    input: createObjectSchema({
      ...idKeys,
      type: createEnumSchema(AFTER_SALE_TYPES),
      reason: reasonSchema,
      warehouseId: requireForTypes(GOODS_TYPES, idSchema),
      lines: requireForTypes(GOODS_TYPES, createProductQuantitiesSchema(countSchema)),
      amount: requireForTypes(['refund', 'difference'], positiveAmountSchema),
      payer: requireForTypes(['difference'], createEnumSchema(PAYERS)),
      returnId: requireForTypes(['refund'], idSchema.optional()),
    }),
    access: ORDER_SELLER_ACCESS,
  }),
  /** Sends the case's rejected money document to finance again. */
  'afterSales.resendPayment': defineCommand<VersionedInput & {amount: Decimal}, null>({
    input: createObjectSchema({...versionedKeys, amount: positiveAmountSchema}),
    access: CASE_SELLER_ACCESS,
  }),
  /** Withdraws every undecided document, which closes the case. */
  'afterSales.withdraw': defineCommand<ReasonInput, null>({
    input: reasonInputSchema,
    access: CASE_SELLER_ACCESS,
  }),
};
