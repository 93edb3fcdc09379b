import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {ignorePermissionDenied} from '../api/listenerErrors';
import {subscribeToReconnect} from '../store/connectivity';
import {useLocalData} from '../store/MemberContext';
import {useFlushOutbox} from './useOutbox';

const OUTBOX_RETRY_INTERVAL_MS = 20_000;

/** Sends unsent work and refreshes what is on screen after a start, a reconnect and a return to the foreground. */
export function useBackgroundSync(): void {
  const {drafts} = useLocalData();
  const queryClient = useQueryClient();
  const flushOutbox = useFlushOutbox();

  useEffect(() => {
    function sendUnsentWork(): void {
      void flushOutbox();
      // A version race with another device arrives as permission-denied; the next run resolves it.
      drafts.synchronize().catch(ignorePermissionDenied);
    }
    function synchronize(): void {
      sendUnsentWork();
      void queryClient.invalidateQueries();
    }

    sendUnsentWork();
    const retryTimer = setInterval(() => void flushOutbox(), OUTBOX_RETRY_INTERVAL_MS);
    const unsubscribeFromReconnect = subscribeToReconnect(synchronize);
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && synchronize(),
    );
    return () => {
      clearInterval(retryTimer);
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [drafts, flushOutbox, queryClient]);
}
