import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, type FlatListProps, Platform } from 'react-native';
import type { Page } from '../utils/rules/paging';
import { ErrorState } from './EmptyState';
import { PullToRefresh } from './PullToRefresh';
import { Spinner } from './Spinner';

/** The part of an infinite query's result that a list needs. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<unknown>;
}

export interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** Shown until the query has items of its own. */
  standIn?: Item[];
  empty: ReactElement;
  loading?: ReactElement;
}

/** Endless paging, pull to refresh, and the loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  standIn,
  empty,
  loading = <Spinner />,
  contentContainerStyle,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { currentData, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => (currentData ? distinct(currentData.pages) : standIn), [currentData, standIn]);
  const [isRefreshing, setRefreshing] = useState(false);
  const ref = useRef<FlatList<Item>>(null);
  useScrollToTop(ref);
  // Another search starts at its first result.
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query.originalArgs]);

  function refresh(): void {
    setRefreshing(true);
    void refetch().then(() => setRefreshing(false));
  }

  const hasFailed = Boolean(error) && !isFetching;
  const failure = <ErrorState error={error} onRetry={currentData && hasNextPage ? fetchNextPage : refetch} />;
  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      ListEmptyComponent={hasFailed ? failure : currentData ? empty : loading}
      ListFooterComponent={isFetchingNextPage ? <Spinner /> : hasFailed && hasNextPage ? failure : null}
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
      {...list}
    />
  );
}

/** An ad whose price changes between two pages can be on both. */
function distinct<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}
