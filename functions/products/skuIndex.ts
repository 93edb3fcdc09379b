import {createHash} from 'node:crypto';
import {AppError} from '../../domain/core/errors';
import {getSkuKey} from '../../domain/products/productFields';
import type {Product} from '../../domain/products/records';
import type {UnitOfWork} from '../core/UnitOfWork';

// A SKU may hold characters that a document id may not.
function getSkuEntryId(sku: string): string {
  return createHash('sha256').update(getSkuKey(sku)).digest('hex').slice(0, 32);
}

/** Returns the product id of each of `skus`, in order, ignoring letter case. Takes one round trip. */
export function findProductIdsBySku(
  store: UnitOfWork,
  skus: readonly string[],
): Promise<(string | undefined)[]> {
  return Promise.all(
    skus.map(async sku => (await store.find('skus', getSkuEntryId(sku)))?.productId),
  );
}

/** Returns the product of each of `skus`, in order, ignoring letter case. Takes two round trips. */
export async function findProductsBySku(
  store: UnitOfWork,
  skus: readonly string[],
): Promise<(Product | undefined)[]> {
  const productIds = await findProductIdsBySku(store, skus);
  return Promise.all(
    productIds.map(id => (id === undefined ? undefined : store.get('products', id))),
  );
}

export async function reserveSku(store: UnitOfWork, sku: string, productId: string): Promise<void> {
  const id = getSkuEntryId(sku);
  await store.find('skus', id);
  // Concurrent calls resume from the same read, so take the entry's current state synchronously.
  if (store.peek('skus', id)) {
    throw new AppError('products.duplicateSku', {sku});
  }
  store.create('skus', {id, productId});
}

export async function changeSku(
  store: UnitOfWork,
  product: Product,
  newSku: string,
): Promise<void> {
  if (getSkuKey(newSku) !== getSkuKey(product.sku)) {
    await reserveSku(store, newSku, product.id);
    store.delete('skus', getSkuEntryId(product.sku));
  }
}
