import {sumCentsCounter} from '../../domain/analysis/counters';
import type {SalesAnalysis, SalesRow} from '../../domain/analysis/operations';
import {toOrderCostRow} from '../../domain/analysis/orderCosts';
import type {SalesShard} from '../../domain/analysis/records';
import {
  sumSalesByChannel,
  sumSalesByMonth,
  sumSalesByRecord,
  sumTotalSales,
  type SalesGroup,
} from '../../domain/analysis/sales';
import type {Period} from '../../domain/core/dates';
import {LIMITS} from '../../domain/core/limits';
import type {Context} from '../core/context';
import {mapPage, queryPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {Handler} from '../core/serverModule';
import {getCountedOwnerIds, loadDailyTotals, loadSalesShards} from './totalsQueries';

async function addRecordName(
  {store}: Context,
  dimension: SalesShard['dimension'],
  group: SalesGroup,
): Promise<SalesRow> {
  if (dimension === 'customer') {
    return {...group, name: (await store.get('customers', group.id)).name};
  }
  const {sku, name, unit} = await store.get('products', group.id);
  return {...group, name: `${sku} ${name}`, unit};
}

async function loadLargestRecords(
  context: Context,
  dimension: SalesShard['dimension'],
  period: Period,
): Promise<Pick<SalesAnalysis, 'rows' | 'omittedRowCount'>> {
  const groups = sumSalesByRecord(await loadSalesShards(context, dimension, period));
  const rows = await Promise.all(
    groups.slice(0, LIMITS.pageSize).map(group => addRecordName(context, dimension, group)),
  );
  return {rows, omittedRowCount: groups.length - rows.length};
}

export const getSales: Handler<'analysis.getSales'> = async (context, {period, dimension}) => {
  const [days, largestRecords] = await Promise.all([
    loadDailyTotals(context, 'analysis', period),
    dimension === 'customer' || dimension === 'product'
      ? loadLargestRecords(context, dimension, period)
      : undefined,
  ]);
  const sumDailySales = dimension === 'month' ? sumSalesByMonth : sumSalesByChannel;
  return {
    period,
    dimension,
    total: sumTotalSales(days),
    refundedAmount: sumCentsCounter(days, 'refundedCents'),
    ...(largestRecords ?? {rows: sumDailySales(days), omittedRowCount: 0}),
  };
};

export const listOrderCosts: Handler<'analysis.listOrderCosts'> = async (
  context,
  {period, cursor},
) => {
  const page = await queryPage(context.store, 'orders', {
    filters: [
      ['ownerId', 'in', getCountedOwnerIds(context, 'analysis')],
      ['isBooked', '==', true],
      ...getPeriodFilters('closedDate', period),
    ],
    orderBy: ['closedDate', 'desc'],
    cursor,
  });
  return mapPage(page, toOrderCostRow);
};
