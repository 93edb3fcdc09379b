import {takeWhile, uniq} from 'es-toolkit';
import {mergeProductLines, type ProductLine} from '../core/productLines';
import type {ProductionPlan} from '../production/records';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import {getLowLevelCodes} from '../routes/bomGraph';
import {MaterialPool, type Consumer, type Coverage, type MaterialSources} from './MaterialPool';
import {
  getBomNeeds,
  getLineage,
  getPlanTree,
  getUndrawnNeeds,
  sortByMaterialPriority,
  type RouteGraph,
} from './openPlans';

export interface PlanningSnapshot extends MaterialSources {
  openPlans: readonly ProductionPlan[];
  routes: RouteGraph;
}

export interface Requirement extends ProductSnapshot, Coverage {
  /** The deepest BOM level at which the product is used, from 1. */
  level: number;
  /** True when the product has a route. */
  isMade: boolean;
  needed: number;
}

/** `incoming`: everything is covered, but some of it has not arrived. */
export type MaterialStatus = 'available' | 'incoming' | 'short';

function getConsumer(plan: ProductionPlan, openPlans: readonly ProductionPlan[]): Consumer {
  return {warehouseId: plan.warehouseId, demandIds: getLineage(plan, openPlans).map(({id}) => id)};
}

export function getMaterialStatus(needs: readonly (Coverage & {needed: number})[]): MaterialStatus {
  if (needs.some(need => need.short > 0)) {
    return 'short';
  }
  return needs.some(need => need.needed > need.available) ? 'incoming' : 'available';
}

/** Allocates the direct components of `plan`, and returns how well they were covered. */
function allocatePlan(
  pool: MaterialPool,
  plan: ProductionPlan,
  {openPlans, routes}: PlanningSnapshot,
): MaterialStatus {
  const consumer = getConsumer(plan, openPlans);
  const needs = getUndrawnNeeds(plan, routes);
  const status = getMaterialStatus(
    needs.map(need => ({...pool.getCoverage(consumer, need), needed: need.quantity})),
  );
  needs.forEach(need => pool.allocateNeed(consumer, need));
  return status;
}

/** Returns the status of each open plan's direct components, by plan id. */
export function getMaterialStatuses(snapshot: PlanningSnapshot): Map<string, MaterialStatus> {
  const pool = new MaterialPool(snapshot);
  return new Map(
    sortByMaterialPriority(snapshot.openPlans).map(plan => [
      plan.id,
      allocatePlan(pool, plan, snapshot),
    ]),
  );
}

/** Nets each product once, after all its parents, and passes only its shortage down to its components. */
function explodeNeeds(
  directNeeds: readonly ProductLine[],
  routes: RouteGraph,
  getCoverage: (need: ProductLine) => Coverage,
): Requirement[] {
  const needs = new Map(mergeProductLines(directNeeds).map(need => [need.productId, need]));
  const requirements: Requirement[] = [];
  for (const [productId, level] of getLowLevelCodes(routes, [...needs.values()])) {
    const need = needs.get(productId);
    if (!need) {
      continue;
    }
    const route = routes.get(productId);
    const coverage = getCoverage(need);
    requirements.push({
      ...toProductSnapshot(need),
      ...coverage,
      level,
      isMade: route !== undefined,
      needed: need.quantity,
    });
    for (const line of route && coverage.short > 0 ? getBomNeeds(route.bom, coverage.short) : []) {
      const quantity = line.quantity + (needs.get(line.productId)?.quantity ?? 0);
      needs.set(line.productId, {...line, quantity});
    }
  }
  return requirements;
}

/** Returns what the open `plan` and its child plans need at every BOM level, shallowest first. */
export function calculateRequirements(
  plan: ProductionPlan,
  snapshot: PlanningSnapshot,
): Requirement[] {
  const {openPlans, routes} = snapshot;
  const planTree = getPlanTree(plan, openPlans);
  const directNeeds = planTree.flatMap(member => getUndrawnNeeds(member, routes));
  const componentLevels = new Map(getLowLevelCodes(routes, directNeeds));

  const pool = new MaterialPool(snapshot);
  const higherPriorityPlans = takeWhile(
    sortByMaterialPriority(openPlans),
    other => !planTree.includes(other),
  );
  for (const other of higherPriorityPlans) {
    getUndrawnNeeds(other, routes)
      .filter(need => componentLevels.has(need.productId))
      .forEach(need => pool.allocateNeed(getConsumer(other, openPlans), need));
  }

  const consumer = {
    warehouseId: plan.warehouseId,
    demandIds: uniq([...planTree, ...getLineage(plan, openPlans)].map(({id}) => id)),
  };
  return explodeNeeds(directNeeds, routes, need => pool.getCoverage(consumer, need));
}
