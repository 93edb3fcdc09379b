import {sortBy} from 'es-toolkit';
import {hasAction} from '../../domain/access/permissions';
import {isPositive} from '../../domain/core/decimal';
import {getOutstanding} from '../../domain/orders/progress';
import type {RecordLink} from '../../domain/registry/records';
import type {CustomerDebt} from '../../domain/stockDocs/operations';
import type {StockDoc} from '../../domain/stockDocs/records';
import {toStockDocRow} from '../../domain/stockDocs/rows';
import {loadCustomerBalance} from '../collections/customerBalance';
import type {Context} from '../core/context';
import {getLinkFilters} from '../core/linkFilters';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {summarizeGoods} from './summarizeGoods';

/** Returns the notes of one purchase order or after-sales case, oldest first. */
export async function loadSourceNotes(store: UnitOfWork, source: RecordLink): Promise<StockDoc[]> {
  const notes = await store.query('stockDocs', {filters: getLinkFilters('source', source)});
  return sortBy(notes, ['createdAt']);
}

async function loadDebt(context: Context, note: StockDoc): Promise<CustomerDebt | null> {
  const {kind, status, orderId} = note;
  const isApprover = hasAction(context.role, 'approveStock');
  if (kind !== 'outbound' || status !== 'pending' || !orderId || !isApprover) {
    return null;
  }
  const order = await context.store.get('orders', orderId);
  const {outstanding, overdue} = await loadCustomerBalance(context, order.customerId);
  return {
    orderOutstanding: getOutstanding(order),
    orderCurrency: order.currency,
    outstanding,
    overdue,
  };
}

export const listStockDocs: Handler<'stockDocs.list'> = async (context, {kind, status, cursor}) =>
  mapPage(
    await listVisibleRecords(context, 'stockDocs', {
      filters: [
        ['kind', '==', kind],
        ['status', '==', status],
      ],
      cursor,
    }),
    toStockDocRow,
  );

export const getStockDoc: Handler<'stockDocs.get'> = async (context, {id}) => {
  const note = await context.store.get('stockDocs', id);
  return {note, debt: await loadDebt(context, note)};
};

export const summarizeStockDoc: Summarizer<'stockDocs'> = async (context, note) => {
  const summary = summarizeGoods(context.company, note.partyName, note);
  const debt = await loadDebt(context, note);
  if (debt && isPositive(debt.overdue)) {
    const values = {amount: debt.overdue, currency: context.company.baseCurrency};
    return {...summary, warning: {key: 'stockDocs.debt.overdueAmount', values}};
  }
  if (debt && isPositive(debt.orderOutstanding)) {
    const values = {amount: debt.orderOutstanding, currency: debt.orderCurrency};
    return {...summary, warning: {key: 'stockDocs.debt.unpaidAmount', values}};
  }
  return summary;
};
