import type {tasksOperations} from '../../domain/tasks/operations';
import type {ServerModule} from '../core/serverModule';
import {createFreeTask, withdrawFreeTask} from './freeTasks';
import {listTasks, summarizeReminders} from './listTasks';

export const tasksServer: ServerModule<typeof tasksOperations> = {
  handlers: {
    'tasks.list': listTasks,
    'tasks.summarizeReminders': summarizeReminders,
    'tasks.create': createFreeTask,
    'tasks.withdraw': withdrawFreeTask,
  },
};
