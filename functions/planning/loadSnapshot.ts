import {compact} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import type {PeggedSupply} from '../../domain/planning/MaterialPool';
import {
  getParentPlanId,
  getPlanTree,
  getUndrawnNeeds,
  MAX_OPEN_PLANS,
} from '../../domain/planning/openPlans';
import type {PlanningSnapshot} from '../../domain/planning/requirements';
import type {ProductionPlan} from '../../domain/production/records';
import {getLowLevelCodes} from '../../domain/routes/bomGraph';
import type {Route} from '../../domain/routes/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import {queryAnyOf} from '../core/queryAnyOf';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLoadedStock, loadBomGraph} from '../routes/loadBomGraph';
import {loadOpenPlans, loadWaitingShipments, type OpenDocuments} from './openDocuments';

async function loadDraftRoutes(
  store: UnitOfWork,
  openPlans: readonly ProductionPlan[],
): Promise<Map<string, Route>> {
  const drafts = openPlans.filter(plan => plan.status === 'draft');
  const routes = await Promise.all(drafts.map(({productId}) => store.find('routes', productId)));
  return new Map(compact(routes).map(route => [route.id, route]));
}

/** A supply whose plan has ended is left out, which makes it free for any plan. */
async function loadPlanSupplies(
  store: UnitOfWork,
  openPlans: readonly ProductionPlan[],
): Promise<PeggedSupply[]> {
  const openPlanIds = openPlans.map(({id}) => id);
  const purchasePlans = await queryAnyOf(store, 'purchasePlans', ['demand.id', 'in', openPlanIds]);
  const purchaseLines = purchasePlans.flatMap(({demand, lines}) =>
    lines.map(line => ({...line, demand})),
  );
  return [...openPlans, ...purchaseLines].flatMap(({demand, productId, incomingQuantity}) => {
    const demandId = getParentPlanId({demand});
    return demandId && openPlanIds.includes(demandId)
      ? {demandId, productId, incomingQuantity}
      : [];
  });
}

function getShipmentSupplies(waitingShipments: readonly ShippingPlan[]): PeggedSupply[] {
  return waitingShipments.flatMap(({supplies}) =>
    supplies.map(supply => ({...supply, demandId: null})),
  );
}

/** Covers the direct components of every open plan. */
export async function loadBoardSnapshot(
  store: UnitOfWork,
  {openPlans, waitingShipments}: OpenDocuments,
): Promise<PlanningSnapshot> {
  const routes = await loadDraftRoutes(store, openPlans);
  const needs = openPlans.flatMap(plan => getUndrawnNeeds(plan, routes));
  const [planSupplies] = await Promise.all([
    loadPlanSupplies(store, openPlans),
    store.getMany(
      'stock',
      needs.map(need => need.productId),
    ),
  ]);
  return {
    openPlans,
    routes,
    supplies: [...planSupplies, ...getShipmentSupplies(waitingShipments)],
    getStock: productId => getLoadedStock(store, productId),
  };
}

/** Covers the components of the open `plan` and of its child plans, at every BOM level. */
export async function loadPlanSnapshot(
  store: UnitOfWork,
  plan: ProductionPlan,
): Promise<PlanningSnapshot> {
  const openPlans = await loadOpenPlans(store);
  if (!openPlans.some(({id}) => id === plan.id)) {
    throw new AppError('planning.tooManyOpenPlans', {limit: MAX_OPEN_PLANS});
  }
  const draftRoutes = await loadDraftRoutes(store, openPlans);
  const needs = getPlanTree(plan, openPlans).flatMap(member =>
    getUndrawnNeeds(member, draftRoutes),
  );
  const componentRoutes = await loadBomGraph(
    store,
    needs.map(need => need.productId),
  );
  const hasIncomingComponents = getLowLevelCodes(componentRoutes, needs).some(
    ([productId]) => getLoadedStock(store, productId).incoming > 0,
  );
  const [planSupplies, waitingShipments] = hasIncomingComponents
    ? await Promise.all([loadPlanSupplies(store, openPlans), loadWaitingShipments(store)])
    : [[], []];
  return {
    openPlans,
    routes: new Map([...draftRoutes, ...componentRoutes]),
    supplies: [...planSupplies, ...getShipmentSupplies(waitingShipments)],
    getStock: productId => getLoadedStock(store, productId),
  };
}
