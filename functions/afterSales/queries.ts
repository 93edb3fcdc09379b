import Big from 'big.js';
import {omit, pick} from 'es-toolkit';
import {findRefundOfReturn, isReceivedReturn} from '../../domain/afterSales/cases';
import type {AfterSaleRow} from '../../domain/afterSales/operations';
import type {AfterSale} from '../../domain/afterSales/records';
import {getSalesValue} from '../../domain/afterSales/returns';
import {roundAmount} from '../../domain/core/decimal';
import {summarizeLines} from '../../domain/core/lineSummary';
import {toStockDocRow} from '../../domain/stockDocs/rows';
import {mapPage} from '../core/pages';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler, Summarizer} from '../core/serverModule';
import {loadMoneyDocRows} from '../finance/queries';
import {loadSourceNotes} from '../stockDocs/queries';
import {loadOrderCases} from './limits';

export function toAfterSaleRow(afterSale: AfterSale): AfterSaleRow {
  return {...omit(afterSale, ['lines', 'reason']), ...summarizeLines(afterSale.lines)};
}

export const listAfterSales: Handler<'afterSales.list'> = async (
  context,
  {status, orderId, cursor},
) =>
  mapPage(
    await listVisibleRecords(context, 'afterSales', {
      filters: [
        ['status', '==', status],
        ['orderId', '==', orderId],
      ],
      cursor,
    }),
    toAfterSaleRow,
  );

export const getAfterSale: Handler<'afterSales.get'> = async ({store}, {id}) => {
  const afterSale = await store.get('afterSales', id);
  const hasReturnedGoods = isReceivedReturn(afterSale);
  const [notes, moneyDocs, order, orderCases] = await Promise.all([
    loadSourceNotes(store, {collection: 'afterSales', id}),
    loadMoneyDocRows(store, {collection: 'afterSales', id}),
    hasReturnedGoods ? store.get('orders', afterSale.orderId) : null,
    hasReturnedGoods ? loadOrderCases(store, afterSale.orderId) : [],
  ]);
  const refund = findRefundOfReturn(orderCases, id);
  return {
    afterSale,
    notes: notes.map(toStockDocRow),
    moneyDocs,
    returnedValue: order && !refund ? getSalesValue(order, afterSale.lines) : null,
    refund: refund ? pick(refund, ['id', 'number']) : null,
  };
};

export const summarizeAfterSale: Summarizer<'afterSales'> = (
  _context,
  {customerName, type, amount, currency},
) => ({
  title: customerName,
  ...(amount && {amount: roundAmount(Big(amount).abs()), currency}),
  facts: [{key: `afterSales.types.${type}`}],
});
