import {uniqBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import type {Cursor, Page} from '../../domain/core/inputs';
import {parseDocumentNumber} from '../../domain/home/documentNumbers';
import type {Order} from '../../domain/orders/records';
import type {Context} from '../core/context';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {searchByName} from '../core/searchByName';
import {toOrderRow} from '../orders/listOrders';
import {LATEST_DATE_FIRST} from '../orders/salesPages';

const MAX_SEARCHED_CUSTOMERS = 5;

function loadCompletedOrders(
  context: Context,
  {customerId, cursor}: {customerId?: string; cursor?: Cursor},
): Promise<Page<Order>> {
  return listVisibleRecords(context, 'orders', {
    filters: [
      ['status', '==', 'completed'],
      ['customerId', '==', customerId],
    ],
    orderBy: LATEST_DATE_FIRST,
    cursor,
  });
}

async function findOrdersByNumber(context: Context, searchText: string): Promise<Order[]> {
  const number = parseDocumentNumber(searchText);
  if (!number) {
    return [];
  }
  const orders = await context.store.query('orders', {
    filters: [['number', '==', `${number.prefix ?? 'SO'}-${number.digits}`]],
    limit: 1,
  });
  return orders.filter(
    order => order.status === 'completed' && canViewRecord(context, 'orders', order),
  );
}

async function findOrdersByCustomer(context: Context, searchText: string): Promise<Order[]> {
  const customers = await searchByName(context, 'customers', searchText);
  const pages = await Promise.all(
    customers
      .slice(0, MAX_SEARCHED_CUSTOMERS)
      .map(customer => loadCompletedOrders(context, {customerId: customer.id})),
  );
  return pages.flatMap(page => page.rows);
}

export const listCompletedOrders: Handler<'afterSales.listOrders'> = async (
  context,
  {searchText, cursor},
) => {
  if (!searchText) {
    return mapPage(await loadCompletedOrders(context, {cursor}), toOrderRow);
  }
  const matches = await Promise.all([
    findOrdersByNumber(context, searchText),
    findOrdersByCustomer(context, searchText),
  ]);
  return {rows: uniqBy(matches.flat(), order => order.id).map(toOrderRow), nextCursor: null};
};
