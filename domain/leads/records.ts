import type {CountryCode} from '../core/countries';
import type {CalendarDate} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {NameIndex} from '../core/nameSearch';
import type {OwnedRecord, PendingStep, RecordDefinitions} from '../core/records';
import type {Contact} from '../customers/records';
import type {Channel} from './channels';
import {getFollowUpSteps, type FollowUp, type FollowUpDates} from './followUps';

export const LEAD_STATUSES = ['new', 'assigned', 'following', 'converted', 'lost'] as const;

export type LeadStatus = (typeof LEAD_STATUSES)[number];

/** A part that the buyer asked for, as they wrote it. */
export interface RequestedPart {
  text: string;
  quantity: number | null;
}

export interface Lead extends OwnedRecord, NameIndex, FollowUpDates {
  /** The prospect's company. */
  name: string;
  contact: Contact;
  country: CountryCode | null;
  channel: Channel;
  /** In the base currency. */
  acquisitionSpend: Decimal | null;
  note: string;
  inquiryLines: RequestedPart[];
  status: LeadStatus;
  createdDate: CalendarDate;
  convertedDate: CalendarDate | null;
  customerId: string | null;
  lostReason: string;
  /** The funnel stages that the lead reached or went past. Losing it clears none. */
  reached: {assigned: boolean; followedUp: boolean; converted: boolean};
}

export function isLeadOpen({status}: Pick<Lead, 'status'>): boolean {
  return status !== 'converted' && status !== 'lost';
}

function getLeadSteps(lead: Lead): PendingStep[] {
  if (!isLeadOpen(lead)) {
    return [];
  }
  if (lead.ownerId === null) {
    return [{type: 'leads.assign', assignee: 'assignLeads'}];
  }
  return lead.status === 'assigned'
    ? [{type: 'leads.makeContact', assignee: lead.ownerId}]
    : getFollowUpSteps('leads.followUp', lead);
}

export interface LeadsRecords {
  leads: Lead;
  followUps: FollowUp;
}

export const leadsRecords: RecordDefinitions<LeadsRecords> = {
  leads: {
    modules: ['leads'],
    isScoped: true,
    unassignedAction: 'assignLeads',
    steps: {'leads.assign': {}, 'leads.makeContact': {}, 'leads.followUp': {}},
    getPendingSteps: getLeadSteps,
    unindexedFields: ['note', 'inquiryLines', 'lostReason'],
  },
  followUps: {modules: [], isScoped: false, unindexedFields: ['note']},
};
