import type {ReactNode} from 'react';
import {hasErrorCode} from '../../../domain/core/errors';
import {describeError} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {EmptyState, LoadingState} from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error?: unknown;
  refetch?: () => Promise<unknown>;
}

/** Returns the data to show: cached data survives a failed refresh, but not a loss of access. */
export function getVisibleData<Data>({data, error}: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'core.notFound', 'core.forbidden') ? undefined : data;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({error, refetch}: Omit<QueryState<unknown>, 'data'>): ReactNode {
  const t = useTranslate();
  if (!error) {
    return <LoadingState />;
  }
  if (hasErrorCode(error, 'core.offline')) {
    return <EmptyState icon="cloud-off-outline" message={t('core.notCached')} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={describeError(error)}
      action={refetch && {label: t('core.retry'), onPress: refetch}}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? (
    <QueryFallback error={query.error} refetch={query.refetch} />
  ) : (
    children(data)
  );
}
