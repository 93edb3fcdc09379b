import {ageReceivables} from '../../domain/collections/aging';
import type {Statement, StatementInput} from '../../domain/collections/operations';
import {buildStatement} from '../../domain/collections/statement';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {Context} from '../core/context';
import {queryInParts} from '../core/disjunctions';
import type {Filter} from '../core/querySpec';
import type {Handler} from '../core/serverModule';
import {getReceivablesScopeFilter, getUnpaidFilters} from './filters';

const MAX_REPORT_ITEMS = 5000;

export const getAgedReceivables: Handler<'collections.getAgedReceivables'> = async context => {
  const {store, today} = context;
  const [orders, overdueItems] = await Promise.all([
    store.query('orders', {
      filters: [getReceivablesScopeFilter(context), ['outstandingBaseCents', '>', 0]],
      orderBy: ['outstandingBaseCents', 'desc'],
      limit: LIMITS.totalledRows,
    }),
    queryInParts(store, 'collectionItems', {
      filters: [getReceivablesScopeFilter(context), ...getUnpaidFilters(today)],
      orderBy: ['dueDate', 'asc'],
      limit: MAX_REPORT_ITEMS,
    }),
  ]);
  return {
    ...ageReceivables(orders, overdueItems, today),
    isCapped: orders.length === LIMITS.totalledRows || overdueItems.length === MAX_REPORT_ITEMS,
  };
};

export async function loadStatement(
  context: Context,
  {id, period}: StatementInput,
): Promise<Statement> {
  const {store, today} = context;
  const filters: Filter<{customerId: string}>[] = [
    getReceivablesScopeFilter(context),
    ['customerId', '==', id],
  ];
  const [customer, orders, items, moneyDocs] = await Promise.all([
    store.get('customers', id),
    store.query('orders', {filters, limit: LIMITS.totalledRows + 1}),
    store.query('collectionItems', {filters, limit: MAX_REPORT_ITEMS + 1}),
    store.query('moneyDocs', {filters, limit: MAX_REPORT_ITEMS + 1}),
  ]);
  // A statement built from part of the history would show wrong balances.
  if (orders.length > LIMITS.totalledRows || items.length + moneyDocs.length > MAX_REPORT_ITEMS) {
    throw new AppError('collections.statementTooLong', {
      orderLimit: LIMITS.totalledRows,
      paymentLimit: MAX_REPORT_ITEMS,
    });
  }
  return {
    customerName: customer.name,
    accounts: buildStatement({orders, items, moneyDocs}, period, today),
  };
}
