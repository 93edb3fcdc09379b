import type {Action} from '../access/permissions';
import type {PendingStep, StepType} from '../core/records';
import type {StockDoc, StockDocKind} from './records';

const APPROVAL_STEP_TYPES: Partial<Record<StockDocKind, StepType>> = {
  outbound: 'stockDocs.approveOutbound',
  exchangeOut: 'stockDocs.approveOutbound',
  inbound: 'stockDocs.approveInbound',
  returnIn: 'stockDocs.approveReturn',
};

/** The action that corrects or withdraws each kind of note. */
export const CORRECTION_ACTIONS: Partial<Record<StockDocKind, Action>> = {
  outbound: 'stockOrders',
  inbound: 'receiveGoods',
  returnIn: 'sell',
  exchangeOut: 'sell',
};

export function getStockDocSteps({kind, status, ownerId}: StockDoc): PendingStep[] {
  const approvalType = APPROVAL_STEP_TYPES[kind];
  if (status === 'pending' && approvalType) {
    return [{type: approvalType, assignee: 'approveStock'}];
  }
  // An after-sales note returns to the order's owner, not to every salesperson.
  const assignee = CORRECTION_ACTIONS[kind] === 'sell' ? ownerId : CORRECTION_ACTIONS[kind];
  return status === 'rejected' && assignee ? [{type: 'stockDocs.correct', assignee}] : [];
}
