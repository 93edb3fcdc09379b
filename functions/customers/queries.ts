import {hasModule} from '../../domain/access/permissions';
import {omitNameIndex} from '../../domain/core/nameSearch';
import {toCustomerOption} from '../../domain/customers/customerFields';
import {RECENT_CUSTOMER_COUNT} from '../../domain/customers/operations';
import {loadCustomerBalance} from '../collections/customerBalance';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import {searchByName} from '../core/searchByName';
import type {Handler} from '../core/serverModule';

export const getCustomer: Handler<'customers.get'> = async (context, {id}) => ({
  ...omitNameIndex(await context.store.get('customers', id)),
  balance: hasModule(context.role, 'orders', 'collections')
    ? await loadCustomerBalance(context, id)
    : null,
});

export const listCustomers: Handler<'customers.list'> = async (context, {searchText, cursor}) => {
  const page = searchText
    ? {rows: await searchByName(context, 'customers', searchText), nextCursor: null}
    : await listVisibleRecords(context, 'customers', {orderBy: ['nameKey', 'asc'], cursor});
  return mapPage(page, omitNameIndex);
};

export const listRecentCustomers: Handler<'customers.listRecent'> = async context => {
  const {rows} = await listVisibleRecords(context, 'customers', {
    orderBy: ['updatedAt', 'desc'],
    limit: RECENT_CUSTOMER_COUNT,
  });
  return rows.map(toCustomerOption);
};
