import {createHash} from 'node:crypto';
import {isEqual, pick} from 'es-toolkit';
import {MAX_PRODUCTS_PER_CALL} from '../../domain/storefront/operations';
import {toPublicProduct} from '../../domain/storefront/publicProduct';
import {buildSearchPrefixes, SEARCHED_KEYS, takeIndexBatch} from '../../domain/storefront/search';
import type {CompanyContext} from '../core/context';
import type {Trigger} from '../core/serverModule';
import {runCompanyTransaction} from '../core/transaction';
import type {UnitOfWork} from '../core/UnitOfWork';

const staleIdsByTransaction = new WeakMap<UnitOfWork, Set<string>>();

export function getSitemapPosition(productId: string): number {
  return createHash('sha256').update(productId).digest().readUInt32BE() / 2 ** 32;
}

/** Returns how many of the leading `productIds` are done. */
async function reindexBatch(store: UnitOfWork, productIds: string[]): Promise<number> {
  const products = takeIndexBatch(await store.getMany('products', productIds));
  for (const product of products.filter(toPublicProduct)) {
    store.merge('listings', product.id, {searchPrefixes: buildSearchPrefixes(product)});
  }
  return products.length;
}

async function reindexListings(
  {environment, company, actorId}: CompanyContext,
  productIds: string[],
): Promise<void> {
  for (let offset = 0; offset < productIds.length;) {
    const batchIds = productIds.slice(offset, offset + MAX_PRODUCTS_PER_CALL);
    offset += await runCompanyTransaction(
      environment,
      {companyId: company.id, actorId},
      ({store}) => reindexBatch(store, batchIds),
    );
  }
}

/** An import can change more index entries than one transaction holds, so they are written after its commit. */
function scheduleReindex(context: CompanyContext, productId: string): void {
  const staleIds = staleIdsByTransaction.get(context.store) ?? new Set<string>();
  if (staleIds.size === 0) {
    staleIdsByTransaction.set(context.store, staleIds);
    context.afterCommit.push(() => reindexListings(context, [...staleIds]));
  }
  staleIds.add(productId);
}

/** Mirrors a product's public fields to its listing. Reads nothing, and writes only when one of them changed. */
export const syncListing: Trigger<'products'> = (context, {id, before, after}) => {
  const {store} = context;
  const previous = toPublicProduct(before);
  const current = toPublicProduct(after);
  if (isEqual(previous, current)) {
    return;
  }
  if (!current) {
    store.delete('listings', id);
  } else if (!previous) {
    store.create('listings', {
      id,
      ...current,
      searchPrefixes: buildSearchPrefixes(current),
      sitemapPosition: getSitemapPosition(id),
    });
  } else {
    store.merge('listings', id, current);
    if (!isEqual(pick(previous, SEARCHED_KEYS), pick(current, SEARCHED_KEYS))) {
      scheduleReindex(context, id);
    }
  }
};
