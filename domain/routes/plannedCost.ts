import Big from 'big.js';
import {memoize} from 'es-toolkit';
import {roundPrice, type Decimal} from '../core/decimal';
import type {BomGraph} from './bomGraph';
import type {BomLine, Route} from './records';

/** Returns null when the product's cost is unknown. */
export type UnitCostLookup = (productId: string) => Decimal | null;

interface CostedRoute {
  steps: readonly {laborRate: Decimal}[];
  bom: readonly Pick<BomLine, 'productId' | 'quantityPerUnit'>[];
}

/** Per unit made. `materialCost` and `unitCost` are null while any component's cost is unknown. */
export interface PlannedCost {
  materialCost: Decimal | null;
  laborCost: Decimal;
  unitCost: Decimal | null;
}

export function calculatePlannedCost(
  {steps, bom}: CostedRoute,
  getUnitCost: UnitCostLookup,
): PlannedCost {
  const labor = steps.reduce((sum, step) => sum.plus(step.laborRate), Big(0));
  let material = Big(0);
  for (const {productId, quantityPerUnit} of bom) {
    const componentCost = getUnitCost(productId);
    if (componentCost === null) {
      return {materialCost: null, laborCost: roundPrice(labor), unitCost: null};
    }
    material = material.plus(Big(componentCost).times(quantityPerUnit));
  }
  return {
    materialCost: roundPrice(material),
    laborCost: roundPrice(labor),
    unitCost: roundPrice(material.plus(labor)),
  };
}

/** A component is planned at its average cost, or at its route's rolled-up cost while it has none. */
export function createPlannedCostLookup(
  graph: BomGraph<Pick<Route, 'steps' | 'bom'>>,
  getAverageCost: UnitCostLookup,
): UnitCostLookup {
  // Memoized, because a shared sub-assembly is reached once per path.
  const getPlannedCost: UnitCostLookup = memoize((productId: string) => {
    const averageCost = getAverageCost(productId);
    const route = graph.get(productId);
    return averageCost === null && route
      ? calculatePlannedCost(route, getPlannedCost).unitCost
      : averageCost;
  });
  return getPlannedCost;
}
