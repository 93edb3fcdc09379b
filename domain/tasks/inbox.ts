import type {Timestamp} from '../core/dates';
import type {Reminder, Task} from './records';

/** A phone listens to this many open tasks, oldest first. */
export const MAX_OPEN_TASKS = 500;

/** A task with a reminder, such as a balance due next month, needs no attention until the reminder fires. */
export function isTodoOn(task: Task, reminders: readonly Reminder[], now: Timestamp): boolean {
  return !reminders.some(reminder => reminder.id === task.id && reminder.fireAt > now);
}
