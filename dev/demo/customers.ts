import type {SimulatedCompany} from '../company/SimulatedCompany';
import {createCustomer, type CustomerOptions} from '../scenarios/customers';

export const EXCHANGE_RATES = {USD: '7.1', EUR: '7.75'};

type CustomerRow = Required<
  Pick<CustomerOptions, 'name' | 'country' | 'channel' | 'owner' | 'paymentTerms'>
> & {
  currency: keyof typeof EXCHANGE_RATES;
  contactName: string;
  address: string;
  port: string;
};

// prettier-ignore
export const CUSTOMERS = {
  gulfline: {name: 'Gulf Line Spares', country: 'AE', channel: 'tradeFair', owner: 'salesperson', currency: 'USD', paymentTerms: 'deposit30', contactName: 'Omar Haddad', address: 'Warehouse 12, Al Quoz Industrial Area 3, Dubai', port: 'Jebel Ali'},
  sahel: {name: 'Sahel Auto Pièces', country: 'SN', channel: 'referral', owner: 'salesperson', currency: 'USD', paymentTerms: 'deposit30', contactName: 'Aïssatou Diop', address: '48 Avenue Lamine Guèye, Dakar', port: 'Dakar'},
  andes: {name: 'Andes Repuestos', country: 'PE', channel: 'marketplace', owner: 'salesperson', currency: 'USD', paymentTerms: 'deposit30', contactName: 'Lucía Paredes', address: 'Av. Iquitos 1180, La Victoria, Lima', port: 'Callao'},
  nordteile: {name: 'Nordteile Handel', country: 'DE', channel: 'tradeFair', owner: 'secondSalesperson', currency: 'EUR', paymentTerms: 'deposit30Net30', contactName: 'Katrin Vogel', address: 'Billstraße 214, 20539 Hamburg', port: 'Hamburg'},
  baltic: {name: 'Baltic Fleet Service', country: 'LT', channel: 'searchAds', owner: 'secondSalesperson', currency: 'EUR', paymentTerms: 'deposit30', contactName: 'Tomas Žukauskas', address: 'Šilutės pl. 91, Klaipėda', port: 'Klaipėda'},
  mekong: {name: 'Mekong Parts Supply', country: 'VN', channel: 'marketplace', owner: 'soloSalesperson', currency: 'USD', paymentTerms: 'deposit50', contactName: 'Trần Minh Anh', address: '212 An Dương Vương, Ho Chi Minh City', port: 'Cat Lai'},
  cape: {name: 'Cape Motor Factors', country: 'ZA', channel: 'outreach', owner: 'salesManager', currency: 'USD', paymentTerms: 'deposit30', contactName: 'Sipho Dlamini', address: '7 Marine Drive, Paarden Eiland, Cape Town', port: 'Cape Town'},
} satisfies Record<string, CustomerRow>;

export type CustomerKey = keyof typeof CUSTOMERS;
export type CustomerIds = Record<CustomerKey, string>;

export async function createCustomers(company: SimulatedCompany): Promise<CustomerIds> {
  const ids: Record<string, string> = {};
  for (const [key, {contactName, address, port, ...fields}] of Object.entries(CUSTOMERS)) {
    ids[key] = await createCustomer(company, {
      ...fields,
      contacts: [{name: contactName, email: `purchasing@${key}.test`, phone: ''}],
      addresses: [{label: 'Head office', text: address}],
    });
  }
  return ids as CustomerIds;
}
