import {
  amountSchema,
  countrySchema,
  nameSchema,
  noteSchema,
  type SchemaKeys,
} from '../core/schemas';
import {channelSchema, contactSchema, EMPTY_CONTACT} from '../customers/customerFields';
import type {Lead} from './records';

/** What a lead's owner edits. */
export type LeadFields = Pick<
  Lead,
  'name' | 'contact' | 'country' | 'channel' | 'acquisitionSpend' | 'note'
>;

export const LEAD_DEFAULTS: LeadFields = {
  name: '',
  contact: EMPTY_CONTACT,
  country: null,
  channel: 'other',
  acquisitionSpend: null,
  note: '',
};

export const leadKeys: SchemaKeys<LeadFields> = {
  name: nameSchema,
  contact: contactSchema,
  country: countrySchema.allow(null),
  channel: channelSchema,
  acquisitionSpend: amountSchema.allow(null),
  note: noteSchema,
};
