import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {PagedRows} from '../../api/usePagedQuery';
import {spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {getVisibleData, QueryFallback, type QueryState} from './QueryView';
import {useRefreshControl} from './useRefreshControl';

/** A paged query, or `{data}` for rows that are already at hand. */
export type RowSource<Row> = QueryState<readonly Row[]> &
  Partial<Pick<PagedRows<Row>, 'hasNextPage' | 'loadNextPage'>>;

interface RowListProps<Row> {
  source: RowSource<Row>;
  renderRow: (row: Row, index: number) => ReactElement;
  /** Null when the header or footer already fills an empty list. */
  empty: EmptyStateProps | null;
  /** They scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized list with paging, pull to refresh, and loading, empty, offline and error states. */
export function RowList<Row extends {id: string}>({
  source,
  renderRow,
  empty,
  header,
  footer,
}: RowListProps<Row>): ReactNode {
  const rows = getVisibleData(source);
  const refreshControl = useRefreshControl(source.refetch);
  const fallback = <QueryFallback error={source.error} refetch={source.refetch} />;
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({item, index}) => renderRow(item, index)}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={rows ? empty && <EmptyState {...empty} /> : fallback}
      ListFooterComponent={
        <>{source.hasNextPage ? <View testID="next-page">{fallback}</View> : footer}</>
      }
      onEndReached={source.hasNextPage ? source.loadNextPage : undefined}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={layout.fill}
      contentContainerStyle={[styles.content, layout.contentWidth]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.gutter},
});
