import {hasAction} from '../../domain/access/permissions';
import {canViewRecord, getCallerAssignees} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import type {RecordLink} from '../../domain/registry/records';
import type {ListTasksInput, TaskRow} from '../../domain/tasks/operations';
import type {Task} from '../../domain/tasks/records';
import type {Context} from '../core/context';
import {queryPage} from '../core/pages';
import type {Filter} from '../core/querySpec';
import type {Handler} from '../core/serverModule';

// Each row also reads its source record.
const TASK_PAGE_SIZE = LIMITS.pageSize / 2;

function getViewFilters(
  context: Context,
  view: ListTasksInput['view'],
  assignees: string[],
): Filter<Task>[] {
  const isOpen: Filter<Task> = ['status', '==', 'open'];
  switch (view) {
    case 'todo':
    case 'later':
      return [
        ['assignee', 'in', assignees],
        isOpen,
        ['availableAt', view === 'todo' ? '<=' : '>', context.now],
      ];
    case 'waiting':
      return [['requesterId', '==', context.user.id], isOpen];
    case 'done':
      return [['completedById', '==', context.user.id]];
  }
}

async function summarizeSource(
  context: Context,
  source: RecordLink | null,
): Promise<TaskRow['record']> {
  const summarize = source && context.environment.registry.summarizers[source.collection];
  const record = source && (await context.store.find(source.collection, source.id));
  if (!summarize || !record || !canViewRecord(context, source.collection, record)) {
    return null;
  }
  return {version: record.version, summary: await summarize(context, record)};
}

export const listTasks: Handler<'tasks.list'> = async (
  context,
  {view, order, type, actions, cursor},
) => {
  const assignees =
    actions?.filter(action => hasAction(context.role, action)) ?? getCallerAssignees(context);
  if (assignees.length === 0) {
    return {rows: [], nextCursor: null, waitingCount: 0};
  }
  const [page, waiting] = await Promise.all([
    queryPage(context.store, 'tasks', {
      filters: [...getViewFilters(context, view, assignees), ['type', '==', type]],
      orderBy: [
        view === 'done' ? 'completedAt' : 'availableAt',
        order === 'oldestFirst' ? 'asc' : 'desc',
      ],
      limit: TASK_PAGE_SIZE,
      cursor,
    }),
    context.store.aggregate('tasks', {filters: getViewFilters(context, 'waiting', assignees)}),
  ]);
  const rows = await Promise.all(
    page.rows.map(async task => ({...task, record: await summarizeSource(context, task.source)})),
  );
  return {rows, nextCursor: page.nextCursor, waitingCount: waiting.count};
};

export const summarizeReminders: Handler<'tasks.summarizeReminders'> = async (context, {count}) => {
  const reminders = await context.store.query('reminders', {
    filters: [['assignee', 'in', getCallerAssignees(context)]],
    orderBy: ['fireAt', 'asc'],
    limit: count,
  });
  const records = await Promise.all(
    reminders.map(reminder => summarizeSource(context, reminder.source)),
  );
  return reminders.flatMap(({id}, index) =>
    records[index] ? [{id, summary: records[index].summary}] : [],
  );
};
