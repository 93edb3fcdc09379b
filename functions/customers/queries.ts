import {omit} from 'es-toolkit';
import {hasModule} from '../../domain/access/permissions';
import {toCustomerOption} from '../../domain/customers/customerFields';
import {RECENT_CUSTOMER_COUNT, type CustomerRow} from '../../domain/customers/operations';
import type {Customer} from '../../domain/customers/records';
import {loadCustomerBalance} from '../collections/customerBalance';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {searchByName} from './searchByName';

function toCustomerRow(customer: Customer): CustomerRow {
  return omit(customer, ['nameKey', 'namePrefixes']);
}

export const getCustomer: Handler<'customers.get'> = async (context, {id}) => ({
  ...toCustomerRow(await context.store.get('customers', id)),
  balance: hasModule(context.role, 'orders', 'collections')
    ? await loadCustomerBalance(context, id)
    : null,
});

export const listCustomers: Handler<'customers.list'> = async (context, {searchText, cursor}) => {
  const page = searchText
    ? {rows: await searchByName(context, 'customers', searchText), nextCursor: null}
    : await listVisibleRecords(context, 'customers', {orderBy: ['nameKey', 'asc'], cursor});
  return mapPage(page, toCustomerRow);
};

export const listRecentCustomers: Handler<'customers.listRecent'> = async context => {
  const {rows} = await listVisibleRecords(context, 'customers', {
    orderBy: ['updatedAt', 'desc'],
    limit: RECENT_CUSTOMER_COUNT,
  });
  return rows.map(toCustomerOption);
};
