import {sumBy} from 'es-toolkit';
import type {PeggedSupply} from '../../domain/planning/MaterialPool';
import type {RouteGraph} from '../../domain/planning/openPlans';
import type {PlanningSnapshot} from '../../domain/planning/requirements';
import type {WorkCalendar} from '../../domain/planning/schedule';
import {applyRelease, buildDraftPlan} from '../../domain/production/lifecycle';
import type {ProductionPlan} from '../../domain/production/records';
import {buildSnapshot} from '../routes/fixtures';

/** Today is a Monday. */
export const CALENDAR: WorkCalendar = {
  today: '2027-01-04',
  workingWeekdays: [1, 2, 3, 4, 5],
  workCenters: [
    {id: 'press', name: 'Press', minutesPerDay: 480},
    {id: 'oven', name: 'Oven', minutesPerDay: 960},
  ],
};

export function buildPlan(
  id: string,
  sku: string,
  quantity: number,
  overrides: Partial<ProductionPlan> = {},
): ProductionPlan {
  const fields = buildDraftPlan({
    ...buildSnapshot(sku),
    number: id,
    ownerId: 'planner',
    quantity,
    dueDate: '2027-01-29',
    warehouseId: 'main',
    demand: null,
    orderId: null,
  });
  return {...fields, id, version: 1, createdAt: 0, updatedAt: 0, ...overrides};
}

export function buildChildPlan(parent: ProductionPlan, sku: string, quantity: number) {
  return buildPlan(`${parent.id}-${sku}`, sku, quantity, {
    demand: {collection: 'productionPlans', id: parent.id, number: parent.number},
    createdAt: parent.createdAt + 1,
  });
}

export function releaseDraft(plan: ProductionPlan, routes: RouteGraph): ProductionPlan {
  const {steps, bom} = routes.get(plan.productId)!;
  return applyRelease(plan, {
    steps: steps.map(step => ({...step, workOrderId: step.id, workOrderNumber: step.id})),
    bom,
    plannedUnitCosts: new Map(),
    date: CALENDAR.today,
  });
}

interface StockOptions {
  onHand?: Record<string, number>;
  locked?: Record<string, number>;
  /** On its way for stock, for no plan or order. */
  unpegged?: Record<string, number>;
  purchases?: PeggedSupply[];
}

export function buildPlanningSnapshot(
  openPlans: ProductionPlan[],
  routes: RouteGraph,
  {onHand = {}, locked = {}, unpegged = {}, purchases = []}: StockOptions = {},
): PlanningSnapshot {
  const childSupplies = openPlans.flatMap(plan =>
    plan.demand ? {...plan, demandId: plan.demand.id} : [],
  );
  const supplies = [...purchases, ...childSupplies];
  return {
    openPlans,
    routes,
    supplies,
    getStock: sku => ({
      levels: [{warehouseId: 'main', onHand: onHand[sku] ?? 0, locked: locked[sku] ?? 0}],
      incoming:
        (unpegged[sku] ?? 0) +
        sumBy(supplies, supply => (supply.productId === sku ? supply.incomingQuantity : 0)),
    }),
  };
}
