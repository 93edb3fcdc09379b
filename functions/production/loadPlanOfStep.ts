import {compact} from 'es-toolkit';
import type {ProductionPlan, StepReference} from '../../domain/production/records';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Loads the plan and, in the same round trip, the two work orders that a report or inspection changes. */
export async function loadPlanOfStep(
  store: UnitOfWork,
  {planId, nextWorkOrderId}: StepReference,
  workOrderId: string,
): Promise<ProductionPlan> {
  const [plan] = await Promise.all([
    store.get('productionPlans', planId),
    store.getMany('workOrders', compact([workOrderId, nextWorkOrderId])),
  ]);
  return plan;
}
