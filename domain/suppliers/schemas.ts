import {
  countrySchema,
  currencySchema,
  emailSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  type SchemaKeys,
} from '../core/schemas';
import type {SupplierFields} from './records';

export const supplierKeys: SchemaKeys<SupplierFields> = {
  name: nameSchema,
  country: countrySchema.allow(null),
  representative: shortTextSchema,
  email: emailSchema.allow(''),
  phone: shortTextSchema,
  address: noteSchema,
  currency: currencySchema,
  bankDetails: noteSchema,
  note: noteSchema,
};
