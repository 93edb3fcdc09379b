import type {ListTasksInput} from '../../../domain/tasks/operations';
import {usePagedQuery, type PagedQuery} from '../../api/usePagedQuery';
import {useRefreshOnTaskChange} from '../../components/states/useRefreshOnTaskChange';

export function useTaskList(input: ListTasksInput): PagedQuery<'tasks.list'> {
  useRefreshOnTaskChange('tasks.list');
  return usePagedQuery('tasks.list', input);
}
