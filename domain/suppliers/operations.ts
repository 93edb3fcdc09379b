import {
  idInputSchema,
  pageKeys,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {searchTextSchema, type NameIndex} from '../core/nameSearch';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createObjectSchema} from '../core/schemas';
import type {PurchaseOrderRow} from '../purchasing/rows';
import type {LastPurchasePrice} from './lastPrices';
import type {Supplier, SupplierFields} from './records';
import {supplierKeys} from './schemas';

export type SupplierRow = Omit<Supplier, keyof NameIndex>;

export type SaveSupplierInput = VersionedInput & SupplierFields;

export interface SupplierDetail {
  supplier: SupplierRow;
  /** The latest page of the orders in the caller's scope. */
  orders: PurchaseOrderRow[];
  hasMoreOrders: boolean;
  /** Taken from `orders`. */
  lastPurchasePrices: LastPurchasePrice[];
}

export const suppliersOperations = {
  'suppliers.list': defineQuery<PageInput & {searchText?: string}, Page<SupplierRow>>({
    input: createObjectSchema({...pageKeys, searchText: searchTextSchema.optional()}),
    access: {modules: ['suppliers', 'purchasing']},
  }),
  'suppliers.get': defineQuery<IdInput, SupplierDetail>({
    input: idInputSchema,
    access: {target: {collection: 'suppliers', relation: 'viewer'}},
  }),
  'suppliers.save': defineCommand<SaveSupplierInput, SavedRecord>({
    input: createObjectSchema({...versionedKeys, ...supplierKeys}),
    access: {
      modules: ['suppliers', 'purchasing'],
      actions: ['purchase'],
      target: {collection: 'suppliers', relation: 'viewer', allowsCreate: true},
    },
  }),
};
