import {
  idKeys,
  pageKeys,
  versionedKeys,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createEnumSchema, createObjectSchema, idSchema, type SchemaKeys} from '../core/schemas';
import {COLLECTION_NAMES, type RecordLink} from '../registry/records';
import type {HistoryEntry} from './records';

export const recordLinkKeys: SchemaKeys<RecordLink> = {
  ...idKeys,
  collection: createEnumSchema(COLLECTION_NAMES),
};

const REASSIGNABLE_COLLECTIONS = ['customers', 'opportunities', 'quotes', 'orders'] as const;

export interface ReassignInput extends VersionedInput {
  collection: (typeof REASSIGNABLE_COLLECTIONS)[number];
  ownerId: string;
}

export const activityOperations = {
  'activity.listHistory': defineQuery<RecordLink & PageInput, Page<HistoryEntry>>({
    input: createObjectSchema({...recordLinkKeys, ...pageKeys}),
    access: {target: {collection: 'fromInput', relation: 'viewer'}},
  }),
  'activity.reassign': defineCommand<ReassignInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      collection: createEnumSchema(REASSIGNABLE_COLLECTIONS),
      ownerId: idSchema,
    }),
    access: {actions: ['reassignRecords'], target: {collection: 'fromInput', relation: 'viewer'}},
  }),
};
