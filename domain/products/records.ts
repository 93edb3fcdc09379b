import type {CountryCode} from '../core/countries';
import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import type {Photo, RecordDefinitions, StoredRecord} from '../core/records';
import type {Unit} from '../core/units';

/** A null measure was never given, and must not be counted as zero. */
export interface Carton {
  lengthCm: Decimal | null;
  widthCm: Decimal | null;
  heightCm: Decimal | null;
  unitsPerCarton: number | null;
  netKg: Decimal | null;
  grossKg: Decimal | null;
}

export interface PriceBreak {
  currency: Currency;
  minQuantity: number;
  unitPrice: Decimal;
}

export type PublicPrice = Pick<PriceBreak, 'currency' | 'unitPrice'>;

/** Quantities and unit cost live in the product's Stock record, so stock can move while the product is edited. */
export interface Product extends StoredRecord {
  sku: string;
  name: string;
  unit: Unit;
  oemNumbers: string[];
  vehicleModels: string[];
  carton: Carton;
  /** In the base currency. */
  listPrice: Decimal | null;
  listPriceBreaks: PriceBreak[];
  minOrderQuantity: number | null;
  hsCode: string;
  origin: CountryCode | null;
  hasRoute: boolean;
  /** An archived product keeps its stock and documents but is left out of pickers. */
  isArchived: boolean;
  /** Shown on the storefront unless archived. */
  isPublished: boolean;
  /** Null shows "Price on request". */
  publicPrice: PublicPrice | null;
  photos: Photo[];
}

/** What a document copies from a product, so that it reads the same after the product is edited. */
export interface ProductSnapshot {
  productId: string;
  sku: string;
  name: string;
  unit: Unit;
}

export function toProductSnapshot(
  source: ProductSnapshot | Pick<Product, 'id' | 'sku' | 'name' | 'unit'>,
): ProductSnapshot {
  return {
    productId: 'productId' in source ? source.productId : source.id,
    sku: source.sku,
    name: source.name,
    unit: source.unit,
  };
}

export type SkuEntry = [skuKey: string, productId: string];

/** Reserves the SKUs whose `getSkuKey` hashes to this record's id. */
export interface SkuShard extends StoredRecord {
  entries: SkuEntry[];
}

/** Lists the products whose catalogue entry one transaction changed. Never updated after its commit. */
export interface CatalogChange extends StoredRecord {
  productIds: string[];
  /** A Firestore TTL policy deletes the record after this date. */
  expiresAt: Date;
}

/** The modules whose screens show or pick products. */
export const PRODUCT_MODULES = [
  'products',
  'stock',
  'quotes',
  'orders',
  'purchasing',
  'production',
  'storefront',
] as const;

export const MAX_PRODUCT_PHOTOS = 6;

export interface ProductsRecords {
  products: Product;
  skus: SkuShard;
  catalogChanges: CatalogChange;
}

export const productsRecords: RecordDefinitions<ProductsRecords> = {
  products: {
    modules: PRODUCT_MODULES,
    isScoped: false,
    photos: {maxCount: MAX_PRODUCT_PHOTOS, actions: ['editProducts', 'manageStorefront']},
    jsonFields: [
      'unit',
      'oemNumbers',
      'vehicleModels',
      'carton',
      'listPrice',
      'listPriceBreaks',
      'minOrderQuantity',
      'hsCode',
      'origin',
      'hasRoute',
      'isArchived',
      'isPublished',
      'publicPrice',
      'photos',
    ],
  },
  skus: {modules: [], isScoped: false, jsonFields: ['entries']},
  catalogChanges: {modules: [], isScoped: false, unindexedFields: ['productIds']},
};
