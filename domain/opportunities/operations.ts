import {
  idInputSchema,
  pageKeys,
  reasonInputSchema,
  versionedInputSchema,
  versionedKeys,
  type IdInput,
  type ListTotals,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  amountSchema,
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  noteSchema,
  shortTextSchema,
} from '../core/schemas';
import {followUpInputSchema, type FollowUp, type FollowUpInput} from '../leads/followUps';
import {
  OPPORTUNITY_STAGES,
  OPPORTUNITY_STATUSES,
  type Opportunity,
  type OpportunityStage,
  type OpportunityStatus,
} from './records';

export interface SaveOpportunityInput
  extends
    VersionedInput,
    Pick<
      Opportunity,
      'customerId' | 'title' | 'expectedAmount' | 'expectedDate' | 'stage' | 'note'
    > {
  /** Names the customer in a draft or a queued save. The server ignores it. */
  customerName?: string;
}

export interface SetStageInput extends VersionedInput {
  stage: OpportunityStage;
}

export interface ListOpportunitiesInput extends PageInput {
  status?: OpportunityStatus;
  stage?: OpportunityStage;
  customerId?: string;
}

export interface StageTotals extends Omit<ListTotals, 'isCapped'> {
  stage: OpportunityStage;
}

export interface OpportunityPage extends Page<Opportunity> {
  /** The totals of every stage for the requested `status`. Only the first page has them. */
  pipeline: StageTotals[];
}

export interface OpportunityDetail extends Opportunity {
  followUps: Page<FollowUp>;
}

const stageSchema = createEnumSchema(OPPORTUNITY_STAGES);

const SELLER_ACCESS: AccessRule = {
  modules: ['opportunities'],
  actions: ['sell'],
  target: {collection: 'opportunities', relation: 'viewer'},
};

export const opportunitiesOperations = {
  'opportunities.save': defineCommand<SaveOpportunityInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      customerId: idSchema,
      customerName: shortTextSchema.optional(),
      title: shortTextSchema,
      expectedAmount: amountSchema,
      expectedDate: dateSchema.allow(null),
      stage: stageSchema,
      note: noteSchema,
    }),
    access: {
      ...SELLER_ACCESS,
      target: {collection: 'opportunities', relation: 'owner', allowsCreate: true},
    },
    isQueueable: true,
  }),
  'opportunities.setStage': defineCommand<SetStageInput, SavedRecord>({
    input: createObjectSchema({...versionedKeys, stage: stageSchema}),
    access: {...SELLER_ACCESS, target: {collection: 'opportunities', relation: 'owner'}},
  }),
  'opportunities.addFollowUp': defineCommand<FollowUpInput, SavedRecord>({
    input: followUpInputSchema,
    access: SELLER_ACCESS,
    isQueueable: true,
  }),
  'opportunities.markLost': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: SELLER_ACCESS,
  }),
  /** For a deal whose order was not made from this opportunity. */
  'opportunities.markWon': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: SELLER_ACCESS,
  }),
  'opportunities.reopen': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: SELLER_ACCESS,
  }),
  'opportunities.get': defineQuery<IdInput, OpportunityDetail>({
    input: idInputSchema,
    access: {target: SELLER_ACCESS.target},
  }),
  'opportunities.list': defineQuery<ListOpportunitiesInput, OpportunityPage>({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(OPPORTUNITY_STATUSES).optional(),
      stage: stageSchema.optional(),
      customerId: idSchema.optional(),
    }),
    access: {modules: ['opportunities']},
  }),
};
