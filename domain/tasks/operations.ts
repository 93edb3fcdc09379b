import {ACTIONS, type Action} from '../access/permissions';
import type {CalendarDate} from '../core/dates';
import {idInputSchema, pageKeys, type IdInput, type Page, type PageInput} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  nameSchema,
  quantitySchema,
} from '../core/schemas';
import type {Task} from './records';
import type {TaskSummary} from './summary';

export const TASK_VIEWS = ['todo', 'later', 'waiting', 'done'] as const;
export const TASK_ORDERS = ['oldestFirst', 'newestFirst'] as const;

export interface ListTasksInput extends PageInput {
  /** 'later' holds my tasks whose reminder has not fired. 'waiting' holds tasks that I caused for others. */
  view: (typeof TASK_VIEWS)[number];
  order: (typeof TASK_ORDERS)[number];
  type?: string;
  /** Narrows 'todo' and 'later' to the tasks addressed to these of my actions. */
  actions?: Action[];
}

export interface TaskRow extends Task {
  /** Null for a free task, and when the caller may no longer open the source record. */
  record: {version: number; summary: TaskSummary} | null;
}

export interface CreateTaskInput {
  title: string;
  assigneeId: string;
  dueDate: CalendarDate | null;
}

export interface ReminderSummary {
  id: string;
  summary: TaskSummary;
}

export const tasksOperations = {
  'tasks.list': defineQuery<ListTasksInput, Page<TaskRow> & {waitingCount: number}>({
    input: createObjectSchema({
      ...pageKeys,
      view: createEnumSchema(TASK_VIEWS),
      order: createEnumSchema(TASK_ORDERS),
      type: idSchema.optional(),
      actions: createArraySchema(createEnumSchema(ACTIONS), ACTIONS.length).optional(),
    }),
    access: {},
  }),
  /** Describes the caller's earliest reminders, whose own records hold no figures. */
  'tasks.summarizeReminders': defineQuery<{count: number}, ReminderSummary[]>({
    input: createObjectSchema({count: quantitySchema.max(LIMITS.pageSize)}),
    access: {},
  }),
  'tasks.create': defineCommand<CreateTaskInput, SavedRecord>({
    input: createObjectSchema({
      title: nameSchema,
      assigneeId: idSchema,
      dueDate: dateSchema.allow(null),
    }),
    access: {actions: ['createTasks']},
  }),
  'tasks.withdraw': defineCommand<IdInput, null>({
    input: idInputSchema,
    access: {actions: ['createTasks']},
  }),
};
