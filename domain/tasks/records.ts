import type {CalendarDate, Timestamp} from '../core/dates';
import type {RecordDefinitions, StepType, StoredRecord} from '../core/records';
import type {RecordLink} from '../registry/records';

export const FREE_TASK_TYPE = 'tasks.free';

/** Phones read tasks directly, so a task holds references and dates but no business figures. */
export interface Task extends StoredRecord {
  type: StepType;
  /** A user id, or an Action to address everyone whose role holds it. */
  assignee: string;
  /** The member whose command opened the task, unless the task is also theirs to do. */
  requesterId: string | null;
  /** Null for a free task. */
  source: RecordLink | null;
  /** The source's document number, or the title of a free task. */
  reference: string;
  dueDate: CalendarDate | null;
  /** When the task starts to need attention: its reminder's time, or else its creation. */
  availableAt: Timestamp;
  status: 'open' | 'done';
  completedAt: Timestamp | null;
  completedById: string | null;
}

/** Shares its id with its task and exists only while that task is open. */
export interface Reminder extends StoredRecord, Pick<Task, 'type' | 'assignee' | 'reference'> {
  source: RecordLink;
  dueDate: CalendarDate;
  /** 09:00 on `dueDate` in the company's time zone. */
  fireAt: Timestamp;
  isRead: boolean;
}

export interface TasksRecords {
  tasks: Task;
  reminders: Reminder;
}

export const tasksRecords: RecordDefinitions<TasksRecords> = {
  tasks: {modules: [], isScoped: false, steps: {[FREE_TASK_TYPE]: {}}},
  reminders: {modules: [], isScoped: false},
};
