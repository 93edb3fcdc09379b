import type {Timestamp} from '../core/dates';
import type {Task} from './records';

/** A phone listens to this many open tasks, earliest first. */
export const MAX_OPEN_TASKS = 500;

export function isTaskAvailable({availableAt, createdAt}: Task, now: Timestamp): boolean {
  // `createdAt` covers a phone whose clock is behind the server's.
  return availableAt <= Math.max(now, createdAt);
}
