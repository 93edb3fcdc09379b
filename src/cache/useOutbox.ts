import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import type {CommandName, InputOf} from '../../domain/registry/operations';
import {useLocalData} from '../store/MemberContext';
import {findSavesOfRecord, type EntryState, type OutboxEntry} from './outboxEntries';

export type QueuedInput<Name extends CommandName> = EntryState & {
  input: InputOf<Name>;
  label: string;
};

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useLocalData().outbox.state, state => state.entries);
}

/** Returns the unsent calls of a queueable command, for showing in its list. A record appears once. */
export function useQueuedInputs<Name extends CommandName>(name: Name): QueuedInput<Name>[] {
  const entries = useOutboxEntries();
  return entries
    .filter(entry => entry.kind === 'command')
    .filter(
      entry => entry.name === name && (findSavesOfRecord(entries, entry).pop() ?? entry) === entry,
    )
    .map(entry => ({...entry, input: entry.input as InputOf<Name>}));
}

/** Returns a function that sends what is waiting and refreshes the visible queries. */
export function useFlushOutbox(): () => Promise<void> {
  const {outbox} = useLocalData();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    if ((await outbox.flush()) > 0) {
      await queryClient.invalidateQueries();
    }
  }, [outbox, queryClient]);
}
