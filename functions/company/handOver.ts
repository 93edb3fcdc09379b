import {sumBy, uniq} from 'es-toolkit';
import {isOwnedRecord} from '../../domain/access/scope';
import {getActiveMember} from '../../domain/company/directory';
import type {Member} from '../../domain/company/records';
import {canTakeOver} from '../../domain/company/roleRules';
import {AppError} from '../../domain/core/errors';
import {LIMITS} from '../../domain/core/limits';
import type {OwnedRecord} from '../../domain/core/records';
import type {CollectionName} from '../../domain/registry/records';
import {FREE_TASK_TYPE} from '../../domain/tasks/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {countRecordsByCollection, getAudienceFilter, getOpenTaskFilters} from './memberWork';

const RECORDS_PER_BATCH = 100;
const TASKS_PER_BATCH = 200;
/** Leaves room in one commit for the plans and notes that follow a large order. */
const JSON_LENGTH_PER_BATCH = 500_000;
/** Each order line increments a sales shard, and Firestore allows 500 increments per document in a commit. */
const ORDER_LINES_PER_BATCH = LIMITS.documentLines;

interface ScopedRecord {
  collection: CollectionName;
  record: OwnedRecord;
}

async function loadRecordBatch(
  store: UnitOfWork,
  userId: string,
  collections: CollectionName[],
): Promise<ScopedRecord[]> {
  const batch: ScopedRecord[] = [];
  let jsonLength = 0;
  let orderLineCount = 0;
  for (const collection of collections) {
    const records = await store.query(collection, {
      filters: [getAudienceFilter(userId)],
      limit: RECORDS_PER_BATCH - batch.length,
    });
    for (const record of records) {
      orderLineCount += collection === 'orders' && 'lines' in record ? record.lines.length : 0;
      if (orderLineCount > ORDER_LINES_PER_BATCH) {
        return batch;
      }
      if (isOwnedRecord(record)) {
        batch.push({collection, record});
        jsonLength += JSON.stringify(record).length;
      }
      if (batch.length === RECORDS_PER_BATCH || jsonLength > JSON_LENGTH_PER_BATCH) {
        return batch;
      }
    }
  }
  return batch;
}

/** A work order mirrors its plan's step, which would otherwise assign it back. */
async function reassignPlanSteps(
  store: UnitOfWork,
  workOrderId: string,
  replaceId: (id: string) => string,
): Promise<void> {
  const {planId} = await store.get('workOrders', workOrderId);
  const {steps} = await store.get('productionPlans', planId);
  store.updateKeepingVersion('productionPlans', planId, {
    steps: steps.map(step => ({
      ...step,
      assigneeId: step.assigneeId && replaceId(step.assigneeId),
    })),
  });
}

async function transferRecord(
  context: Context,
  {collection, record}: ScopedRecord,
  predecessorId: string,
  successor: Member,
): Promise<void> {
  const replaceId = (id: string): string => (id === predecessorId ? successor.id : id);
  const ownerId = record.ownerId && replaceId(record.ownerId);
  const sharedWith = uniq(record.sharedWith.map(replaceId)).filter(id => id !== ownerId);
  context.store.update(collection, record.id, {ownerId, sharedWith});
  if (ownerId !== record.ownerId) {
    addHistory(context, collection, record.id, 'core.reassigned', {name: successor.name});
    if (collection === 'workOrders') {
      await reassignPlanSteps(context.store, record.id, replaceId);
    }
  }
}

/** Process tasks and reminders follow their records, so only free tasks are moved here. */
export const handOverWork: Handler<'company.handOver'> = async (context, {id, successorId}) => {
  const {store} = context;
  const predecessor = await store.get('users', id);
  const successor = getActiveMember(context.company, successorId);
  const [predecessorRole, successorRole, recordCounts, freeTasks] = await Promise.all([
    store.get('roles', predecessor.roleId),
    store.get('roles', successor.roleId),
    countRecordsByCollection(store, id),
    store.query('tasks', {
      filters: [...getOpenTaskFilters(id), ['type', '==', FREE_TASK_TYPE]],
      limit: TASKS_PER_BATCH,
    }),
  ]);
  if (successorId === id || !canTakeOver(successorRole, predecessorRole)) {
    throw new AppError('company.cannotTakeOver', {name: successor.name});
  }
  const collections = recordCounts.filter(({count}) => count > 0).map(({collection}) => collection);
  const batch = await loadRecordBatch(store, id, collections);
  await Promise.all(batch.map(entry => transferRecord(context, entry, id, successor)));
  for (const task of freeTasks) {
    store.update('tasks', task.id, {
      assignee: successorId,
      requesterId: task.requesterId === successorId ? null : task.requesterId,
    });
  }
  return {
    isComplete:
      batch.length === sumBy(recordCounts, ({count}) => count) &&
      freeTasks.length < TASKS_PER_BATCH,
  };
};
