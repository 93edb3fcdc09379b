import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {ListTasksInput} from '../../../domain/tasks/operations';
import {usePagedQuery, type PagedQuery} from '../../api/usePagedQuery';
import {useInbox} from '../../store/InboxProvider';

/** The cards' figures come through the server, so they reload whenever the live set of tasks changes. */
export function useTaskList(input: ListTasksInput): PagedQuery<'tasks.list'> {
  const queryClient = useQueryClient();
  const {openTasks, todoTasks} = useInbox();
  const fingerprint = [
    todoTasks.length,
    ...openTasks.map(task => `${task.id}@${task.updatedAt}`),
  ].join();
  useEffect(
    () => () => void queryClient.invalidateQueries({queryKey: ['tasks.list']}),
    [queryClient, fingerprint],
  );
  return usePagedQuery('tasks.list', input);
}
