import type {ScreenTable} from '../../navigation/screenTable';

export type TasksScreenParams = {
  TaskList: {type?: string} | undefined;
};

export const tasksScreens: ScreenTable<TasksScreenParams> = {};
