import {create} from 'zustand';
import {useTranslate} from '../locales/i18n';

export const useConnectivityStore = create<{isOnline: boolean}>(() => ({isOnline: true}));

export function useIsOnline(): boolean {
  return useConnectivityStore(state => state.isOnline);
}

/** Returns the `disabledReason` of an action that needs the server. */
export function useOfflineReason(): string | undefined {
  const t = useTranslate();
  return useIsOnline() ? undefined : t('core.needsConnection');
}

/** Returns the unsubscribe function. */
export function subscribeToReconnect(onReconnect: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) {
      onReconnect();
    }
  });
}
