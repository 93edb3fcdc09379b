import type {Cursor, Page} from '../../domain/core/inputs';
import {toCatalogEntry, type CatalogEntry} from '../../domain/products/catalog';
import {
  advanceChangeCursor,
  CATALOG_PAGE_SIZE,
  advanceIdleCursor,
  getSettledPosition,
  isCursorExpired,
  MAX_APPLIED_IDS,
  type ChangeCursor,
} from '../../domain/products/changeCursor';
import {isUnitEditable} from '../../domain/products/productRules';
import type {CatalogChange} from '../../domain/products/records';
import type {Context} from '../core/context';
import {queryPage} from '../core/pages';
import type {QuerySpec} from '../core/querySpec';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {loadProductWithStock} from './loadProductWithStock';

const CHANGES_PER_CALL = 200;

function loadEntries(store: UnitOfWork, productIds: readonly string[]): Promise<CatalogEntry[]> {
  return Promise.all(
    productIds.map(async id => toCatalogEntry(...(await loadProductWithStock(store, id)))),
  );
}

async function loadEntryPage(store: UnitOfWork, cursor?: Cursor): Promise<Page<CatalogEntry>> {
  const {rows, nextCursor} = await queryPage(store, 'products', {
    orderBy: ['sku', 'asc'],
    cursor,
    limit: CATALOG_PAGE_SIZE,
  });
  return {
    rows: await loadEntries(
      store,
      rows.map(product => product.id),
    ),
    nextCursor,
  };
}

function selectChangesAfter(cursor: Cursor, limit: number): QuerySpec<CatalogChange> {
  return {orderBy: ['createdAt', 'asc'], cursor, limit};
}

async function loadCurrentChangeCursor({store, now}: Context): Promise<ChangeCursor> {
  const settled = getSettledPosition(now);
  const changes = await store.query('catalogChanges', selectChangesAfter(settled, MAX_APPLIED_IDS));
  return {settled, appliedIds: changes.map(change => change.id), readAt: now};
}

export const getProduct: Handler<'products.get'> = async ({store}, {id}) => {
  const [product, stock] = await loadProductWithStock(store, id);
  return {
    ...toCatalogEntry(product, stock),
    version: product.version,
    photos: product.photos,
    lots: stock.lots,
    isUnitEditable: isUnitEditable(stock),
  };
};

export const listProducts: Handler<'products.list'> = ({store}, {cursor}) =>
  loadEntryPage(store, cursor);

export const getCatalogPage: Handler<'products.getCatalogPage'> = async (context, {cursor}) => {
  // Read before the products, so that every change counted as applied is in the pages.
  const changeCursor = cursor ? null : await loadCurrentChangeCursor(context);
  return {page: await loadEntryPage(context.store, cursor), changeCursor};
};

export const getCatalogChanges: Handler<'products.getCatalogChanges'> = async (
  {store, now},
  changeCursor,
) => {
  if (isCursorExpired(changeCursor, now)) {
    return {entries: [], changeCursor: null, hasMore: true};
  }
  const {settled, appliedIds} = changeCursor;
  // The log is append-only, so an equal count means that nothing changed.
  const {count} = await store.aggregate(
    'catalogChanges',
    selectChangesAfter(settled, appliedIds.length + 1),
  );
  if (count === appliedIds.length) {
    return {entries: [], changeCursor: advanceIdleCursor(changeCursor, now), hasMore: false};
  }
  const limit = Math.min(appliedIds.length + CHANGES_PER_CALL, MAX_APPLIED_IDS);
  const changes = await store.query('catalogChanges', selectChangesAfter(settled, limit));
  const {productIds, nextCursor, hasUnappliedChanges} = advanceChangeCursor(
    changeCursor,
    changes,
    now,
  );
  const isCursorFull = nextCursor.appliedIds.length === MAX_APPLIED_IDS;
  return {
    entries: await loadEntries(store, productIds),
    changeCursor: nextCursor,
    hasMore: !isCursorFull && (hasUnappliedChanges || changes.length === limit),
  };
};
