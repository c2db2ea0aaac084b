import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { type FlatListProps } from 'react-native';

const SEEK_AGAIN_MS = 30;
const IN_VIEW = { itemVisiblePercentThreshold: 50 };

type Handlers<Item> = Pick<
  FlatListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollToIndexFailed'
>;

/** A list starts afresh when its columns change. This takes it back to the item that was at its top. */
export function useKeptPlace<Item>(
  list: RefObject<FlatList<Item> | null>,
  columns: number | undefined,
): Handlers<Item> {
  const top = useRef(0);
  const isSeeking = useRef(false);

  useEffect(() => {
    if (!columns || top.current === 0) return;
    isSeeking.current = true;
    const timer = setInterval(() => {
      isSeeking.current = false;
      const index = Math.floor(top.current / columns);
      if (index * columns < (list.current?.props.data?.length ?? 0))
        list.current?.scrollToIndex({ index, animated: false });
      if (!isSeeking.current) clearInterval(timer);
    }, SEEK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [list, columns]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems: [first] }: { viewableItems: { index: number | null }[] }) => {
      if (first && !isSeeking.current) top.current = first.index ?? 0;
    },
    [],
  );

  if (!columns) return {};
  return {
    viewabilityConfig: IN_VIEW,
    onViewableItemsChanged,
    // It can scroll only as far as it has measured, and measures on from there.
    onScrollToIndexFailed({ index, averageItemLength }) {
      isSeeking.current = true;
      list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
