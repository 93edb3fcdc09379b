import {QueryClientProvider} from '@tanstack/react-query';
import {collection} from 'firebase/firestore';
import {useEffect, useState, type ReactNode} from 'react';
import type {Caller} from '../../domain/access/scope';
import {useApi} from '../api/ApiClient';
import {getCacheNamespace, isCurrentNamespace} from '../cache/cacheNamespace';
import {createQueryClient, createQueryStorage} from '../cache/createQueryClient';
import {DraftStore} from '../cache/DraftStore';
import {JsonStorage} from '../cache/JsonStorage';
import {Outbox} from '../cache/Outbox';
import {useServices} from '../services/ServicesContext';
import {CallerContext, LocalDataContext, type LocalData} from './MemberContext';

const CACHE_CLEANUP_DELAY_MS = 30_000;

interface MemberProviderProps {
  caller: Caller;
  children: ReactNode;
}

/** Key it by `getCacheNamespace(caller)`, so that nothing in memory outlives a change of user or role. */
export function MemberProvider({caller, children}: MemberProviderProps): ReactNode {
  const {storage, mediaStore, firebase} = useServices();
  const api = useApi();
  const {user, company} = caller;
  const namespace = getCacheNamespace(caller);
  const [queryStorage] = useState(() => createQueryStorage(storage, namespace));
  const [queryClient] = useState(() => createQueryClient(queryStorage.persister));
  const [localData] = useState<LocalData>(() => ({
    cache: new JsonStorage(storage, namespace, () => isCurrentNamespace(namespace)),
    outbox: new Outbox({storage: new JsonStorage(storage, `outbox/${user.id}`), api, mediaStore}),
    drafts: new DraftStore(
      new JsonStorage(storage, `drafts/${user.id}`),
      collection(firebase.firestore, 'companies', company.id, 'users', user.id, 'drafts'),
    ),
  }));

  useEffect(() => {
    const timer = setTimeout(() => void queryStorage.removeExpired(), CACHE_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryStorage]);

  return (
    <CallerContext value={caller}>
      <LocalDataContext value={localData}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </LocalDataContext>
    </CallerContext>
  );
}
