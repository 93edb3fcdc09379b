import type {PendingStep, StoredRecord} from '../../domain/core/records';
import {checkRule} from '../../domain/integrity/findings';
import {
  COLLECTION_NAMES,
  getRecordDefinition,
  type CollectionName,
  type RecordOf,
} from '../../domain/registry/records';
import type {Reminder, Task} from '../../domain/tasks/records';
import type {Filter} from '../core/querySpec';
import {getTaskId} from '../tasks/syncTasks';
import {createRecordScan, type Scan} from './scan';

const PAGE_SIZE = 200;

type InboxCollection = 'tasks' | 'reminders';

function getPendingSteps(
  collection: CollectionName,
  record: StoredRecord | undefined,
): PendingStep[] {
  return (record && getRecordDefinition(collection).getPendingSteps?.(record)) ?? [];
}

function getInboxCollections({hasReminder, dueDate}: PendingStep): InboxCollection[] {
  return hasReminder && dueDate ? ['tasks', 'reminders'] : ['tasks'];
}

function isOpenForStep(
  entry: Task | Reminder | undefined,
  {assignee, dueDate}: PendingStep,
): boolean {
  if (!entry || ('status' in entry && entry.status !== 'open')) {
    return false;
  }
  return entry.assignee === assignee && entry.dueDate === (dueDate ?? null);
}

/** Finds the pending steps of `collection` that lack their open task or their reminder. */
function createMissingTaskScan(collection: CollectionName): Scan {
  const listExpectedEntries = (
    record: StoredRecord,
  ): {inbox: InboxCollection; id: string; step: PendingStep}[] =>
    getPendingSteps(collection, record).flatMap(step =>
      getInboxCollections(step).map(inbox => ({
        inbox,
        id: getTaskId({collection, id: record.id}, step),
        step,
      })),
    );
  return createRecordScan(collection, {
    pageSize: PAGE_SIZE,
    async loadChecker(store, records) {
      await Promise.all(
        records.flatMap(listExpectedEntries).map(({inbox, id}) => store.find(inbox, id)),
      );
      return record =>
        checkRule(
          'missingTask',
          listExpectedEntries(record).every(({inbox, id, step}) =>
            isOpenForStep(store.peek(inbox, id), step),
          ),
        );
    },
  });
}

/** Finds the entries of `inbox` whose step is no longer pending. A free task has no source and no step. */
function createObsoleteTaskScan<Name extends InboxCollection>(
  inbox: Name,
  filters?: Filter<RecordOf<Name>>[],
): Scan {
  return createRecordScan(inbox, {
    filters,
    pageSize: PAGE_SIZE,
    locateFinding: ({source, reference}) => ({record: source, reference}),
    async loadChecker(store, entries) {
      await Promise.all(
        entries.map(({source}) => source && store.find(source.collection, source.id)),
      );
      return ({source, type}) =>
        checkRule(
          'obsoleteTask',
          source === null ||
            getPendingSteps(source.collection, store.peek(source.collection, source.id)).some(
              step => step.type === type,
            ),
        );
    },
  });
}

export const taskScans: Scan[] = [
  ...COLLECTION_NAMES.filter(name => getRecordDefinition(name).getPendingSteps).map(
    createMissingTaskScan,
  ),
  createObsoleteTaskScan('tasks', [['status', '==', 'open']]),
  createObsoleteTaskScan('reminders'),
];
