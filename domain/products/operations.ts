import Joi from 'joi';
import {
  idInputSchema,
  pageInputSchema,
  pageKeys,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createArraySchema, createObjectSchema, idSchema} from '../core/schemas';
import type {StockLot} from '../stock/records';
import type {CatalogEntry} from './catalog';
import {MAX_APPLIED_IDS, type ChangeCursor} from './changeCursor';
import {productKeys, type ProductFields} from './productFields';
import {PRODUCT_MODULES, type Product} from './records';

type HideableProductField = 'unitCost' | 'listPrice' | 'listPriceBreaks';

/** An omitted field is left unchanged. */
export type SaveProductInput = VersionedInput &
  Omit<ProductFields, HideableProductField> &
  Partial<Pick<ProductFields, HideableProductField>>;

export interface ProductDetail extends CatalogEntry, Pick<Product, 'version' | 'photos'> {
  /** The oldest lots on hand. */
  lots: StockLot[];
  isUnitEditable: boolean;
}

export interface CatalogPage {
  page: Page<CatalogEntry>;
  /** Set on the first page: where to continue in the change log once the last page is stored. */
  changeCursor: ChangeCursor | null;
}

export interface CatalogChanges {
  entries: CatalogEntry[];
  /** Null when the cursor has expired, and the catalogue must be downloaded again. */
  changeCursor: ChangeCursor | null;
  hasMore: boolean;
}

const PRODUCT_TARGET = {collection: 'products', relation: 'viewer'} as const;

export const productsOperations = {
  'products.save': defineCommand<SaveProductInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      ...productKeys,
      unitCost: productKeys.unitCost.optional(),
      listPrice: productKeys.listPrice.optional(),
      listPriceBreaks: productKeys.listPriceBreaks.optional(),
    }),
    access: {
      modules: ['products'],
      actions: ['editProducts'],
      target: {...PRODUCT_TARGET, allowsCreate: true},
    },
  }),
  'products.setArchived': defineCommand<VersionedInput & Pick<Product, 'isArchived'>, SavedRecord>({
    input: createObjectSchema({...versionedKeys, isArchived: Joi.boolean()}),
    access: {modules: ['products'], actions: ['editProducts'], target: PRODUCT_TARGET},
  }),
  'products.get': defineQuery<IdInput, ProductDetail>({
    input: idInputSchema,
    access: {modules: PRODUCT_MODULES, target: PRODUCT_TARGET},
  }),
  /** In SKU order, for exports. Screens use the catalogue on the phone. */
  'products.list': defineQuery<PageInput, Page<CatalogEntry>>({
    input: pageInputSchema,
    access: {modules: ['products']},
  }),
  'products.getCatalogPage': defineQuery<PageInput, CatalogPage>({
    input: pageInputSchema,
    access: {modules: PRODUCT_MODULES},
  }),
  'products.getCatalogChanges': defineQuery<ChangeCursor, CatalogChanges>({
    input: createObjectSchema({
      settled: pageKeys.cursor.required(),
      appliedIds: createArraySchema(idSchema, MAX_APPLIED_IDS),
      readAt: Joi.number().integer().min(0),
    }),
    access: {modules: PRODUCT_MODULES},
  }),
};
