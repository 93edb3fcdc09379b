import {compact, uniq} from 'es-toolkit';
import {hasAction} from '../../domain/access/permissions';
import {canViewRecord} from '../../domain/access/scope';
import {getRemainingWork, MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import type {ListPlansInput} from '../../domain/planning/operations';
import {toPlanRow} from '../../domain/planning/planRows';
import {getMaterialStatuses} from '../../domain/planning/requirements';
import {calculateWeekLoads, forecastFinishDates} from '../../domain/planning/schedule';
import type {ProductionPlan} from '../../domain/production/records';
import {mapPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {listVisibleRecords} from '../core/scopedReads';
import type {Handler} from '../core/serverModule';
import {loadRecentYield} from '../quality/periodReports';
import {loadWorkshop} from '../routes/workshop';
import {loadUncoveredNeeds} from './demand';
import {loadBoardSnapshot} from './loadSnapshot';
import {loadOpenDocuments} from './openDocuments';

export const getBoard: Handler<'planning.getBoard'> = async context => {
  const {store, role, today} = context;
  const [documents, workshop, yieldPercent] = await Promise.all([
    loadOpenDocuments(store),
    loadWorkshop(context),
    loadRecentYield(context),
  ]);
  const [snapshot, uncoveredNeeds] = await Promise.all([
    loadBoardSnapshot(store, documents),
    hasAction(role, 'planProduction') ? loadUncoveredNeeds(store, documents) : [],
  ]);

  // Plans outside the caller's scope compete for the same capacity and stock, so scope applies last.
  const {openPlans, routes} = snapshot;
  const calendar = {...workshop, today};
  const forecastDates = forecastFinishDates(calendar, openPlans, routes);
  const materialStatuses = getMaterialStatuses(snapshot);
  const visiblePlans = openPlans
    .filter(plan => canViewRecord(context, 'productionPlans', plan))
    .map(plan => ({...plan, work: getRemainingWork(plan, routes)}));
  return {
    plans: visiblePlans.map(plan => ({
      ...toPlanRow(plan),
      forecastDate: forecastDates.get(plan.id) ?? today,
      materialStatus: materialStatuses.get(plan.id) ?? 'available',
      workCenterIds: uniq(compact(plan.work.map(step => step.workCenterId))),
    })),
    isCapped: openPlans.length === MAX_OPEN_PLANS,
    loads: calculateWeekLoads(
      calendar,
      visiblePlans.filter(plan => plan.status === 'released'),
    ),
    yieldPercent,
    uncoveredNeedCount: uncoveredNeeds.length,
  };
};

function getListSpec({
  status,
  productId,
  period,
  number,
}: ListPlansInput): QuerySpec<ProductionPlan> {
  if (number) {
    return {filters: [['number', '==', number]]};
  }
  return {
    filters: [
      ['status', '==', status],
      ['productId', '==', productId],
      ...(period ? getPeriodFilters('endedDate', period) : []),
    ],
    orderBy: period && ['endedDate', 'desc'],
  };
}

export const listPlans: Handler<'planning.listPlans'> = async (context, {cursor, ...filters}) => {
  const page = await listVisibleRecords(context, 'productionPlans', {
    ...getListSpec(filters),
    cursor,
  });
  return mapPage(page, toPlanRow);
};
