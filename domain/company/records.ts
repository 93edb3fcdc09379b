import {MODULES, type Permissions} from '../access/permissions';
import type {PresetName} from '../access/presets';
import type {Currency} from '../core/currencies';
import type {Timestamp} from '../core/dates';
import type {Decimal} from '../core/decimal';
import type {Language} from '../core/languages';
import type {Photo, RecordDefinitions, StoredRecord} from '../core/records';

/** The stored data format that this release reads and writes. */
export const DATA_VERSION = 1;

export const DEFAULT_WAREHOUSE_ID = 'main';

export const INVITATION_VALIDITY_DAYS = 7;

export interface NamedEntry {
  id: string;
  name: string;
}

export interface User extends StoredRecord {
  email: string;
  name: string;
  roleId: string;
  teamId: string | null;
  isActive: boolean;
  /** Null follows the company's language. */
  language: Language | null;
}

/** What colleagues may know about a user. Mirrored from the user record. */
export type Member = Pick<User, 'id' | 'name' | 'roleId' | 'teamId' | 'isActive'>;

/** Read by every call and every phone, so it holds only small, non-confidential settings. */
export interface Company extends StoredRecord {
  dataVersion: number;
  name: string;
  baseCurrency: Currency;
  language: Language;
  /** An IANA name, such as "Asia/Shanghai". */
  timeZone: string;
  /** Units of the base currency per unit of each other currency; prefills new documents. */
  exchangeRates: Partial<Record<Currency, Decimal>>;
  members: Member[];
  teams: NamedEntry[];
  warehouses: NamedEntry[];
  /** Mirrored from the storefront. Null while the site is off. */
  storefrontSlug: string | null;
}

export interface Role extends StoredRecord, Permissions {
  /** Empty while the role goes by its preset's translated name. */
  name: string;
  preset: PresetName | null;
}

export interface Invitation extends StoredRecord {
  email: string;
  name: string;
  roleId: string;
  teamId: string | null;
  status: 'pending' | 'accepted' | 'withdrawn';
  expiresAt: Timestamp;
}

/** The id of a company's only profile. */
export const COMPANY_PROFILE_ID = 'main';

export interface BankDetails {
  bankName: string;
  bankAddress: string;
  accountName: string;
  accountNumber: string;
  swiftCode: string;
}

/** What trade documents print about the company. A detail that was not given is empty. */
export interface CompanyProfile {
  address: string;
  phone: string;
  email: string;
  taxNumber: string;
  bank: BankDetails;
  /** The logo, if any. */
  photos: Photo[];
}

export interface CompanyRecords {
  /** The company document itself, addressed by the company id. */
  company: Company;
  companyProfiles: StoredRecord & CompanyProfile;
  users: User;
  roles: Role;
  invitations: Invitation;
}

export const companyRecords: RecordDefinitions<CompanyRecords> = {
  company: {modules: ['people'], isScoped: false},
  // Every role may read the logo, because it is printed on documents.
  companyProfiles: {
    modules: MODULES,
    isScoped: false,
    photos: {maxCount: 1, actions: ['administer']},
  },
  users: {modules: ['people'], isScoped: false},
  roles: {modules: ['people'], isScoped: false},
  invitations: {modules: ['people'], isScoped: false},
};
