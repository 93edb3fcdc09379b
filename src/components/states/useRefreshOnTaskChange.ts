import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {QueryName} from '../../../domain/registry/operations';
import {useInbox} from '../../store/InboxProvider';

/** Reloads the query `name` whenever the member's live set of tasks changes. */
export function useRefreshOnTaskChange(name: QueryName): void {
  const queryClient = useQueryClient();
  const {openTasks, todoTasks} = useInbox();
  const fingerprint = [
    todoTasks.length,
    ...openTasks.map(task => `${task.id}@${task.updatedAt}`),
  ].join();
  const lastFingerprint = useRef(fingerprint);
  useEffect(() => {
    if (fingerprint !== lastFingerprint.current) {
      lastFingerprint.current = fingerprint;
      void queryClient.invalidateQueries({queryKey: [name]});
    }
  }, [queryClient, name, fingerprint]);
}
