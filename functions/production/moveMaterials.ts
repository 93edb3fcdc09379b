import {AppError} from '../../domain/core/errors';
import {formatNumber} from '../../domain/core/numberFormat';
import {
  getStepMaterial,
  prepareDraw,
  settleMaterials,
  type DrawLine,
} from '../../domain/production/materials';
import {assertPlanRunning} from '../../domain/production/progress';
import type {ProductionPlan} from '../../domain/production/records';
import type {MaterialsInput} from '../../domain/production/workOrderOperations';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {saveDraw, saveMaterialOutcome} from './planStock';
import {loadWorkOrder} from './readWorkOrders';

export const drawMaterials: Handler<'production.drawMaterials'> = async (context, input) => {
  const {workOrder, plan} = await loadWorkOrder(context.store, input.id);
  const {quantity = workOrder.undrawnQuantity} = input;
  const draw = prepareDraw(plan, workOrder.stepIndex, quantity);
  await saveDraw(context, draw.plan, draw.lines);
  addHistory(context, 'workOrders', input.id, 'production.drawn', {quantity});
  return null;
};

interface MaterialRequest {
  plan: ProductionPlan;
  lines: DrawLine[];
  historyValues: {materials: string; reason: string};
}

async function loadMaterialRequest(
  store: UnitOfWork,
  input: MaterialsInput,
): Promise<MaterialRequest> {
  const {workOrder, plan} = await loadWorkOrder(store, input.id);
  assertPlanRunning(plan);
  const lines = input.lines
    .filter(line => line.quantity > 0)
    .map(line => {
      const {productId, sku} = getStepMaterial(plan, workOrder.stepIndex, line.materialId);
      return {...line, productId, sku};
    });
  if (lines.length === 0) {
    throw new AppError('production.noQuantities');
  }
  const materials = lines.map(({sku, quantity}) => `${formatNumber(quantity)} × ${sku}`).join(', ');
  return {plan, lines, historyValues: {materials, reason: input.reason}};
}

export const drawExtra: Handler<'production.drawExtra'> = async (context, input) => {
  const {plan, lines, historyValues} = await loadMaterialRequest(context.store, input);
  await saveDraw(context, plan, lines);
  addHistory(context, 'workOrders', input.id, 'production.extraDrawn', historyValues);
  return null;
};

export const returnMaterials: Handler<'production.returnMaterials'> = async (context, input) => {
  const {plan, lines, historyValues} = await loadMaterialRequest(context.store, input);
  await saveMaterialOutcome(context, settleMaterials(plan, lines, 'return'));
  addHistory(context, 'workOrders', input.id, 'production.returned', historyValues);
  return null;
};

export const spoilMaterials: Handler<'production.spoilMaterials'> = async (context, input) => {
  const {plan, lines, historyValues} = await loadMaterialRequest(context.store, input);
  await saveMaterialOutcome(context, settleMaterials(plan, lines, 'spoil'));
  addHistory(context, 'workOrders', input.id, 'production.spoiled', historyValues);
  return null;
};
