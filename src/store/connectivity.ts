import {create} from 'zustand';

export const useConnectivityStore = create<{isOnline: boolean}>(() => ({isOnline: true}));

export function useIsOnline(): boolean {
  return useConnectivityStore(state => state.isOnline);
}

/** Returns the unsubscribe function. */
export function subscribeToReconnect(onReconnect: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) {
      onReconnect();
    }
  });
}
