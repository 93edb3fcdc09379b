import {getActiveMember} from '../../domain/company/directory';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {FREE_TASK_TYPE} from '../../domain/tasks/records';
import type {Handler} from '../core/serverModule';
import {createOpenTask} from './createOpenTask';

export const createFreeTask: Handler<'tasks.create'> = (context, {title, assigneeId, dueDate}) => {
  const assignee = getActiveMember(context.company, assigneeId).id;
  return toSavedRecord(
    createOpenTask(context, {
      type: FREE_TASK_TYPE,
      assignee,
      source: null,
      reference: title,
      dueDate,
      availableAt: context.now,
    }),
  );
};

export const withdrawFreeTask: Handler<'tasks.withdraw'> = async ({store, user}, {id}) => {
  const task = await store.get('tasks', id);
  if (task.type !== FREE_TASK_TYPE || task.requesterId !== user.id) {
    throw new AppError('core.notFound');
  }
  if (task.status === 'done') {
    throw new AppError('tasks.alreadyDone');
  }
  store.delete('tasks', id);
  return null;
};
