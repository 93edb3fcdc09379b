import {compact} from 'es-toolkit';
import type {PendingStep} from '../core/records';
import {getReceivableQuantity, isFullyReceived, isOrderOpen} from './progress';
import type {PurchaseOrder, PurchasePlan} from './records';

export function getPurchasePlanSteps(plan: PurchasePlan): PendingStep[] {
  const {status, dueDate, hasArrivals, ownerId} = plan;
  return compact<PendingStep | false>([
    status === 'open' && {
      type: 'purchasing.order',
      assignee: 'purchase',
      ...(dueDate && {dueDate}),
    },
    hasArrivals && ownerId !== null && {type: 'purchasing.acknowledgeArrival', assignee: ownerId},
  ]);
}

export function getPurchaseOrderSteps(order: PurchaseOrder): PendingStep[] {
  const {lines, payments, expectedDate} = order;
  const isOpen = isOrderOpen(order);
  const isAwaitingGoods = isOpen && lines.some(line => getReceivableQuantity(line) > 0);
  const hasRejectedPayment = payments.some(payment => payment.status === 'rejected');
  const isFinished =
    isOpen && isFullyReceived(order) && payments.every(payment => payment.status === 'approved');
  return compact<PendingStep | false>([
    isAwaitingGoods && {
      type: 'purchasing.receive',
      assignee: 'receiveGoods',
      dueDate: expectedDate,
    },
    hasRejectedPayment && {type: 'purchasing.correctPayment', assignee: 'purchase'},
    isFinished && {type: 'purchasing.close', assignee: 'purchase'},
  ]);
}
