import type {Period} from '../../domain/core/dates';
import {calculatePercent, convertFromCents} from '../../domain/core/decimal';
import {getPrecedingPeriod, type FigureName, type FigureValues} from '../../domain/home/figures';
import {UNDELIVERED_STATUSES} from '../../domain/purchasing/records';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import {sumDailyCounter} from '../analysis/totalsQueries';
import {getReceivablesScopeFilter, getUnpaidFilters} from '../collections/filters';
import {aggregateInScope} from '../core/aggregateInScope';
import type {Aggregate} from '../core/CompanyDatabase';
import type {Context} from '../core/context';
import {getPeriodFilters} from '../core/periodFilters';

type FieldOf<Name extends CollectionName> = keyof RecordOf<Name> & string;

type FigureLoader = (context: Context, period: Period) => Promise<FigureValues>;

/** The figure counts the records in `statuses`, and its detail those that are past `dueField`. */
function createBacklogLoader<
  Name extends 'shippingPlans' | 'productionPlans' | 'purchasePlans' | 'purchaseOrders',
>(collection: Name, statuses: RecordOf<Name>['status'][], dueField: FieldOf<Name>): FigureLoader {
  return async context => {
    const countRecords = (dueBefore?: string): Promise<Aggregate> =>
      aggregateInScope(context, collection, [
        ['status', 'in', statuses],
        [dueField, '<', dueBefore],
      ]);
    const [open, late] = await Promise.all([countRecords(), countRecords(context.today)]);
    return {value: open.count, detail: late.count};
  };
}

function aggregateOwnBatches(
  {store, user}: Context,
  period: Period,
  sumField: FieldOf<'batches'>,
): Promise<Aggregate> {
  return store.aggregate(
    'batches',
    {filters: [['workerId', '==', user.id], ...getPeriodFilters('date', period)]},
    sumField,
  );
}

export const FIGURE_LOADERS: Record<FigureName, FigureLoader> = {
  async ordersClosed(context, period) {
    const [cents, orderCount, precedingCents] = await Promise.all([
      sumDailyCounter(context, 'orders', period, 'salesCents'),
      sumDailyCounter(context, 'orders', period, 'orderCount'),
      sumDailyCounter(context, 'orders', getPrecedingPeriod(period, context.today), 'salesCents'),
    ]);
    return {
      value: convertFromCents(cents),
      detail: orderCount,
      changePercent: calculatePercent(cents - precedingCents, precedingCents),
    };
  },
  async toCollect(context) {
    const [outstanding, overdue] = await Promise.all([
      context.store.aggregate(
        'orders',
        {
          filters: [getReceivablesScopeFilter(context), ['outstandingBaseCents', '>', 0]],
        },
        'outstandingBaseCents',
      ),
      aggregateInScope(
        context,
        'collectionItems',
        getUnpaidFilters(context.today),
        'plannedBaseCents',
      ),
    ]);
    return {value: convertFromCents(outstanding.sum), detail: convertFromCents(overdue.sum)};
  },
  async collected(context, period) {
    const [collectedCents, refundedCents] = await Promise.all([
      sumDailyCounter(context, 'collections', period, 'collectedCents'),
      sumDailyCounter(context, 'collections', period, 'refundedCents'),
    ]);
    return {value: convertFromCents(collectedCents), detail: convertFromCents(refundedCents)};
  },
  async pipeline(context) {
    const {sum, count} = await aggregateInScope(
      context,
      'opportunities',
      [['status', '==', 'open']],
      'expectedCents',
    );
    return {value: convertFromCents(sum), detail: count};
  },
  toShip: createBacklogLoader('shippingPlans', ['planned', 'stocking', 'ready'], 'shipDate'),
  inProduction: createBacklogLoader('productionPlans', ['released'], 'dueDate'),
  toOrder: createBacklogLoader('purchasePlans', ['open'], 'dueDate'),
  openPurchases: createBacklogLoader('purchaseOrders', UNDELIVERED_STATUSES, 'expectedDate'),
  async shipped(context, period) {
    const {count} = await aggregateInScope(
      context,
      'shippingPlans',
      getPeriodFilters('shippedDate', period),
    );
    return {value: count, detail: 0};
  },
  async purchasesPlaced(context, period) {
    const filters = getPeriodFilters('date', period);
    const [placed, cancelled] = await Promise.all([
      aggregateInScope(context, 'purchaseOrders', filters),
      aggregateInScope(context, 'purchaseOrders', [['status', '==', 'cancelled'], ...filters]),
    ]);
    return {value: placed.count, detail: cancelled.count};
  },
  async plansFinished(context, period) {
    const {count, sum} = await aggregateInScope(
      context,
      'productionPlans',
      [['status', '==', 'done'], ...getPeriodFilters('endedDate', period)],
      'receivedQuantity',
    );
    return {value: count, detail: sum};
  },
  async reported(context, period) {
    const {sum, count} = await aggregateOwnBatches(context, period, 'reportedQuantity');
    return {value: sum, detail: count};
  },
  async earned(context, period) {
    const {sum} = await aggregateOwnBatches(context, period, 'earningsCents');
    return {value: convertFromCents(sum), detail: 0};
  },
  async toInspect(context) {
    const {sum, count} = await aggregateInScope(
      context,
      'batches',
      [['status', '==', 'pending']],
      'reportedQuantity',
    );
    return {value: sum, detail: count};
  },
  async passRate(context, period) {
    const sumInspected = (sumField: FieldOf<'batches'>): Promise<Aggregate> =>
      aggregateInScope(
        context,
        'batches',
        [['status', '==', 'inspected'], ...getPeriodFilters('inspectedDate', period)],
        sumField,
      );
    const [passed, failed] = await Promise.all([
      sumInspected('passedQuantity'),
      sumInspected('failedQuantity'),
    ]);
    return {value: calculatePercent(passed.sum, passed.sum + failed.sum), detail: failed.sum};
  },
};
