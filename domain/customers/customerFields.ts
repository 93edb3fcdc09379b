import {pick} from 'es-toolkit';
import {
  countrySchema,
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  currencySchema,
  emailSchema,
  nameSchema,
  noteSchema,
  reasonSchema,
  shortTextSchema,
  type SchemaKeys,
} from '../core/schemas';
import {CHANNELS} from '../leads/channels';
import {INCOTERMS, PAYMENT_TERMS} from '../orders/terms';
import type {Address, Contact, Customer} from './records';

export const MAX_CONTACTS = 20;
export const MAX_ADDRESSES = 10;
const MAX_ADDRESS_LENGTH = 500;

/** What a customer's owner edits. */
export const CUSTOMER_FIELDS = [
  'name',
  'country',
  'channel',
  'contacts',
  'addresses',
  'currency',
  'paymentTerms',
  'incoterm',
  'incotermPlace',
  'note',
] as const;

export type CustomerFields = Pick<Customer, (typeof CUSTOMER_FIELDS)[number]>;

export const EMPTY_CONTACT: Contact = {name: '', email: '', phone: ''};
export const EMPTY_ADDRESS: Address = {label: '', text: ''};

export const CUSTOMER_DEFAULTS: CustomerFields = {
  name: '',
  country: null,
  channel: 'other',
  contacts: [],
  addresses: [],
  currency: 'USD',
  paymentTerms: 'deposit30',
  incoterm: 'FOB',
  incotermPlace: '',
  note: '',
};

export const channelSchema = createEnumSchema(CHANNELS);

export const addressTextSchema = reasonSchema.max(MAX_ADDRESS_LENGTH);

export const contactSchema = createObjectSchema<Contact>({
  name: shortTextSchema,
  email: emailSchema.allow(''),
  phone: shortTextSchema,
});

export const customerKeys: SchemaKeys<CustomerFields> = {
  name: nameSchema,
  country: countrySchema.allow(null),
  channel: channelSchema,
  contacts: createArraySchema(contactSchema, MAX_CONTACTS),
  addresses: createArraySchema(
    createObjectSchema<Address>({
      label: shortTextSchema,
      text: addressTextSchema,
    }),
    MAX_ADDRESSES,
  ),
  currency: currencySchema,
  paymentTerms: createEnumSchema(PAYMENT_TERMS),
  incoterm: createEnumSchema(INCOTERMS),
  incotermPlace: shortTextSchema,
  note: noteSchema,
};

export function omitEmptyContacts(contacts: readonly Contact[]): Contact[] {
  return contacts.filter(({name, email, phone}) => name || email || phone);
}

const OPTION_KEYS = [
  'id',
  'name',
  'country',
  'currency',
  'paymentTerms',
  'incoterm',
  'incotermPlace',
] as const;

/** What a quote or an opportunity takes from its customer. */
export type CustomerOption = Pick<Customer, (typeof OPTION_KEYS)[number]>;

export function toCustomerOption(customer: CustomerOption): CustomerOption {
  return pick(customer, OPTION_KEYS);
}
