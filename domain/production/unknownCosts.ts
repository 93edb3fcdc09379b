import {uniq} from 'es-toolkit';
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

/** Values what `plan` drew or received of `productId` without a cost at the product's first `unitCost`. */
export function fillPlanCosts(
  plan: ProductionPlan,
  productId: string,
  unitCost: Decimal,
): ProductionPlan {
  if (productId === plan.productId) {
    const receivedCost = plan.receivedCost ?? multiplyAmount(unitCost, plan.receivedQuantity);
    return {...plan, receivedCost};
  }
  const materials = plan.materials.map(material =>
    material.productId === productId ? fillMaterialCosts(material, unitCost) : material,
  );
  return {...plan, materials};
}
