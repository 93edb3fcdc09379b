import Joi from 'joi';
import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import {
  emptyInputSchema,
  versionedKeys,
  type EmptyInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  currencySchema,
  idSchema,
  priceSchema,
} from '../core/schemas';
import {STOREFRONT_ID, type StorefrontSettings} from './records';
import {settingsKeys} from './settings';

export const MAX_PRODUCTS_PER_CALL = 200;

/** Version 0 until the settings are first saved. */
export type VersionedSettings = VersionedInput & StorefrontSettings;

export interface SaveListingInput extends VersionedInput {
  isPublished: boolean;
  currency: Currency;
  /** Null or zero shows "Price on request". */
  unitPrice: Decimal | null;
}

export interface ProductBatch {
  productIds: string[];
}

export interface BatchProgress {
  /** The leading `productIds` that are done. The caller sends the rest again. */
  processedCount: number;
}

const MANAGER_ACCESS = {modules: ['storefront'], actions: ['manageStorefront']} as const;

const productIdsSchema = createArraySchema(idSchema, MAX_PRODUCTS_PER_CALL).min(1);

export const storefrontOperations = {
  'storefront.getSettings': defineQuery<EmptyInput, VersionedSettings>({
    input: emptyInputSchema,
    access: {modules: ['storefront']},
  }),
  'storefront.saveSettings': defineCommand<VersionedSettings, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      id: createEnumSchema([STOREFRONT_ID]),
      ...settingsKeys,
    }),
    access: {
      ...MANAGER_ACCESS,
      target: {collection: 'storefronts', relation: 'viewer', allowsCreate: true},
    },
  }),
  'storefront.saveListing': defineCommand<SaveListingInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      isPublished: Joi.boolean(),
      currency: currencySchema,
      unitPrice: priceSchema.allow(null),
    }),
    access: {...MANAGER_ACCESS, target: {collection: 'products', relation: 'viewer'}},
  }),
  'storefront.setPublished': defineCommand<ProductBatch & {isPublished: boolean}, BatchProgress>({
    input: createObjectSchema({productIds: productIdsSchema, isPublished: Joi.boolean()}),
    access: MANAGER_ACCESS,
  }),
  /** Copies each product's listed price in `currency`, where it has one. Null sets "Price on request". */
  'storefront.setPrices': defineCommand<ProductBatch & {currency: Currency | null}, BatchProgress>({
    input: createObjectSchema({productIds: productIdsSchema, currency: currencySchema.allow(null)}),
    access: MANAGER_ACCESS,
  }),
};
