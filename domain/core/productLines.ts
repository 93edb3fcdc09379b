import {uniqBy} from 'es-toolkit';
import type Joi from 'joi';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import {LIMITS} from './limits';
import {createArraySchema, createObjectSchema, idSchema} from './schemas';

export interface ProductQuantity {
  productId: string;
  quantity: number;
}

/** Returns one line per product, in order of first appearance. */
export function sumByProduct(lines: readonly ProductQuantity[]): ProductQuantity[] {
  const totals = new Map<string, number>();
  for (const {productId, quantity} of lines) {
    totals.set(productId, (totals.get(productId) ?? 0) + quantity);
  }
  return Array.from(totals, ([productId, quantity]) => ({productId, quantity}));
}

export interface ProductLine extends ProductSnapshot {
  quantity: number;
}

/** Returns 0 for a product without lines. */
export type QuantityLookup = (productId: string) => number;

/** Adds up `getQuantity` over the lines of each product. */
export function createQuantityLookup<Line extends {productId: string}>(
  lines: readonly Line[],
  getQuantity: (line: Line) => number,
): QuantityLookup {
  const totals = sumByProduct(
    lines.map(line => ({productId: line.productId, quantity: getQuantity(line)})),
  );
  const quantities = new Map(totals.map(({productId, quantity}) => [productId, quantity]));
  return productId => quantities.get(productId) ?? 0;
}

/** Returns one line per product, in order of first appearance, with the quantities added up. */
export function mergeProductLines(lines: readonly ProductLine[]): ProductLine[] {
  const getTotal = createQuantityLookup(lines, line => line.quantity);
  return uniqBy(lines, line => line.productId).map(line => ({
    ...toProductSnapshot(line),
    quantity: getTotal(line.productId),
  }));
}

/** Returns the signed, non-zero change of each product's total from `before` to `after`. */
export function diffQuantities(
  before: readonly ProductQuantity[],
  after: readonly ProductQuantity[],
): ProductQuantity[] {
  const negatedLines = before.map(({productId, quantity}) => ({productId, quantity: -quantity}));
  return sumByProduct([...after, ...negatedLines]).filter(line => line.quantity !== 0);
}

/** Input lines that name each product once. */
export function createProductQuantitiesSchema(quantity: Joi.NumberSchema): Joi.ArraySchema {
  return createArraySchema(
    createObjectSchema<ProductQuantity>({productId: idSchema, quantity}),
    LIMITS.documentLines,
  ).unique('productId');
}
