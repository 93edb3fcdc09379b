import {useIsFocused} from '@react-navigation/native';
import {skipToken, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Cursor, Page} from '../../domain/core/inputs';
import type {InputOf, PagedQueryName} from '../../domain/registry/operations';
import {useApi} from './ApiClient';
import type {Reply} from './callOperation';

export type RowOf<Name extends PagedQueryName> =
  Reply<Name> extends {rows: (infer Row)[]} ? Row : never;

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  data: Row[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Name extends PagedQueryName> extends PagedRows<RowOf<Name>> {
  /** Carries what an operation returns beside its rows, such as totals. */
  firstPage: Reply<Name> | undefined;
}

/** `useApiQuery` for operations that return a Page. */
export function usePagedQuery<Name extends PagedQueryName>(
  name: Name,
  input: InputOf<Name> | null,
): PagedQuery<Name> {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn:
      input === null
        ? skipToken
        : ({pageParam}) =>
            api.call(name, {...input, cursor: pageParam}) as Promise<unknown> as Promise<
              Page<RowOf<Name>>
            >,
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: page => page.nextCursor,
    subscribed: useIsFocused(),
  });
  const rows = useMemo(() => query.data?.pages.flatMap(page => page.rows), [query.data]);
  return {
    data: rows,
    firstPage: query.data?.pages[0] as Reply<Name> | undefined,
    error: query.error,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => void query.fetchNextPage({cancelRefetch: false}),
    refetch: query.refetch,
  };
}
