import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import {
  emptyInputSchema,
  versionedKeys,
  type EmptyInput,
  type VersionedInput,
} from '../core/inputs';
import {LANGUAGES} from '../core/languages';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord, StoredRecord} from '../core/records';
import {
  createEnumSchema,
  createObjectSchema,
  currencySchema,
  emailSchema,
  exchangeRateSchema,
  nameSchema,
  shortTextSchema,
} from '../core/schemas';
import type {BankDetails, Company, CompanyProfile, User} from './records';

export type SaveProfileInput = VersionedInput &
  Omit<CompanyProfile, 'photos'> &
  Pick<Company, 'name'>;

export interface ExchangeRateInput {
  currency: Currency;
  rate: Decimal;
}

const addressSchema = shortTextSchema.max(500);
const languageSchema = createEnumSchema(LANGUAGES);

export const settingsOperations = {
  'company.getProfile': defineQuery<EmptyInput, StoredRecord & CompanyProfile>({
    input: emptyInputSchema,
    access: {actions: ['administer']},
  }),
  'company.saveProfile': defineCommand<SaveProfileInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      name: nameSchema,
      address: addressSchema,
      phone: shortTextSchema,
      email: emailSchema.allow(''),
      taxNumber: shortTextSchema,
      bank: createObjectSchema<BankDetails>({
        bankName: shortTextSchema,
        bankAddress: addressSchema,
        accountName: shortTextSchema,
        accountNumber: shortTextSchema,
        swiftCode: shortTextSchema.uppercase(),
      }),
    }),
    access: {actions: ['administer'], target: {collection: 'companyProfiles', relation: 'viewer'}},
  }),
  'company.setDefaultLanguage': defineCommand<Pick<Company, 'language'>, null>({
    input: createObjectSchema({language: languageSchema}),
    access: {actions: ['administer']},
  }),
  'company.setTimeZone': defineCommand<Pick<Company, 'timeZone'>, null>({
    input: createObjectSchema({timeZone: nameSchema}),
    access: {actions: ['administer']},
  }),
  'company.setExchangeRate': defineCommand<ExchangeRateInput, null>({
    input: createObjectSchema({currency: currencySchema, rate: exchangeRateSchema}),
    access: {actions: ['administer']},
  }),
  'company.removeExchangeRate': defineCommand<Pick<ExchangeRateInput, 'currency'>, null>({
    input: createObjectSchema({currency: currencySchema}),
    access: {actions: ['administer']},
  }),
  'company.setOwnLanguage': defineCommand<Pick<User, 'language'>, null>({
    input: createObjectSchema({language: languageSchema.allow(null)}),
    access: {},
  }),
};
