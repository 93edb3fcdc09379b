import Joi from 'joi';
import type {NamedEntry} from '../company/records';
import type {Decimal} from '../core/decimal';
import {idKeys, pageKeys, type IdInput, type Page, type PageInput} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {defineCommand, defineQuery} from '../core/operation';
import type {ProductQuantity} from '../core/productLines';
import type {SavedRecord} from '../core/records';
import {
  countSchema,
  createArraySchema,
  createObjectSchema,
  idSchema,
  nameSchema,
  noteSchema,
  priceSchema,
  quantitySchema,
  reasonSchema,
  type SchemaKeys,
} from '../core/schemas';
import type {ProductSnapshot} from '../products/records';
import type {Movement, Stock} from './records';
import type {StockFigures} from './stockFigures';

export const MAX_WAREHOUSES = 30;

export interface StockDocInput<Line> {
  warehouseId: string;
  reason: string;
  lines: Line[];
}

export interface OpeningLine extends ProductQuantity {
  /** When absent or null, the units enter at the product's current unit cost. */
  unitCost?: Decimal | null;
}

/** `quantity` is what was counted. */
export interface CountLine extends ProductQuantity {
  /** The quantity on hand that the counter saw. */
  bookQuantity: number;
}

export interface TransferInput extends StockDocInput<ProductQuantity> {
  toWarehouseId: string;
}

export interface RevalueInput extends IdInput {
  unitCost: Decimal;
  reason: string;
}

export interface WarehousePageInput extends PageInput {
  warehouseId?: string;
}

export type StockRow = IdInput & ProductSnapshot & StockFigures & Pick<Stock, 'unitCost'>;

function createStockDocKeys<Line>(lineKeys: SchemaKeys<Line>): SchemaKeys<StockDocInput<Line>> {
  return {
    warehouseId: idSchema,
    reason: reasonSchema,
    lines: createArraySchema(createObjectSchema<Line>(lineKeys), LIMITS.documentLines)
      .min(1)
      .unique('productId'),
  };
}

const lineKeys: SchemaKeys<ProductQuantity> = {productId: idSchema, quantity: quantitySchema};
const warehousePageKeys: SchemaKeys<WarehousePageInput> = {
  ...pageKeys,
  warehouseId: idSchema.optional(),
};
const STOCK_TARGET = {collection: 'stock', relation: 'viewer'} as const;
const COUNT_ACCESS = {modules: ['stock'], actions: ['countStock']} as const;

export const stockOperations = {
  /** In SKU order, for exports. Screens use the catalogue on the phone. */
  'stock.list': defineQuery<WarehousePageInput, Page<StockRow>>({
    input: createObjectSchema(warehousePageKeys),
    access: {modules: ['stock']},
  }),
  /** The movements of the product `id`, newest first. */
  'stock.listMovements': defineQuery<IdInput & PageInput, Page<Movement>>({
    input: createObjectSchema({...idKeys, ...pageKeys}),
    access: {modules: ['stock', 'products'], target: STOCK_TARGET},
  }),
  'stock.addOpening': defineCommand<StockDocInput<OpeningLine>, SavedRecord>({
    input: createObjectSchema({
      ...createStockDocKeys<OpeningLine>({
        ...lineKeys,
        unitCost: priceSchema.allow(null).optional(),
      }),
      reason: noteSchema,
    }),
    access: {modules: ['stock', 'products'], actions: ['countStock', 'editProducts']},
  }),
  'stock.postCount': defineCommand<StockDocInput<CountLine>, SavedRecord>({
    input: createObjectSchema(
      createStockDocKeys<CountLine>({
        ...lineKeys,
        quantity: countSchema,
        bookQuantity: countSchema,
      }),
    ),
    access: COUNT_ACCESS,
  }),
  /** Line quantities are signed. */
  'stock.postAdjustment': defineCommand<StockDocInput<ProductQuantity>, SavedRecord>({
    input: createObjectSchema(
      createStockDocKeys<ProductQuantity>({
        ...lineKeys,
        quantity: Joi.number().integer().min(-LIMITS.quantity).max(LIMITS.quantity).invalid(0),
      }),
    ),
    access: COUNT_ACCESS,
  }),
  'stock.postTransfer': defineCommand<TransferInput, SavedRecord>({
    input: createObjectSchema({
      ...createStockDocKeys<ProductQuantity>(lineKeys),
      toWarehouseId: idSchema,
      reason: noteSchema,
    }),
    access: COUNT_ACCESS,
  }),
  'stock.postRevaluation': defineCommand<RevalueInput, SavedRecord>({
    input: createObjectSchema({...idKeys, unitCost: priceSchema, reason: reasonSchema}),
    access: {actions: ['revalueStock'], target: STOCK_TARGET},
  }),
  'stock.saveWarehouse': defineCommand<NamedEntry, IdInput>({
    input: createObjectSchema({...idKeys, name: nameSchema}),
    access: {modules: ['stock'], actions: ['administer', 'countStock']},
  }),
};
