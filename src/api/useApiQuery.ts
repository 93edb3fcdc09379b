import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {InputOf, QueryName} from '../../domain/registry/operations';
import {useApi} from './ApiClient';
import type {Reply} from './callOperation';

interface ApiQueryOptions {
  /** Shows the previous input's result while the next one loads. */
  keepsPreviousData?: boolean;
}

/** Paints from the cache and refreshes whenever the screen gains focus. A null `input` skips the call. */
export function useApiQuery<Name extends QueryName>(
  name: Name,
  input: InputOf<Name> | null,
  {keepsPreviousData}: ApiQueryOptions = {},
): UseQueryResult<Reply<Name>> {
  const api = useApi();
  return useQuery<Reply<Name>>({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => api.call(name, input),
    // Screens lower in a stack stay mounted, and must not refetch after every command.
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
