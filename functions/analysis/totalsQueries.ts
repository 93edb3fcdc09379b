import {hasAction, type ModuleName} from '../../domain/access/permissions';
import {getOwnerIdsInScope, type Caller} from '../../domain/access/scope';
import {
  UNASSIGNED_OWNER_ID,
  type DailyCounterName,
  type DailyTotals,
  type OwnerDay,
  type SalesShard,
} from '../../domain/analysis/records';
import type {Period} from '../../domain/core/dates';
import type {Context} from '../core/context';
import {getPeriodFilters} from '../core/periodFilters';
import type {Filter} from '../core/querySpec';

/** Returns the owners whose figures `module` shows to `caller`, or undefined when it shows everyone's. */
export function getCountedOwnerIds(caller: Caller, module: ModuleName): string[] | undefined {
  const ownerIds = getOwnerIdsInScope(caller, caller.role.modules[module] ?? 'own');
  if (ownerIds === null) {
    return undefined;
  }
  return hasAction(caller.role, 'assignLeads') ? [...ownerIds, UNASSIGNED_OWNER_ID] : ownerIds;
}

function getTotalsFilters(caller: Caller, module: ModuleName, period: Period): Filter<OwnerDay>[] {
  return [
    ['ownerId', 'in', getCountedOwnerIds(caller, module)],
    ...getPeriodFilters('date', period),
  ];
}

export function loadDailyTotals(
  context: Context,
  module: ModuleName,
  period: Period,
): Promise<DailyTotals[]> {
  return context.store.query('dailyTotals', {filters: getTotalsFilters(context, module, period)});
}

export function loadSalesShards(
  context: Context,
  dimension: SalesShard['dimension'],
  period: Period,
): Promise<SalesShard[]> {
  return context.store.query('salesShards', {
    filters: [['dimension', '==', dimension], ...getTotalsFilters(context, 'analysis', period)],
  });
}

/** Sums one counter in Firestore, which bills one read per 1,000 totals documents. */
export async function sumDailyCounter(
  context: Context,
  module: ModuleName,
  period: Period,
  name: DailyCounterName,
): Promise<number> {
  const filters = getTotalsFilters(context, module, period);
  return (await context.store.aggregate('dailyTotals', {filters}, name)).sum;
}
