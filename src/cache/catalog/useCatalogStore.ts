import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {useApi} from '../../api/ApiClient';
import {useAccess} from '../../hooks/useAccess';
import {useIsOnline} from '../../store/connectivity';
import {useCaller, useLocalData} from '../../store/MemberContext';
import {useSessionStore} from '../../store/session';
import {getCacheNamespace} from '../cacheNamespace';
import type {JsonStorage} from '../JsonStorage';
import {CatalogStore} from './CatalogStore';

// A member's cache object lives exactly as long as their session and role.
const storesByCache = new WeakMap<JsonStorage, CatalogStore>();

export function useCatalogStore(): CatalogStore {
  const api = useApi();
  const {cache} = useLocalData();
  const namespace = getCacheNamespace(useCaller());

  function isSessionActive(): boolean {
    const session = useSessionStore.getState();
    return session.status === 'member' && getCacheNamespace(session.caller) === namespace;
  }

  const store =
    storesByCache.get(cache) ?? new CatalogStore({api, storage: cache, isSessionActive});
  storesByCache.set(cache, store);
  return store;
}

/** Downloads the catalogue after a sign-in or reconnect, so that it is there before it is needed offline. */
export function useCatalogPrefetch(): void {
  const store = useCatalogStore();
  const isOnline = useIsOnline();
  const canReadCatalog = useAccess().canCall('products.getCatalogPage');
  useEffect(() => {
    if (isOnline && canReadCatalog) {
      // The first screen that needs the catalogue retries and shows any error.
      store.refresh().catch(noop);
    }
  }, [store, isOnline, canReadCatalog]);
}
