import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import {getFollowUpSteps, type FollowUpDates} from '../leads/followUps';

export const OPPORTUNITY_STAGES = ['qualifying', 'sampling', 'quoted', 'negotiating'] as const;

export type OpportunityStage = (typeof OPPORTUNITY_STAGES)[number];

export const OPPORTUNITY_STATUSES = ['open', 'won', 'lost'] as const;

export type OpportunityStatus = (typeof OPPORTUNITY_STATUSES)[number];

export interface Opportunity extends OwnedRecord, FollowUpDates {
  title: string;
  customerId: string;
  customerName: string;
  /** In the base currency. */
  expectedAmount: Decimal;
  expectedCents: number;
  expectedDate: CalendarDate | null;
  stage: OpportunityStage;
  note: string;
  status: OpportunityStatus;
  lostReason: string;
  /** The booked orders made from it. It is won while it has any. */
  wonOrders: {id: string; number: string}[];
}

/** An opportunity that an order won is reopened only by cancelling that order. */
export function canReopen({status, wonOrders}: Opportunity): boolean {
  return status !== 'open' && wonOrders.length === 0;
}

export interface OpportunitiesRecords {
  opportunities: Opportunity;
}

export const opportunitiesRecords: RecordDefinitions<OpportunitiesRecords> = {
  opportunities: {
    modules: ['opportunities'],
    isScoped: true,
    steps: {'opportunities.followUp': {}},
    getPendingSteps: opportunity =>
      opportunity.status === 'open' ? getFollowUpSteps('opportunities.followUp', opportunity) : [],
    unindexedFields: ['note', 'lostReason', 'wonOrders'],
  },
};
