import {sortBy} from 'es-toolkit';
import {mergeProductLines, type ProductLine} from '../core/productLines';
import {calculateNeed, getExpectedQuantity, getRemainingQuantity} from '../production/progress';
import type {ProductionPlan} from '../production/records';
import type {BomGraph} from '../routes/bomGraph';
import type {BomLine, Route, RouteStep} from '../routes/records';

/** The board, requirements and demand each consider this many open plans, soonest due first. */
export const MAX_OPEN_PLANS = 500;

export type RouteGraph = BomGraph<Pick<Route, 'steps' | 'bom'>>;

export interface StepWork {
  workCenterId: string | null;
  minutes: number;
}

/** Returns one line per component that `unitCount` units need. */
export function getBomNeeds(bom: readonly BomLine[], unitCount: number): ProductLine[] {
  return mergeProductLines(
    bom.map(line => ({...line, quantity: calculateNeed(line.quantityPerUnit, unitCount)})),
  );
}

/** Returns one line per component that `plan` has still to draw. A draft follows its product's current route. */
export function getUndrawnNeeds(plan: ProductionPlan, routes: RouteGraph): ProductLine[] {
  if (plan.status === 'draft') {
    return getBomNeeds(routes.get(plan.productId)?.bom ?? [], plan.quantity);
  }
  const needs = plan.materials.map(material => ({
    ...material,
    quantity:
      calculateNeed(material.quantityPerUnit, getExpectedQuantity(plan, material.stepIndex)) -
      material.usedQuantity -
      material.heldQuantity,
  }));
  return mergeProductLines(needs.filter(need => need.quantity > 0));
}

export function getStepWork(
  {workCenterId, minutesPerUnit}: Pick<RouteStep, 'workCenterId' | 'minutesPerUnit'>,
  unitCount: number,
): StepWork {
  return {workCenterId, minutes: Number(minutesPerUnit) * unitCount};
}

/** Returns the work that `plan` has left, in step order. */
export function getRemainingWork(plan: ProductionPlan, routes: RouteGraph): StepWork[] {
  if (plan.status === 'draft') {
    return (routes.get(plan.productId)?.steps ?? []).map(step => getStepWork(step, plan.quantity));
  }
  return plan.steps.flatMap((step, stepIndex) => {
    const unitCount = getRemainingQuantity(plan, stepIndex);
    return unitCount > 0 ? getStepWork(step, unitCount) : [];
  });
}

/** Returns the id of the production plan for which a child plan or a purchase was raised. */
export function getParentPlanId({demand}: Pick<ProductionPlan, 'demand'>): string | undefined {
  return demand?.collection === 'productionPlans' ? demand.id : undefined;
}

/** Returns `plan`, then the open plan that it supplies, then that plan's parent, and so on. */
export function getLineage(
  plan: ProductionPlan,
  openPlans: readonly ProductionPlan[],
): ProductionPlan[] {
  const parentId = getParentPlanId(plan);
  const parent = parentId && openPlans.find(({id}) => id === parentId);
  return parent ? [plan, ...getLineage(parent, openPlans)] : [plan];
}

/** Returns the open `plan` and its open child plans at any depth. */
export function getPlanTree(
  plan: ProductionPlan,
  openPlans: readonly ProductionPlan[],
): ProductionPlan[] {
  return openPlans.filter(other => getLineage(other, openPlans).some(({id}) => id === plan.id));
}

/** Released plans come before drafts, then the soonest due. A child plan ranks right after its root. */
export function sortByMaterialPriority(openPlans: readonly ProductionPlan[]): ProductionPlan[] {
  const entries = openPlans.map(plan => ({plan, root: getLineage(plan, openPlans).pop() ?? plan}));
  return sortBy(entries, [
    ({root}) => Number(root.status === 'draft'),
    ({root}) => root.dueDate,
    ({root}) => root.createdAt,
    ({root}) => root.number,
    ({plan}) => plan.createdAt,
    ({plan}) => plan.number,
  ]).map(({plan}) => plan);
}
