import Joi from 'joi';
import type {Decimal} from '../core/decimal';
import {
  countrySchema,
  createArraySchema,
  createDecimalSchema,
  createEnumSchema,
  createObjectSchema,
  currencySchema,
  nameSchema,
  priceSchema,
  quantitySchema,
  type SchemaKeys,
} from '../core/schemas';
import {UNITS} from '../core/units';
import type {Carton, PriceBreak, Product} from './records';

export const PRODUCT_LIMITS = {
  products: 50_000,
  oemNumbers: 500,
  vehicleModels: 500,
  priceBreaks: 50,
  partNumberLength: 100,
  hsCodeLength: 20,
} as const;

export const EDITABLE_PRODUCT_KEYS = [
  'sku',
  'name',
  'unit',
  'oemNumbers',
  'vehicleModels',
  'carton',
  'listPrice',
  'listPriceBreaks',
  'minOrderQuantity',
  'hsCode',
  'origin',
] as const;

/** The fields of a product that a user types or imports. */
export type ProductFields = Pick<Product, (typeof EDITABLE_PRODUCT_KEYS)[number]> & {
  unitCost: Decimal | null;
};

export const EMPTY_CARTON: Carton = {
  lengthCm: null,
  widthCm: null,
  heightCm: null,
  unitsPerCarton: null,
  netKg: null,
  grossKg: null,
};

export const DEFAULT_PRODUCT_FIELDS: ProductFields = {
  sku: '',
  name: '',
  unit: 'piece',
  oemNumbers: [],
  vehicleModels: [],
  carton: EMPTY_CARTON,
  listPrice: null,
  listPriceBreaks: [],
  minOrderQuantity: null,
  hsCode: '',
  origin: null,
  unitCost: null,
};

const partNumberSchema = Joi.string().trim().max(PRODUCT_LIMITS.partNumberLength);
const dimensionSchema = createDecimalSchema({decimalPlaces: 2, min: '0.01', max: 2000}).allow(null);
const weightSchema = createDecimalSchema({decimalPlaces: 3, min: '0.001', max: 30_000}).allow(null);

export const cartonKeys: SchemaKeys<Carton> = {
  lengthCm: dimensionSchema,
  widthCm: dimensionSchema,
  heightCm: dimensionSchema,
  unitsPerCarton: quantitySchema.allow(null),
  netKg: weightSchema,
  grossKg: weightSchema,
};

const priceBreakSchema = createObjectSchema<PriceBreak>({
  currency: currencySchema,
  minQuantity: quantitySchema,
  unitPrice: priceSchema,
});

export const productKeys: SchemaKeys<ProductFields> = {
  sku: partNumberSchema,
  name: nameSchema,
  unit: createEnumSchema(UNITS),
  oemNumbers: createArraySchema(partNumberSchema, PRODUCT_LIMITS.oemNumbers),
  vehicleModels: createArraySchema(nameSchema, PRODUCT_LIMITS.vehicleModels),
  carton: createObjectSchema<Carton>(cartonKeys),
  listPrice: priceSchema.allow(null),
  listPriceBreaks: createArraySchema(priceBreakSchema, PRODUCT_LIMITS.priceBreaks),
  minOrderQuantity: quantitySchema.allow(null),
  hsCode: Joi.string().trim().max(PRODUCT_LIMITS.hsCodeLength).allow(''),
  origin: countrySchema.allow(null),
  unitCost: priceSchema.allow(null),
};

/** SKUs with the same key are duplicates. Unlike search text, the key keeps spaces and punctuation. */
export function getSkuKey(sku: string): string {
  return sku.trim().normalize('NFC').toLowerCase();
}
