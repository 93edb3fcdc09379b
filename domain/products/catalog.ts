import {pick} from 'es-toolkit';
import type {Redacted} from '../access/hiddenFields';
import {getAvailable} from '../stock/levels';
import type {Stock} from '../stock/records';
import {buildSearchText} from './partIndex';
import {EDITABLE_PRODUCT_KEYS} from './productFields';
import type {Product} from './records';

const PRODUCT_KEYS = [
  'id',
  ...EDITABLE_PRODUCT_KEYS,
  'hasRoute',
  'isArchived',
  'isPublished',
  'publicPrice',
] as const;

const STOCK_KEYS = ['onHand', 'locked', 'incoming', 'levels', 'unitCost', 'stockCost'] as const;

/** A product with its stock figures. */
export interface CatalogEntry
  extends Pick<Product, (typeof PRODUCT_KEYS)[number]>, Pick<Stock, (typeof STOCK_KEYS)[number]> {
  available: number;
  searchText: string;
}

/** A CatalogEntry as the phone holds it, without the fields that the role hides. */
export type CatalogProduct = Redacted<CatalogEntry>;

export function toCatalogEntry(product: Product, stock: Stock): CatalogEntry {
  return {
    ...pick(product, PRODUCT_KEYS),
    ...pick(stock, STOCK_KEYS),
    available: getAvailable(stock),
    searchText: buildSearchText(product),
  };
}
