import type {PendingStep, StepType} from '../core/records';
import type {ShippingPlan} from './records';
import {getShortfalls} from './shortfalls';

function getStepType(plan: ShippingPlan): StepType | null {
  switch (plan.status) {
    case 'planned':
      return plan.hasArrivals ? 'shipping.lockArrivals' : 'shipping.stock';
    case 'stocking':
      if (plan.hasArrivals) {
        return 'shipping.lockArrivals';
      }
      return getShortfalls(plan, plan.supplies).length > 0 ? 'shipping.coverShortfall' : null;
    case 'ready':
      return plan.outbound ? null : 'shipping.raiseOutbound';
    default:
      return null;
  }
}

export function getShippingSteps(plan: ShippingPlan): PendingStep[] {
  const type = getStepType(plan);
  return type ? [{type, assignee: 'stockOrders', dueDate: plan.shipDate}] : [];
}
