import type {Listing} from '../../../domain/storefront/records';
import {toSearchPrefix} from '../../../domain/storefront/search';
import type {Filter} from '../../core/querySpec';
import type {UnitOfWork} from '../../core/UnitOfWork';

export const CATALOG_PAGE_SIZE = 24;

/** Counting costs one read per 1,000 listings. */
export const MAX_COUNTED_LISTINGS = 5000;

/** `after` and `before` are the SKUs that bound the page. Empty values are ignored. */
export interface CatalogQuery {
  searchText: string;
  after: string;
  before: string;
}

export interface CatalogResult {
  listings: Listing[];
  /** At most MAX_COUNTED_LISTINGS + 1. */
  matchCount: number;
  hasPrevious: boolean;
  hasNext: boolean;
}

export async function queryCatalog(
  store: UnitOfWork,
  {searchText, after, before}: CatalogQuery,
): Promise<CatalogResult> {
  const isBackward = before !== '';
  const searchFilter: Filter<Listing> = [
    'searchPrefixes',
    'array-contains',
    searchText === '' ? undefined : toSearchPrefix(searchText),
  ];
  const pageFilter: Filter<Listing> = isBackward
    ? ['sku', '<', before]
    : ['sku', '>', after || undefined];
  const [matches, {count}] = await Promise.all([
    store.query('listings', {
      filters: [searchFilter, pageFilter],
      orderBy: ['sku', isBackward ? 'desc' : 'asc'],
      limit: CATALOG_PAGE_SIZE + 1,
    }),
    store.aggregate('listings', {
      filters: [searchFilter],
      // The order selects the composite index, since `searchPrefixes` has no index of its own.
      orderBy: ['sku', 'asc'],
      limit: MAX_COUNTED_LISTINGS + 1,
    }),
  ]);
  const listings = matches.slice(0, CATALOG_PAGE_SIZE);
  const hasMore = matches.length > CATALOG_PAGE_SIZE;
  return isBackward
    ? {listings: listings.reverse(), matchCount: count, hasPrevious: hasMore, hasNext: true}
    : {listings, matchCount: count, hasPrevious: after !== '', hasNext: hasMore};
}
