import {addDays, countDaysBetween, type Period} from '../../domain/core/dates';
import {calculatePercent, type Decimal} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {getWorkerIdsInScope} from '../../domain/production/workerScope';
import {toProductSnapshot} from '../../domain/products/records';
import {MAX_REPORT_DAYS} from '../../domain/quality/operations';
import type {ProductionDay} from '../../domain/quality/records';
import {
  rankDefects,
  summarizeProductYields,
  summarizeWorkers,
  sumYield,
} from '../../domain/quality/reports';
import type {Context} from '../core/context';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import type {Handler} from '../core/serverModule';
import {loadWorkInProgress} from './planCosts';

const RECENT_DAY_COUNT = 30;

/** Selects the days of `period` for the workers in the caller's production scope. */
function buildDaysQuery(context: Context, period: Period): QuerySpec<ProductionDay> {
  if (countDaysBetween(period.from, period.to) >= MAX_REPORT_DAYS) {
    throw new AppError('quality.periodTooLong', {limit: MAX_REPORT_DAYS});
  }
  const workerIds = getWorkerIdsInScope(context);
  return {
    filters: [['workerId', 'in', workerIds ?? undefined], ...getPeriodFilters('date', period)],
  };
}

export async function loadRecentYield(context: Context): Promise<Decimal | null> {
  const {store, today} = context;
  const query = buildDaysQuery(context, {from: addDays(today, 1 - RECENT_DAY_COUNT), to: today});
  const [passed, inspected] = await Promise.all([
    store.aggregate('productionDays', query, 'passedQuantity'),
    store.aggregate('productionDays', query, 'inspectedQuantity'),
  ]);
  return calculatePercent(passed.sum, inspected.sum);
}

export const getQualityReport: Handler<'quality.getReport'> = async (context, {period}) => {
  const {store} = context;
  const days = await store.query('productionDays', buildDaysQuery(context, period));
  const products = await Promise.all(
    summarizeProductYields(days).map(async productYield => ({
      ...productYield,
      ...toProductSnapshot(await store.get('stock', productYield.productId)),
    })),
  );
  return {...sumYield(days), products, defects: rankDefects(days)};
};

export const getShopFloorReport: Handler<'quality.getShopFloorReport'> = async (
  context,
  {period},
) => {
  const [days, workInProgress] = await Promise.all([
    context.store.query('productionDays', buildDaysQuery(context, period)),
    loadWorkInProgress(context),
  ]);
  return {workInProgress, workers: summarizeWorkers(days)};
};
