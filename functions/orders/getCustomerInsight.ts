import {hasModule} from '../../domain/access/permissions';
import {toCustomerOption} from '../../domain/customers/customerFields';
import {
  getLastPrices,
  getLastRouting,
  LAST_PRICE_ORDER_COUNT,
} from '../../domain/orders/customerInsight';
import {loadCustomerBalance} from '../collections/customerBalance';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {LATEST_DATE_FIRST} from './salesPages';

export const getCustomerInsight: Handler<'orders.getCustomerInsight'> = async (context, {id}) => {
  const [customer, balance, orders] = await Promise.all([
    context.store.get('customers', id),
    loadCustomerBalance(context, id),
    hasModule(context.role, 'orders')
      ? listVisibleRecords(context, 'orders', {
          filters: [
            ['isBooked', '==', true],
            ['customerId', '==', id],
          ],
          orderBy: LATEST_DATE_FIRST,
          limit: LAST_PRICE_ORDER_COUNT,
        })
      : {rows: []},
  ]);
  return {
    customer: toCustomerOption(customer),
    balance,
    lastPrices: getLastPrices(orders.rows),
    lastRouting: getLastRouting(orders.rows),
  };
};
