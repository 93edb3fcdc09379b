import {createId} from '../../domain/core/ids';
import {CUSTOMER_DEFAULTS, type CustomerFields} from '../../domain/customers/customerFields';
import type {SimulatedCompany} from '../company/SimulatedCompany';
import type {StaffKey} from '../company/staff';

export interface CustomerOptions extends Partial<CustomerFields> {
  owner?: StaffKey;
}

/** Returns the id of the new customer. */
export async function createCustomer(
  company: SimulatedCompany,
  {owner = 'salesperson', ...fields}: CustomerOptions = {},
): Promise<string> {
  const {id} = await company.call(owner, 'customers.save', {
    ...CUSTOMER_DEFAULTS,
    id: createId(),
    version: 0,
    name: 'Gulf Line Spares',
    country: 'AE',
    channel: 'tradeFair',
    contacts: [{name: 'Omar Haddad', email: 'omar@gulfline.test', phone: '+971 4 555 0142'}],
    addresses: [{label: 'Head office', text: 'Warehouse 12, Al Quoz Industrial Area 3, Dubai'}],
    incotermPlace: 'Ningbo',
    ...fields,
  });
  return id;
}
