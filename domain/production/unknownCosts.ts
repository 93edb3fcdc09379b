import {uniq} from 'es-toolkit';
import {multiplyCost} from '../core/costArithmetic';
import {multiplyAmount, type Decimal} from '../core/decimal';
import type {PlanMaterial, ProductionPlan} from './records';

export function getUnvaluedMaterials({materials}: ProductionPlan): PlanMaterial[] {
  return materials.filter(({plannedUnitCost, heldCost, usedCost, spoiledCost}) =>
    [plannedUnitCost, heldCost, usedCost, spoiledCost].includes(null),
  );
}

export function getUnknownCostProductIds(plan: ProductionPlan): string[] {
  const componentIds = uniq(getUnvaluedMaterials(plan).map(material => material.productId));
  return plan.receivedCost === null ? [...componentIds, plan.productId] : componentIds;
}

function fillMaterialCosts(material: PlanMaterial, unitCost: Decimal): PlanMaterial {
  return {
    ...material,
    plannedUnitCost: material.plannedUnitCost ?? unitCost,
    heldCost: material.heldCost ?? multiplyAmount(unitCost, material.heldQuantity),
    usedCost: material.usedCost ?? multiplyAmount(unitCost, material.usedQuantity),
    spoiledCost: material.spoiledCost ?? multiplyAmount(unitCost, material.spoiledQuantity),
  };
}

/** Values what `plan` drew or received without a cost at the product's entry in `unitCosts`, if there is one. */
export function fillPlanCosts(
  plan: ProductionPlan,
  unitCosts: ReadonlyMap<string, Decimal>,
): ProductionPlan {
  const materials = plan.materials.map(material => {
    const unitCost = unitCosts.get(material.productId);
    return unitCost === undefined ? material : fillMaterialCosts(material, unitCost);
  });
  const receivedCost =
    plan.receivedCost ?? multiplyCost(unitCosts.get(plan.productId) ?? null, plan.receivedQuantity);
  return {...plan, materials, receivedCost};
}
