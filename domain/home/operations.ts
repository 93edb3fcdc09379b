import type {CountryCode} from '../core/countries';
import {periodInputSchema, type PeriodInput} from '../core/inputs';
import {searchTextSchema} from '../core/nameSearch';
import {defineQuery} from '../core/operation';
import {createObjectSchema} from '../core/schemas';
import type {RecordLink} from '../registry/records';
import type {HomeFigure} from './figures';
import type {SetupStep} from './setupSteps';

export interface HomeSummary {
  figures: HomeFigure[];
  /** Empty unless the caller is the Admin of a new company with a step still to do. */
  setupSteps: SetupStep[];
}

export interface SearchMatch extends RecordLink {
  /** The customer, lead, supplier or product. Empty for a document without one. */
  name: string;
  number?: string;
  country?: CountryCode | null;
}

export const homeOperations = {
  'home.getSummary': defineQuery<PeriodInput, HomeSummary>({input: periodInputSchema, access: {}}),
  /** Finds documents, customers and leads in the caller's scope. Parts are searched on the phone. */
  'home.search': defineQuery<{searchText: string}, SearchMatch[]>({
    input: createObjectSchema({searchText: searchTextSchema}),
    access: {},
  }),
};
