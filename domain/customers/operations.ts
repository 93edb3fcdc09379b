import type {CustomerBalance} from '../collections/aging';
import {
  emptyInputSchema,
  idInputSchema,
  pageKeys,
  versionedKeys,
  type EmptyInput,
  type IdInput,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {searchTextSchema, type NameIndex} from '../core/nameSearch';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createObjectSchema} from '../core/schemas';
import {customerKeys, type CustomerFields, type CustomerOption} from './customerFields';
import type {Contact, Customer} from './records';

export const RECENT_CUSTOMER_COUNT = 200;

export interface SaveCustomerInput extends VersionedInput, Omit<CustomerFields, 'contacts'> {
  contacts?: Contact[];
}

export interface ListCustomersInput extends PageInput {
  searchText?: string;
}

export type CustomerRow = Omit<Customer, keyof NameIndex>;

export interface CustomerDetail extends CustomerRow {
  /** Null for a role that sees neither orders nor collections. */
  balance: CustomerBalance | null;
}

export const customersOperations = {
  'customers.save': defineCommand<SaveCustomerInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      ...customerKeys,
      contacts: customerKeys.contacts.optional(),
    }),
    access: {
      modules: ['customers'],
      actions: ['sell'],
      target: {collection: 'customers', relation: 'owner', allowsCreate: true},
    },
  }),
  'customers.get': defineQuery<IdInput, CustomerDetail>({
    input: idInputSchema,
    access: {modules: ['customers'], target: {collection: 'customers', relation: 'viewer'}},
  }),
  'customers.list': defineQuery<ListCustomersInput, Page<CustomerRow>>({
    input: createObjectSchema({...pageKeys, searchText: searchTextSchema.optional()}),
    access: {modules: ['customers']},
  }),
  /** The most recently changed customers, which the picker keeps for offline use. */
  'customers.listRecent': defineQuery<EmptyInput, CustomerOption[]>({
    input: emptyInputSchema,
    access: {modules: ['customers']},
  }),
};
