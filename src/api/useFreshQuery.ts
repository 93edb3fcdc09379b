import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useId} from 'react';
import type {InputOf, QueryName} from '../../domain/registry/operations';
import {useApi} from './ApiClient';
import type {Reply} from './callOperation';

/** Calls the server once per mount and never uses the cache. For a form whose initial values must be current. */
export function useFreshQuery<Name extends QueryName>(
  name: Name,
  input: InputOf<Name>,
): UseQueryResult<Reply<Name>> {
  const api = useApi();
  return useQuery<Reply<Name>>({
    queryKey: [name, input, useId()],
    queryFn: () => api.call(name, input),
    persister: undefined,
    // 'static' also ignores the invalidation that follows every command.
    staleTime: 'static',
    gcTime: 0,
  });
}
