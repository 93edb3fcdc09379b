import {partition} from 'es-toolkit';
import type {PeggedSupply} from '../../domain/planning/MaterialPool';
import {getUndrawnNeeds, MAX_OPEN_PLANS} from '../../domain/planning/openPlans';
import type {PlanningSnapshot} from '../../domain/planning/requirements';
import type {ProductionPlan} from '../../domain/production/records';
import type {PurchasePlan} from '../../domain/purchasing/records';
import type {ShippingPlan} from '../../domain/shipping/records';
import {queryAnyOf} from '../core/queryAnyOf';
import type {UnitOfWork} from '../core/UnitOfWork';
import {getLoadedStock, loadBomGraph} from '../routes/loadBomGraph';

export interface OpenDocuments {
  /** Drafts and released plans, soonest due first. */
  openPlans: ProductionPlan[];
  /** Those that are not fully locked. */
  shippingPlans: ShippingPlan[];
}

export async function loadOpenDocuments(store: UnitOfWork): Promise<OpenDocuments> {
  const [openPlans, shippingPlans] = await Promise.all([
    store.query('productionPlans', {
      filters: [['status', 'in', ['draft', 'released']]],
      orderBy: ['dueDate', 'asc'],
      limit: MAX_OPEN_PLANS,
    }),
    store.query('shippingPlans', {
      filters: [['status', 'in', ['planned', 'stocking']]],
      orderBy: ['shipDate', 'asc'],
      limit: MAX_OPEN_PLANS,
    }),
  ]);
  return {openPlans, shippingPlans};
}

/** A supply whose demand has ended or is fully locked is left out, which makes it free for any plan. */
function getPeggedSupplies(
  openPlans: readonly ProductionPlan[],
  purchasePlans: readonly PurchasePlan[],
  shippingPlans: readonly ShippingPlan[],
): PeggedSupply[] {
  const openPlanIds = new Set(openPlans.map(({id}) => id));
  const purchaseLines = purchasePlans.flatMap(({demand, lines}) =>
    lines.map(line => ({...line, demand})),
  );
  const productionSupplies = [...openPlans, ...purchaseLines].flatMap(
    ({demand, productId, incomingQuantity}) =>
      demand && openPlanIds.has(demand.id)
        ? {demandId: demand.id, productId, incomingQuantity}
        : [],
  );
  const shippingSupplies = shippingPlans.flatMap(({id, supplies}) =>
    supplies.map(supply => ({...supply, demandId: id})),
  );
  return [...productionSupplies, ...shippingSupplies];
}

/** Loads the routes, stock and supplies over which `openPlans` compete. */
export async function loadPlanningSnapshot(
  store: UnitOfWork,
  {openPlans, shippingPlans}: OpenDocuments,
): Promise<PlanningSnapshot> {
  const [drafts, releasedPlans] = partition(openPlans, plan => plan.status === 'draft');
  const releasedNeeds = releasedPlans.flatMap(plan => getUndrawnNeeds(plan, new Map()));
  const [routes, purchasePlans] = await Promise.all([
    loadBomGraph(
      store,
      [...drafts, ...releasedNeeds].map(({productId}) => productId),
    ),
    queryAnyOf(store, 'purchasePlans', ['demand.id', 'in', openPlans.map(({id}) => id)]),
  ]);
  return {
    openPlans,
    routes,
    supplies: getPeggedSupplies(openPlans, purchasePlans, shippingPlans),
    getStock: productId => getLoadedStock(store, productId),
  };
}
