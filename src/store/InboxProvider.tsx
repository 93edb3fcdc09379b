import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {getCallerAssignees} from '../../domain/access/scope';
import {isTaskAvailable, MAX_OPEN_TASKS} from '../../domain/tasks/inbox';
import type {Reminder, Task} from '../../domain/tasks/records';
import {useLiveDocuments} from '../api/useLiveDocuments';
import {createRequiredContext} from '../hooks/createRequiredContext';
import {useServices} from '../services/ServicesContext';
import {useCaller} from './MemberContext';

const CLOCK_TICK_MS = 60_000;
/** One instance, so that a clock tick does not reschedule the notifications. */
const NO_REMINDERS: Reminder[] = [];

export interface Inbox {
  /** False while the task lists are empty only because nothing has arrived yet. */
  areTasksLoaded: boolean;
  openTasks: Task[];
  /** Open tasks, less those that only wait for a future reminder. */
  todoTasks: Task[];
  /** Earliest first. */
  reminders: Reminder[];
  dueReminders: Reminder[];
}

const [InboxContext, useInbox] = createRequiredContext<Inbox>('InboxContext');

export {useInbox};

/** Keeps the member's open tasks and reminders live. */
export function InboxProvider({children}: {children: ReactNode}): ReactNode {
  const {firestore} = useServices().firebase;
  const caller = useCaller();
  const [queries] = useState(() => {
    const companyPath = `companies/${caller.company.id}`;
    const isMine = where('assignee', 'in', getCallerAssignees(caller));
    return {
      tasks: query(
        collection(firestore, companyPath, 'tasks'),
        isMine,
        where('status', '==', 'open'),
        orderBy('availableAt'),
        limit(MAX_OPEN_TASKS),
      ),
      reminders: query(
        collection(firestore, companyPath, 'reminders'),
        isMine,
        orderBy('fireAt'),
        limit(MAX_OPEN_TASKS),
      ),
    };
  });
  const openTasks = useLiveDocuments<Task>('openTasks', queries.tasks);
  const reminders = useLiveDocuments<Reminder>('reminders', queries.reminders);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const inbox = useMemo(
    () => ({
      areTasksLoaded: openTasks !== undefined,
      openTasks: openTasks ?? [],
      todoTasks: openTasks?.filter(task => isTaskAvailable(task, now)) ?? [],
      reminders: reminders ?? NO_REMINDERS,
      dueReminders: reminders?.filter(reminder => reminder.fireAt <= now) ?? [],
    }),
    [openTasks, reminders, now],
  );
  return <InboxContext value={inbox}>{children}</InboxContext>;
}
