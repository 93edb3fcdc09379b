import type {ReactNode} from 'react';
import {Screen} from '../frame/Screen';
import {getVisibleData, QueryFallback, type QueryState} from './QueryView';

interface QueryScreenProps<Data> {
  /** Shown until the data has loaded. */
  title: string;
  query: QueryState<Data>;
  /** Renders a whole Screen, whose title and actions can then depend on the data. */
  children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({title, query, children}: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen title={title}>
      <QueryFallback error={query.error} refetch={query.refetch} />
    </Screen>
  );
}
