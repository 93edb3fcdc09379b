import {createId} from '../../domain/core/ids';
import type {SaveOpportunityInput} from '../../domain/opportunities/operations';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';
import {createCustomer} from './customers';

/** Returns the id of the new opportunity. Without `customerId` it also creates a customer. */
export async function createOpportunity(
  company: SimulatedCompany,
  {
    owner = 'salesperson',
    customerId,
    ...fields
  }: Partial<SaveOpportunityInput> & {owner?: StaffKey} = {},
): Promise<string> {
  const {id} = await company.call(owner, 'opportunities.save', {
    id: createId(),
    version: 0,
    customerId: customerId ?? (await createCustomer(company, {owner})),
    title: 'Brake pads for the spring restock',
    expectedAmount: '120000.00',
    expectedDate: null,
    stage: 'qualifying',
    note: '',
    ...fields,
  });
  return id;
}
