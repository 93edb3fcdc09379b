import {sortBy} from 'es-toolkit';
import {getAudienceKeys} from '../../domain/access/scope';
import {
  COLLECTION_NAMES,
  getRecordDefinition,
  type CollectionName,
  type RecordOf,
} from '../../domain/registry/records';
import type {Task} from '../../domain/tasks/records';
import type {Filter} from '../core/querySpec';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Orders come before the records that inherit their audience. */
const SCOPED_COLLECTIONS = sortBy(
  COLLECTION_NAMES.map(name => ({name, ...getRecordDefinition(name)})).filter(
    ({isScoped}) => isScoped,
  ),
  [definition => Number(definition.inheritsOrderAudience ?? false)],
).map(({name}) => name);

export function getAudienceFilter(userId: string): Filter<RecordOf<CollectionName>> {
  return [
    'audienceKeys',
    'array-contains-any',
    getAudienceKeys({ownerId: userId, sharedWith: [userId]}),
  ];
}

export function getOpenTaskFilters(userId: string): Filter<Task>[] {
  return [
    ['assignee', '==', userId],
    ['status', '==', 'open'],
  ];
}

/** Counts the records that `userId` owns or shares. */
export function countRecordsByCollection(
  store: UnitOfWork,
  userId: string,
): Promise<{collection: CollectionName; count: number}[]> {
  return Promise.all(
    SCOPED_COLLECTIONS.map(async collection => {
      const {count} = await store.aggregate(collection, {filters: [getAudienceFilter(userId)]});
      return {collection, count};
    }),
  );
}

export async function countOpenTasks(store: UnitOfWork, userId: string): Promise<number> {
  return (await store.aggregate('tasks', {filters: getOpenTaskFilters(userId)})).count;
}
