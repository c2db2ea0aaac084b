import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';
import { ErrorState } from '#src/components/ui/EmptyState';
import { Stack } from '#src/components/ui/Layout';
import { Spinner } from '#src/components/ui/Spinner';
import { apiError } from '#src/utils/api/http';
import { HOLD_OVER_MS, useLasting } from '#src/utils/hooks/useLasting';
import type { Page } from '#src/utils/rules/core/paging';
import { useIsOffline } from '#src/utils/state/store';
import { BANNER_ROOM, ListBanner, type StaleReason } from './ListBanner';
import { PullToRefresh } from './PullToRefresh';
import { useKeptPlace } from './useKeptPlace';

const SLOW_MS = 3_000;

/** The part of an infinite query's result that a list needs. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages?: boolean }) => PromiseLike<unknown>;
}

export interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** Shown under the banner, while the query fails and has no items of its own. */
  standIn?: Item[];
  empty: ReactElement;
  loading?: ReactElement;
}

/** Endless paging, pull to refresh, and the loading, empty, offline and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  standIn,
  empty,
  loading = <Spinner />,
  contentContainerStyle,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { currentData, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
  const found = useMemo(() => currentData && distinct(currentData.pages), [currentData]);
  const heldOver = useHeldOver(found);
  const items = found ?? standIn ?? (error ? undefined : heldOver);
  const isOffline = useIsOffline();
  const [isRefreshing, setRefreshing] = useState(false);
  const ref = useRef<FlatList<Item>>(null);
  useScrollToTop(ref);
  const placeKeepers = useKeptPlace(ref, list.numColumns);
  // Another search starts at its first result.
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query.originalArgs]);

  // Only a reader who is at the top can do without the further pages.
  function refresh(isAtTop: boolean): void {
    setRefreshing(true);
    void refetch({ refetchCachedPages: !isAtTop }).then(() => setRefreshing(false));
  }

  const isSlow = useLasting(isFetching && !isFetchingNextPage, SLOW_MS);
  // An error stays through the retries that `retryLists` makes, so that it does not blink.
  const hasFailed = Boolean(error) && !isRefreshing;
  function staleReason(): StaleReason | null {
    if (isOffline || (error && apiError(error).status === 0)) return 'offline';
    // A next page that failed leaves the cards above it as true as they were.
    if (error && !query.isFetchNextPageError && !isFetchingNextPage) return 'failed';
    return isSlow ? 'slow' : null;
  }
  const reason = (found ?? standIn) && staleReason();

  const footer = isFetchingNextPage ? (
    <Spinner />
  ) : (
    query.isFetchNextPageError && !reason && <ErrorState error={error} onRetry={fetchNextPage} />
  );
  return (
    <Stack fill>
      <FlatList
        key={list.numColumns}
        ref={ref}
        {...placeKeepers}
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        windowSize={7}
        onEndReachedThreshold={2}
        onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={() => refresh(true)} />}
        ListEmptyComponent={
          found ? empty : hasFailed ? <ErrorState error={error} onRetry={() => refresh(true)} /> : loading
        }
        ListFooterComponent={items?.length ? <View style={styles.footer}>{footer}</View> : null}
        contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
        {...list}
      />
      {reason && (
        <ListBanner reason={reason} onRetry={() => (query.isFetchNextPageError ? fetchNextPage() : refresh(false))} />
      )}
    </Stack>
  );
}

/** The last value that there was, for a moment after it has gone. */
function useHeldOver<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  const isOver = useLasting(!value, HOLD_OVER_MS);
  if (value && value !== last) setLast(value);
  return isOver ? undefined : last;
}

/** An ad whose price changes between two pages can be on both. */
function distinct<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

const styles = StyleSheet.create({ footer: { paddingBottom: BANNER_ROOM } });
