import {pick} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {QUOTE_ROW_FIELDS, type QuoteListRow} from '../../domain/quotes/operations';
import type {Quote} from '../../domain/quotes/records';
import {loadCustomerBalance} from '../collections/customerBalance';
import {mapPage} from '../core/pages';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords, sumVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {loadCurrentStock} from '../orders/currentStock';
import {getSalesFilters, LATEST_DATE_FIRST} from '../orders/salesPages';
import {getRevisionId} from './saveQuote';

function toQuoteRow(quote: Quote): QuoteListRow {
  return pick(quote, QUOTE_ROW_FIELDS);
}

export const listQuotes: Handler<'quotes.list'> = async (context, input) => {
  const {status, opportunityId, cursor} = input;
  const spec: QuerySpec<Quote> = {
    filters: [
      ['status', '==', status],
      ['opportunityId', '==', opportunityId],
      ...getSalesFilters(input),
    ],
    orderBy: LATEST_DATE_FIRST,
  };
  const [page, totals] = await Promise.all([
    listVisibleRecords(context, 'quotes', {...spec, cursor}),
    cursor ? null : sumVisibleRecords(context, 'quotes', spec, 'totalBaseCents'),
  ]);
  return {...mapPage(page, toQuoteRow), totals};
};

export const getQuote: Handler<'quotes.get'> = async (context, {id}) => {
  const quote = await context.store.get('quotes', id);
  const [customer, balance, currentStock] = await Promise.all([
    context.store.get('customers', quote.customerId),
    loadCustomerBalance(context, quote.customerId),
    loadCurrentStock(context.store, quote.lines),
  ]);
  return {
    quote,
    currentStock,
    balance: canViewRecord(context, 'customers', customer) ? balance : null,
  };
};

export const getQuoteRevision: Handler<'quotes.getRevision'> = ({store}, {id, revision}) =>
  store.get('quoteRevisions', getRevisionId(id, revision));
