import {createHash} from 'node:crypto';
import {AppError} from '../../domain/core/errors';
import {getSkuKey} from '../../domain/products/productFields';
import type {Product, SkuEntry} from '../../domain/products/records';
import type {UnitOfWork} from '../core/UnitOfWork';

/** A batch of imported rows touches at most this many records. At 50,000 products each holds about 30 KB. */
const SHARD_COUNT = 64;

function getShardId(skuKey: string): string {
  return String(createHash('sha256').update(skuKey).digest().readUInt8() % SHARD_COUNT);
}

function findProductId(entries: readonly SkuEntry[], skuKey: string): string | undefined {
  return entries.find(([key]) => key === skuKey)?.[1];
}

async function updateShard(
  store: UnitOfWork,
  skuKey: string,
  updateEntries: (entries: readonly SkuEntry[]) => SkuEntry[],
): Promise<void> {
  const id = getShardId(skuKey);
  await store.find('skus', id);
  // Concurrent calls resume from the same read, so take the shard's current state synchronously.
  store.create('skus', {id, entries: updateEntries(store.peek('skus', id)?.entries ?? [])});
}

/** Returns the product id of each of `skus`, in order, ignoring letter case. Takes one round trip. */
export function findProductIdsBySku(
  store: UnitOfWork,
  skus: readonly string[],
): Promise<(string | undefined)[]> {
  return Promise.all(
    skus.map(getSkuKey).map(async skuKey => {
      const shard = await store.find('skus', getShardId(skuKey));
      return findProductId(shard?.entries ?? [], skuKey);
    }),
  );
}

export function reserveSku(store: UnitOfWork, sku: string, productId: string): Promise<void> {
  const skuKey = getSkuKey(sku);
  return updateShard(store, skuKey, entries => {
    if (findProductId(entries, skuKey)) {
      throw new AppError('products.duplicateSku', {sku});
    }
    return [...entries, [skuKey, productId]];
  });
}

export async function changeSku(
  store: UnitOfWork,
  product: Product,
  newSku: string,
): Promise<void> {
  const previousKey = getSkuKey(product.sku);
  if (getSkuKey(newSku) !== previousKey) {
    await reserveSku(store, newSku, product.id);
    await updateShard(store, previousKey, entries =>
      entries.filter(([key]) => key !== previousKey),
    );
  }
}
