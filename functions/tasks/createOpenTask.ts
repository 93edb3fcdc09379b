import {getCallerAssignees} from '../../domain/access/scope';
import type {Task} from '../../domain/tasks/records';
import type {CompanyContext} from '../core/context';

type NewTask = Pick<
  Task,
  'type' | 'assignee' | 'source' | 'reference' | 'dueDate' | 'availableAt'
> & {id?: string};

/** The pipeline has already loaded the acting member and their role. */
function isAssignedToActor({store, actorId}: CompanyContext, assignee: string): boolean {
  const user = actorId === null ? undefined : store.peek('users', actorId);
  const role = user && store.peek('roles', user.roleId);
  return (
    user !== undefined && role !== undefined && getCallerAssignees({user, role}).includes(assignee)
  );
}

export function createOpenTask(context: CompanyContext, task: NewTask): Task {
  const requesterId = isAssignedToActor(context, task.assignee) ? null : context.actorId;
  return context.store.create('tasks', {
    ...task,
    requesterId,
    status: 'open',
    completedAt: null,
    completedById: null,
  });
}
