import type {Action} from '../access/permissions';
import type {PendingStep, StepType} from '../core/records';
import type {StockDoc, StockDocKind} from './records';

const APPROVAL_STEP_TYPES: Partial<Record<StockDocKind, StepType>> = {
  outbound: 'stockDocs.approveOutbound',
  exchangeOut: 'stockDocs.approveOutbound',
  inbound: 'stockDocs.approveInbound',
  returnIn: 'stockDocs.approveReturn',
};

/** A rejected note of any other kind returns to its owner. */
const CORRECTION_ACTIONS: Partial<Record<StockDocKind, Action>> = {
  outbound: 'stockOrders',
  inbound: 'receiveGoods',
};

export function getCorrectionAction(kind: StockDocKind): Action | undefined {
  return CORRECTION_ACTIONS[kind];
}

export function getStockDocSteps({kind, status, ownerId}: StockDoc): PendingStep[] {
  const approvalType = APPROVAL_STEP_TYPES[kind];
  if (status === 'pending' && approvalType) {
    return [{type: approvalType, assignee: 'approveStock'}];
  }
  const correctionAssignee = getCorrectionAction(kind) ?? ownerId;
  if (status === 'rejected' && correctionAssignee) {
    return [{type: 'stockDocs.correct', assignee: correctionAssignee}];
  }
  return [];
}
