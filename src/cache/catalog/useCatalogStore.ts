import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useApi} from '../../api/ApiClient';
import {useAccess} from '../../hooks/useAccess';
import {useIsOnline} from '../../store/connectivity';
import {useLocalData} from '../../store/MemberContext';
import type {JsonStorage} from '../JsonStorage';
import {CatalogStore} from './CatalogStore';

// A member's cache object lives exactly as long as their session and role.
const storesByCache = new WeakMap<JsonStorage, CatalogStore>();

export function useCatalogStore(): CatalogStore {
  const api = useApi();
  const {cache} = useLocalData();
  const store = storesByCache.get(cache) ?? new CatalogStore(api, cache);
  storesByCache.set(cache, store);
  return store;
}

/** Returns the phone's copy of one product without refreshing the catalogue. */
export function useStoredProduct(id: string): CatalogProduct | undefined {
  const store = useCatalogStore();
  return useStore(store.state, () => store.index.getPart(id));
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
