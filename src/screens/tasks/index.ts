import type {ScreenTable} from '../../navigation/screenTable';
import {RemindersScreen} from './RemindersScreen';
import {TaskListScreen} from './TaskListScreen';

export type TasksScreenParams = {
  TaskList: {type?: string} | undefined;
  Reminders: undefined;
};

export const tasksScreens: ScreenTable<TasksScreenParams> = {
  TaskList: TaskListScreen,
  Reminders: RemindersScreen,
};
