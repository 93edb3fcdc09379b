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

export interface ProductsRecords {
  products: Product;
}

export const productsRecords: RecordDefinitions<ProductsRecords> = {
  products: {
    modules: ['products', 'stock', 'quotes', 'orders', 'purchasing', 'production', 'storefront'],
    isScoped: false,
    photos: {maxCount: 6, actions: ['editProducts', 'manageStorefront']},
    unindexedFields: ['oemNumbers', 'vehicleModels', 'carton', 'listPriceBreaks', 'photos'],
  },
};
