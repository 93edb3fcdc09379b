import {createId} from '../../domain/core/ids';
import type {FollowUpCollection, FollowUpFields} from '../../domain/leads/followUps';
import type {LeadFields} from '../../domain/leads/leadFields';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';

export interface LeadOptions extends Partial<LeadFields> {
  /** Null leaves the lead unassigned. */
  owner?: StaffKey | null;
}

/** Returns the id of the new lead. */
export async function createLead(
  company: SimulatedCompany,
  {owner = 'salesperson', ...fields}: LeadOptions = {},
): Promise<string> {
  const {id} = await company.call(owner ?? 'salesManager', 'leads.save', {
    id: createId(),
    version: 0,
    name: 'Nordteile Handel GmbH',
    contact: {name: 'Katrin Vogel', email: 'katrin@nordteile.test', phone: '+49 40 555 0177'},
    country: 'DE',
    channel: 'tradeFair',
    acquisitionSpend: '800.00',
    note: '',
    isUnassigned: owner === null,
    ...fields,
  });
  return id;
}

export async function assignLead(
  company: SimulatedCompany,
  leadId: string,
  owner: StaffKey,
  caller: StaffKey = 'salesManager',
): Promise<void> {
  await company.call(caller, 'leads.assign', {
    leads: [await company.readVersion('leads', leadId)],
    ownerId: await company.getUserId(owner),
  });
}

export async function addFollowUp(
  company: SimulatedCompany,
  collection: FollowUpCollection,
  id: string,
  {caller = 'salesperson', ...fields}: Partial<FollowUpFields> & {caller?: StaffKey} = {},
): Promise<void> {
  await company.call(caller, `${collection}.addFollowUp`, {
    id,
    date: company.getToday(),
    method: 'call',
    note: 'Asked for the brake pad catalogue and prices for a 20GP.',
    nextDate: null,
    ...fields,
  });
}

/** Returns the id of the new customer. */
export async function convertLead(
  company: SimulatedCompany,
  leadId: string,
  caller: StaffKey = 'salesperson',
): Promise<string> {
  const lead = await company.readVersion('leads', leadId);
  return (await company.call(caller, 'leads.convert', lead)).customerId;
}

export async function markLost(
  company: SimulatedCompany,
  collection: FollowUpCollection,
  id: string,
  {
    caller = 'salesperson',
    reason = 'Stays with their current supplier',
  }: {caller?: StaffKey; reason?: string} = {},
): Promise<void> {
  await company.call(caller, `${collection}.markLost`, {
    ...(await company.readVersion(collection, id)),
    reason,
  });
}
