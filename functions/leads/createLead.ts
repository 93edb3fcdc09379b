import {buildNameIndex} from '../../domain/core/nameSearch';
import {NO_FOLLOW_UP_DATES} from '../../domain/leads/followUps';
import {LEAD_DEFAULTS, type LeadFields} from '../../domain/leads/leadFields';
import {getOpenLeadProgress} from '../../domain/leads/progress';
import type {Lead} from '../../domain/leads/records';
import {addHistory} from '../activity/history';
import type {CompanyContext} from '../core/context';

export type NewLead = Pick<Lead, 'name'> &
  Partial<LeadFields & Pick<Lead, 'id' | 'ownerId' | 'inquiryLines'>>;

/** Needs no reads. Without `ownerId` the lead waits to be assigned. */
export function createLead(context: CompanyContext, {ownerId = null, ...fields}: NewLead): Lead {
  const lead = context.store.create('leads', {
    ...LEAD_DEFAULTS,
    inquiryLines: [],
    ...fields,
    ...buildNameIndex(fields.name),
    ...getOpenLeadProgress(ownerId, false),
    ...NO_FOLLOW_UP_DATES,
    createdDate: context.today,
    convertedDate: null,
    customerId: null,
    lostReason: '',
  });
  addHistory(context, 'leads', lead.id, 'core.created');
  return lead;
}
