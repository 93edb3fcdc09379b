import Joi from 'joi';
import type {Period} from '../core/dates';
import {
  idInputSchema,
  idKeys,
  pageKeys,
  reasonInputSchema,
  versionedInputSchema,
  versionedKeys,
  type IdInput,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {searchTextSchema, type NameIndex} from '../core/nameSearch';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  idSchema,
  periodSchema,
  shortTextSchema,
} from '../core/schemas';
import {channelSchema} from '../customers/customerFields';
import type {Channel} from './channels';
import {
  FOLLOW_UP_COLLECTIONS,
  followUpInputSchema,
  type FollowUp,
  type FollowUpCollection,
  type FollowUpInput,
} from './followUps';
import {leadKeys, type LeadFields} from './leadFields';
import {FUNNEL_STAGES, type FunnelStage} from './progress';
import {LEAD_STATUSES, type Lead, type LeadStatus} from './records';

export const MAX_ASSIGNED_LEADS = 100;

type HideableLeadField = 'contact' | 'acquisitionSpend';

export interface SaveLeadInput
  extends
    VersionedInput,
    Omit<LeadFields, HideableLeadField>,
    Partial<Pick<LeadFields, HideableLeadField>> {
  /** Applies to a new lead saved by someone who assigns leads. Anyone else owns the leads they create. */
  isUnassigned: boolean;
}

export interface AssignLeadsInput {
  leads: VersionedInput[];
  ownerId: string;
}

export interface ConvertLeadInput extends VersionedInput {
  /** Links the lead to this customer instead of creating one. */
  customerId?: string;
}

export interface LeadFilters {
  status?: LeadStatus;
  ownerId?: string;
  channel?: Channel;
}

export interface ListLeadsInput extends PageInput, LeadFilters {
  searchText?: string;
}

/** Selects the leads behind one figure of an analysis. */
export interface CountedLeadFilters extends Omit<LeadFilters, 'status'> {
  period: Period;
  dateField: 'createdDate' | 'convertedDate';
  stage?: FunnelStage;
}

export interface ListFollowUpsInput extends IdInput, PageInput {
  collection: FollowUpCollection;
}

export interface FindDuplicatesInput {
  name: string;
  email: string;
}

export interface Duplicate extends Pick<Lead, 'id' | 'name' | 'ownerId'> {
  collection: 'leads' | 'customers';
}

export type LeadRow = Omit<Lead, keyof NameIndex | 'inquiryLines'>;

export interface LeadDetail extends Omit<Lead, keyof NameIndex> {
  followUps: Page<FollowUp>;
}

const SELLER_ACCESS: AccessRule = {
  modules: ['leads'],
  actions: ['sell'],
  target: {collection: 'leads', relation: 'viewer'},
};

const SELLER_OR_ASSIGNER_ACCESS: AccessRule = {...SELLER_ACCESS, actions: ['sell', 'assignLeads']};

export const leadsOperations = {
  'leads.save': defineCommand<SaveLeadInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      ...leadKeys,
      contact: leadKeys.contact.optional(),
      acquisitionSpend: leadKeys.acquisitionSpend.optional(),
      isUnassigned: Joi.boolean(),
    }),
    // An assigned lead is shared with nobody, so 'team' admits others only while it has no owner.
    access: {
      ...SELLER_OR_ASSIGNER_ACCESS,
      target: {collection: 'leads', relation: 'team', allowsCreate: true},
    },
    isQueueable: true,
  }),
  'leads.assign': defineCommand<AssignLeadsInput, {assignedCount: number}>({
    input: createObjectSchema({
      leads: createArraySchema(versionedInputSchema, MAX_ASSIGNED_LEADS).min(1).unique('id'),
      ownerId: idSchema,
    }),
    access: {modules: ['leads'], actions: ['assignLeads']},
  }),
  'leads.addFollowUp': defineCommand<FollowUpInput, SavedRecord>({
    input: followUpInputSchema,
    access: SELLER_ACCESS,
    isQueueable: true,
  }),
  'leads.convert': defineCommand<ConvertLeadInput, {customerId: string}>({
    input: createObjectSchema({...versionedKeys, customerId: idSchema.optional()}),
    access: SELLER_ACCESS,
  }),
  'leads.markLost': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: SELLER_OR_ASSIGNER_ACCESS,
  }),
  'leads.reopen': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: SELLER_OR_ASSIGNER_ACCESS,
  }),
  'leads.get': defineQuery<IdInput, LeadDetail>({
    input: idInputSchema,
    access: {target: SELLER_ACCESS.target},
  }),
  'leads.list': defineQuery<ListLeadsInput, Page<LeadRow>>({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(LEAD_STATUSES).optional(),
      ownerId: idSchema.optional(),
      channel: channelSchema.optional(),
      searchText: searchTextSchema.optional(),
    }),
    access: {modules: ['leads']},
  }),
  'leads.listCounted': defineQuery<CountedLeadFilters & PageInput, Page<LeadRow>>({
    input: createObjectSchema({
      ...pageKeys,
      period: periodSchema,
      dateField: createEnumSchema(['createdDate', 'convertedDate']),
      stage: createEnumSchema(FUNNEL_STAGES).optional(),
      ownerId: idSchema.optional(),
      channel: channelSchema.optional(),
    }),
    access: {modules: ['leads']},
  }),
  'leads.listFollowUps': defineQuery<ListFollowUpsInput, Page<FollowUp>>({
    input: createObjectSchema({
      ...idKeys,
      ...pageKeys,
      collection: createEnumSchema(FOLLOW_UP_COLLECTIONS),
    }),
    access: {target: {collection: 'fromInput', relation: 'viewer'}},
  }),
  'leads.findDuplicates': defineQuery<FindDuplicatesInput, Duplicate[]>({
    input: createObjectSchema({name: shortTextSchema, email: shortTextSchema.lowercase()}),
    access: {modules: ['leads']},
  }),
};
