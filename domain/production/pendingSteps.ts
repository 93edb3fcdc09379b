import type {PendingStep} from '../core/records';
import type {Batch, ProductionPlan, WorkOrder} from './records';

export function getPlanSteps(plan: ProductionPlan): PendingStep[] {
  const task = {assignee: plan.ownerId ?? 'planProduction', dueDate: plan.dueDate};
  if (plan.status === 'draft') {
    return [{...task, type: 'production.release'}];
  }
  if (plan.status === 'released' && plan.isDemandWithdrawn) {
    return [{...task, type: 'production.review'}];
  }
  const isMadeToOrder = plan.demand !== null || plan.orderId !== null;
  return isMadeToOrder && plan.topUpQuantity > 0 ? [{...task, type: 'production.topUp'}] : [];
}

export function getWorkOrderSteps(workOrder: WorkOrder): PendingStep[] {
  if (workOrder.queue !== 'ready') {
    return [];
  }
  const canReport = workOrder.reportableQuantity + workOrder.awaitingReworkQuantity > 0;
  return [
    {
      type: canReport ? 'production.report' : 'production.draw',
      assignee: workOrder.ownerId ?? 'produce',
      dueDate: workOrder.dueDate,
    },
  ];
}

export function getBatchSteps({status, checks}: Batch): PendingStep[] {
  // A batch with checks cannot be passed from the inbox, so its task has a type of its own.
  const type = checks.length > 0 ? 'production.check' : 'production.inspect';
  return status === 'pending' ? [{type, assignee: 'inspect'}] : [];
}
