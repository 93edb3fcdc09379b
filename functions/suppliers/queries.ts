import {omit} from 'es-toolkit';
import {hasModule} from '../../domain/access/permissions';
import {toNamePrefix} from '../../domain/customers/nameSearch';
import {toPurchaseOrderRow} from '../../domain/purchasing/rows';
import {getLastPrices} from '../../domain/suppliers/lastPrices';
import type {SupplierRow} from '../../domain/suppliers/operations';
import type {Supplier} from '../../domain/suppliers/records';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';

function toSupplierRow(supplier: Supplier): SupplierRow {
  return omit(supplier, ['nameKey', 'namePrefixes']);
}

export const listSuppliers: Handler<'suppliers.list'> = async (
  context,
  {searchText = '', cursor},
) =>
  mapPage(
    await listVisibleRecords(context, 'suppliers', {
      filters: [['namePrefixes', 'array-contains', toNamePrefix(searchText) || undefined]],
      orderBy: ['nameKey', 'asc'],
      cursor,
    }),
    toSupplierRow,
  );

export const getSupplier: Handler<'suppliers.get'> = async (context, {id}) => {
  const {rows: orders, nextCursor} = hasModule(context.role, 'purchasing')
    ? await listVisibleRecords(context, 'purchaseOrders', {filters: [['supplierId', '==', id]]})
    : {rows: [], nextCursor: null};
  return {
    supplier: toSupplierRow(await context.store.get('suppliers', id)),
    orders: orders.map(toPurchaseOrderRow),
    hasMoreOrders: nextCursor !== null,
    lastPurchasePrices: getLastPrices(orders),
  };
};
