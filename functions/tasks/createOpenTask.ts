import type {Task} from '../../domain/tasks/records';
import type {CompanyContext} from '../core/context';

type NewTask = Pick<
  Task,
  'type' | 'assignee' | 'source' | 'reference' | 'dueDate' | 'availableAt'
> & {id?: string};

export function createOpenTask({store, actorId}: CompanyContext, task: NewTask): Task {
  const requesterId = actorId === task.assignee ? null : actorId;
  return store.create('tasks', {
    ...task,
    requesterId,
    status: 'open',
    completedAt: null,
    completedById: null,
  });
}
