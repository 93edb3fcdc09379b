import dayjs from 'dayjs';
import {groupBy, orderBy, range, sortBy} from 'es-toolkit';
import {calculatePercent, subtractAmounts, type Decimal} from '../core/decimal';
import type {Margin} from '../orders/pricing';
import {sumCentsCounter, sumCounter} from './counters';
import {fromRowKey, type DailyTotals, type SalesCounters, type SalesShard} from './records';

const MONTH_FORMAT = 'YYYY-MM';

export const SALES_DIMENSIONS = ['month', 'channel', 'customer', 'product'] as const;

export type SalesDimension = (typeof SALES_DIMENSIONS)[number];

/** The margin is null while any cost behind it is unknown. */
export interface SalesFigures extends Margin {
  /** Orders, or units for a product. */
  count: number;
  amount: Decimal;
}

export interface SalesGroup extends SalesFigures {
  /** A month as YYYY-MM, a channel, or the id of a customer or product. */
  id: string;
}

function sumSales(groups: readonly SalesCounters[]): SalesFigures {
  const amount = sumCentsCounter(groups, 'salesCents');
  const margin =
    sumCounter(groups, 'unknownCosts') > 0
      ? null
      : subtractAmounts(amount, sumCentsCounter(groups, 'costCents'));
  return {
    count: sumCounter(groups, 'count'),
    amount,
    margin,
    marginPercent: margin && calculatePercent(margin, amount),
  };
}

/** Drops groups whose orders were all cancelled or reassigned. */
function sumSalesByKey(entries: [string, SalesCounters][]): SalesGroup[] {
  return Object.entries(groupBy(entries, ([key]) => key))
    .map(([id, group]) => ({id, ...sumSales(group.map(([, counters]) => counters))}))
    .filter(group => group.count > 0);
}

function sortByAmount(groups: SalesGroup[]): SalesGroup[] {
  return orderBy(groups, [group => Number(group.amount), 'id'], ['desc', 'asc']);
}

function fillEmptyMonths(months: SalesGroup[]): SalesGroup[] {
  return months.flatMap((month, index) => {
    const nextMonthId = months[index + 1]?.id ?? month.id;
    const emptyMonths = range(1, dayjs(nextMonthId).diff(month.id, 'month')).map(offset => ({
      id: dayjs(month.id).add(offset, 'month').format(MONTH_FORMAT),
      ...sumSales([]),
    }));
    return [month, ...emptyMonths];
  });
}

export function sumTotalSales(days: readonly DailyTotals[]): SalesFigures {
  return sumSales(days.flatMap(day => Object.values(day.salesByChannel ?? {})));
}

export function sumSalesByMonth(days: readonly DailyTotals[]): SalesGroup[] {
  const entries = days.flatMap(day =>
    Object.values(day.salesByChannel ?? {}).map((counters): [string, SalesCounters] => [
      day.date.slice(0, MONTH_FORMAT.length),
      counters,
    ]),
  );
  return fillEmptyMonths(sortBy(sumSalesByKey(entries), ['id']));
}

export function sumSalesByChannel(days: readonly DailyTotals[]): SalesGroup[] {
  return sortByAmount(sumSalesByKey(days.flatMap(day => Object.entries(day.salesByChannel ?? {}))));
}

export function sumSalesByRecord(shards: readonly SalesShard[]): SalesGroup[] {
  const groups = sumSalesByKey(shards.flatMap(shard => Object.entries(shard.rows)));
  return sortByAmount(groups.map(group => ({...group, id: fromRowKey(group.id)})));
}
