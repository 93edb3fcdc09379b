import type {CountryCode} from '../core/countries';
import type {Currency} from '../core/currencies';
import type {NameIndex} from '../core/nameSearch';
import type {RecordDefinitions, StoredRecord} from '../core/records';

export interface SupplierFields {
  name: string;
  country: CountryCode | null;
  /** The name of the person who takes orders. */
  representative: string;
  email: string;
  phone: string;
  address: string;
  /** Prefills new purchase orders. */
  currency: Currency;
  /** Shown to finance on the supplier's pending payables. */
  bankDetails: string;
  note: string;
}

export type Supplier = StoredRecord & SupplierFields & NameIndex;

export interface SuppliersRecords {
  suppliers: Supplier;
}

export const suppliersRecords: RecordDefinitions<SuppliersRecords> = {
  suppliers: {
    modules: ['suppliers', 'purchasing'],
    isScoped: false,
    unindexedFields: ['address', 'bankDetails', 'note'],
  },
};
