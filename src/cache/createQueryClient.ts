import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {QueryClient, type InfiniteData, type QueryPersister} from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import {isCurrentNamespace} from './cacheNamespace';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export interface QueryStorage {
  persister: QueryPersister;
  removeExpired: () => Promise<void>;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the first page of a list, so that reopening it costs one call. */
function serializeQuery(query: PersistedQuery): string {
  const {data} = query.state;
  const storedData = isInfiniteData(data) ? {pages: data.pages.slice(0, 1), pageParams: []} : data;
  return JSON.stringify({...query, state: {...query.state, data: storedData}});
}

export function createQueryStorage(storage: AsyncStorage, namespace: string): QueryStorage {
  const prefix = `${namespace}/query`;
  const {persisterFn, persisterGc} = createQueryPersister({
    prefix,
    maxAge: MAX_AGE_MS,
    serialize: serializeQuery,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: async (key, value) => {
        if (isCurrentNamespace(namespace)) {
          await storage.setItem(key, value);
        }
      },
      entries: async () => {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
        return Promise.all(
          keys.map(async (key): Promise<[string, string]> => [
            key,
            (await storage.getItem(key)) ?? '',
          ]),
        );
      },
    },
  });
  return {persister: persisterFn, removeExpired: persisterGc};
}

export function createQueryClient(persister?: QueryPersister): QueryClient {
  // ApiClient owns connectivity and fails fast while offline; a reconnect invalidates every query.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, persister},
      mutations: {networkMode: 'always'},
    },
  });
}
