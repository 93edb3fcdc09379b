import {pick} from 'es-toolkit';
import type {Product} from '../products/records';

/** An allowlist: a field added to Product stays private until it is named here. */
const PUBLIC_PRODUCT_KEYS = [
  'sku',
  'name',
  'unit',
  'oemNumbers',
  'vehicleModels',
  'carton',
  'minOrderQuantity',
  'hsCode',
  'origin',
  'publicPrice',
] as const;

export interface PublicProduct extends Pick<Product, (typeof PUBLIC_PRODUCT_KEYS)[number]> {
  photoKeys: string[];
}

/** Returns null unless `product` is published and not archived. */
export function toPublicProduct(product: Product | undefined): PublicProduct | null {
  return product?.isPublished && !product.isArchived
    ? {...pick(product, PUBLIC_PRODUCT_KEYS), photoKeys: product.photos.map(photo => photo.key)}
    : null;
}
