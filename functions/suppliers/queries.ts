import {hasModule} from '../../domain/access/permissions';
import {
  filterByName,
  getCandidateLimit,
  omitNameIndex,
  toNamePrefix,
} from '../../domain/core/nameSearch';
import {toPurchaseOrderRow} from '../../domain/purchasing/rows';
import {getLastPurchasePrices} from '../../domain/suppliers/lastPrices';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';

export const listSuppliers: Handler<'suppliers.list'> = async (
  context,
  {searchText = '', cursor},
) => {
  const {rows, nextCursor} = await listVisibleRecords(context, 'suppliers', {
    filters: [['namePrefixes', 'array-contains', toNamePrefix(searchText) || undefined]],
    orderBy: ['nameKey', 'asc'],
    limit: getCandidateLimit(searchText),
    cursor,
  });
  return {rows: filterByName(rows, searchText).map(omitNameIndex), nextCursor};
};

export const getSupplier: Handler<'suppliers.get'> = async (context, {id}) => {
  const {rows: orders, nextCursor} = hasModule(context.role, 'purchasing')
    ? await listVisibleRecords(context, 'purchaseOrders', {filters: [['supplierId', '==', id]]})
    : {rows: [], nextCursor: null};
  return {
    supplier: omitNameIndex(await context.store.get('suppliers', id)),
    orders: orders.map(toPurchaseOrderRow),
    hasMoreOrders: nextCursor !== null,
    lastPurchasePrices: getLastPurchasePrices(orders),
  };
};
