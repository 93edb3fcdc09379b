import type {CountryCode} from '../core/countries';
import type {Currency} from '../core/currencies';
import type {NameIndex} from '../core/nameSearch';
import type {OwnedRecord, RecordDefinitions} from '../core/records';
import type {Channel} from '../leads/channels';
import type {Incoterm, PaymentTerms} from '../orders/terms';

export interface Contact {
  name: string;
  email: string;
  phone: string;
}

export interface Address {
  label: string;
  text: string;
}

export interface Customer extends OwnedRecord, NameIndex {
  name: string;
  country: CountryCode | null;
  channel: Channel;
  /** The first contact and the first address go on documents. */
  contacts: Contact[];
  addresses: Address[];
  currency: Currency;
  paymentTerms: PaymentTerms;
  incoterm: Incoterm;
  incotermPlace: string;
  note: string;
  fromLeadId: string | null;
}

export interface CustomersRecords {
  customers: Customer;
}

export const customersRecords: RecordDefinitions<CustomersRecords> = {
  customers: {
    modules: ['customers'],
    isScoped: true,
    unindexedFields: ['contacts', 'addresses', 'note'],
  },
};
