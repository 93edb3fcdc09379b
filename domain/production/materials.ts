import {sumBy, uniqBy} from 'es-toolkit';
import {splitCost, sumCosts, type Cost} from '../core/costArithmetic';
import {AppError} from '../core/errors';
import {takeLots} from '../stock/lots';
import type {LotQuantity} from '../stock/records';
import {
  assertPlanRunning,
  calculateNeed,
  getCoveredQuantity,
  getStep,
  getStepMaterials,
  getWorkOrderState,
  updateStep,
} from './progress';
import type {PlanMaterial, ProductionPlan} from './records';

/** What becomes of material that was drawn and not used. */
export const SETTLEMENTS = ['return', 'spoil'] as const;

export type Settlement = (typeof SETTLEMENTS)[number];

export interface MaterialQuantity {
  materialId: string;
  quantity: number;
}

export interface DrawLine extends MaterialQuantity {
  productId: string;
}

/** Material that moves between stock and a plan. */
export interface MaterialMovement extends DrawLine {
  totalCost: Cost;
  lots: LotQuantity[];
}

export interface MaterialOutcome {
  plan: ProductionPlan;
  /** What the caller must put back into stock. */
  returns: MaterialMovement[];
}

/** Returns what `material` lacks for `unitCount` units in all. The need is rounded once, on that total. */
export function getQuantityToDraw(
  material: Pick<PlanMaterial, 'quantityPerUnit' | 'usedQuantity' | 'heldQuantity'>,
  unitCount: number,
): number {
  const need = calculateNeed(material.quantityPerUnit, unitCount);
  return Math.max(0, need - material.usedQuantity - material.heldQuantity);
}

/** Marks `quantity` more units of the step as drawn, and returns the `lines` to issue from stock for them. */
export function prepareDraw(
  plan: ProductionPlan,
  stepIndex: number,
  quantity: number,
): {plan: ProductionPlan; lines: DrawLine[]} {
  assertPlanRunning(plan);
  const {undrawnQuantity} = getWorkOrderState(plan, stepIndex);
  if (undrawnQuantity === 0) {
    throw new AppError('production.nothingToDraw');
  }
  if (quantity > undrawnQuantity) {
    throw new AppError('production.drawExceedsNeed', {allowed: undrawnQuantity});
  }
  const drawnQuantity = getStep(plan, stepIndex).drawnQuantity + quantity;
  const lines = getStepMaterials(plan, stepIndex).map(material => ({
    materialId: material.id,
    productId: material.productId,
    quantity: getQuantityToDraw(material, drawnQuantity),
  }));
  return {
    plan: updateStep(plan, stepIndex, {drawnQuantity}),
    lines: lines.filter(line => line.quantity > 0),
  };
}

/** Returns the material `materialId`, or throws when it does not belong to the step. */
export function getStepMaterial(
  plan: ProductionPlan,
  stepIndex: number,
  materialId: string,
): PlanMaterial {
  const material = plan.materials.find(({id}) => id === materialId);
  if (material?.stepIndex !== stepIndex) {
    throw new AppError('production.unknownMaterial');
  }
  return material;
}

/** Returns one entry per lot, in order of first appearance. */
function appendLots(
  lots: readonly LotQuantity[],
  addedLots: readonly LotQuantity[],
): LotQuantity[] {
  const allLots = [...lots, ...addedLots];
  return uniqBy(allLots, lot => lot.lotId).map(lot => ({
    ...lot,
    quantity: sumBy(allLots, other => (other.lotId === lot.lotId ? other.quantity : 0)),
  }));
}

function addDrawnMaterial(
  material: PlanMaterial,
  {quantity, totalCost, lots}: MaterialMovement,
): PlanMaterial {
  return {
    ...material,
    drawnQuantity: material.drawnQuantity + quantity,
    heldQuantity: material.heldQuantity + quantity,
    heldCost: sumCosts([material.heldCost, totalCost]),
    lots: appendLots(material.lots, lots),
  };
}

export function applyDraw(
  plan: ProductionPlan,
  draws: readonly MaterialMovement[],
): ProductionPlan {
  const materials = plan.materials.map(material => {
    const draw = draws.find(({materialId}) => materialId === material.id);
    return draw ? addDrawnMaterial(material, draw) : material;
  });
  return {...plan, materials};
}

/** Returns held material at the value drawn, or makes that value a cost of the plan. */
export function settleMaterials(
  plan: ProductionPlan,
  lines: readonly MaterialQuantity[],
  settlement: Settlement,
): MaterialOutcome {
  const returns: MaterialMovement[] = [];
  const materials = plan.materials.map((material): PlanMaterial => {
    const quantity = lines.find(({materialId}) => materialId === material.id)?.quantity;
    if (!quantity) {
      return material;
    }
    if (quantity > material.heldQuantity) {
      throw new AppError('production.exceedsUnused', {
        sku: material.sku,
        allowed: material.heldQuantity,
      });
    }
    const [totalCost, heldCost] = splitCost(material.heldCost, quantity, material.heldQuantity);
    const reduced = {...material, heldQuantity: material.heldQuantity - quantity, heldCost};
    if (settlement === 'spoil') {
      return {
        ...reduced,
        spoiledQuantity: material.spoiledQuantity + quantity,
        spoiledCost: sumCosts([material.spoiledCost, totalCost]),
      };
    }
    // Lots are used in the order drawn, so the latest ones are what is left to return.
    const lots = takeLots([...material.lots].reverse(), quantity);
    const returnedQuantity = material.returnedQuantity + quantity;
    returns.push({
      materialId: material.id,
      productId: material.productId,
      quantity,
      totalCost,
      lots,
    });
    return {
      ...reduced,
      returnedQuantity,
      lots: takeLots(material.lots, material.drawnQuantity - returnedQuantity),
    };
  });
  const steps = plan.steps.map((step, stepIndex) => ({
    ...step,
    drawnQuantity: Math.min(
      step.drawnQuantity,
      getCoveredQuantity({...plan, materials}, stepIndex),
    ),
  }));
  return {plan: {...plan, materials, steps}, returns};
}

export function settleLeftovers(plan: ProductionPlan, settlement: Settlement): MaterialOutcome {
  const lines = plan.materials.map(({id, heldQuantity}) => ({
    materialId: id,
    quantity: heldQuantity,
  }));
  return settleMaterials(plan, lines, settlement);
}

function setUsedQuantity(material: PlanMaterial, usedQuantity: number): PlanMaterial {
  const change = usedQuantity - material.usedQuantity;
  const quantities = {usedQuantity, heldQuantity: material.heldQuantity - change};
  if (change >= 0) {
    const [movedCost, heldCost] = splitCost(material.heldCost, change, material.heldQuantity);
    return {
      ...material,
      ...quantities,
      heldCost,
      usedCost: sumCosts([material.usedCost, movedCost]),
    };
  }
  const [movedCost, usedCost] = splitCost(material.usedCost, -change, material.usedQuantity);
  return {...material, ...quantities, usedCost, heldCost: sumCosts([material.heldCost, movedCost])};
}

/** Moves the step's material between held and used, to match the units it has reported. */
export function updateUsedMaterials(plan: ProductionPlan, stepIndex: number): ProductionPlan {
  const {reportedQuantity} = getStep(plan, stepIndex);
  const materials = plan.materials.map(material =>
    material.stepIndex === stepIndex
      ? setUsedQuantity(material, calculateNeed(material.quantityPerUnit, reportedQuantity))
      : material,
  );
  return {...plan, materials};
}
