import {AppError} from '../core/errors';
import {isLeadOpen, type Lead} from './records';

export const FUNNEL_STAGES = ['created', 'assigned', 'followedUp', 'converted'] as const;

export type FunnelStage = (typeof FUNNEL_STAGES)[number];

export type LeadProgress = Pick<Lead, 'ownerId' | 'sharedWith' | 'status' | 'reached'>;

/** Returns the status, audience and funnel stages of an open lead. */
export function getOpenLeadProgress(ownerId: string | null, hasFollowUp: boolean): LeadProgress {
  const reached = {assigned: ownerId !== null, followedUp: hasFollowUp, converted: false};
  return ownerId === null
    ? {ownerId, reached, sharedWith: ['assignLeads'], status: 'new'}
    : {ownerId, reached, sharedWith: [], status: hasFollowUp ? 'following' : 'assigned'};
}

export function assertLeadOpen(lead: Lead): void {
  if (!isLeadOpen(lead)) {
    throw new AppError('leads.notOpen', {name: lead.name});
  }
}
