import {pick} from 'es-toolkit';
import {buildPlanCostReport} from '../../domain/production/costReport';
import {canCancelPlan} from '../../domain/production/lifecycle';
import {
  getInWorkQuantity,
  getNeededQuantity,
  getWorkOrderState,
} from '../../domain/production/progress';
import type {Handler} from '../core/serverModule';
import {queryPendingBatches} from './readBatches';

export const getPlan: Handler<'production.get'> = async ({store}, {id}) => {
  const plan = await store.get('productionPlans', id);
  const hasPendingBatch = plan.steps.some(step => step.awaitingInspectionQuantity > 0);
  const [order, [pendingBatch]] = await Promise.all([
    plan.orderId ? store.find('orders', plan.orderId) : undefined,
    hasPendingBatch ? queryPendingBatches(store, id, 1) : [],
  ]);
  return {
    ...plan,
    steps: plan.steps.map((step, stepIndex) => ({
      ...step,
      ...pick(getWorkOrderState(plan, stepIndex), ['status', 'readyQuantity']),
    })),
    materials: plan.materials.map(material => ({
      ...material,
      neededQuantity: getNeededQuantity(plan, material),
    })),
    inWorkQuantity: getInWorkQuantity(plan),
    canCancel: canCancelPlan(plan),
    order: order ? pick(order, ['number', 'customerName']) : null,
    pendingBatch: pendingBatch ? pick(pendingBatch, ['id', 'reportedQuantity']) : null,
    costReport:
      plan.status === 'released' || plan.status === 'done' ? buildPlanCostReport(plan) : null,
  };
};
