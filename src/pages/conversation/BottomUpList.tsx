import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

export interface BottomUpListHandle {
  scrollToNewest: () => void;
}

export interface BottomUpListProps<Item> {
  label: string;
  /** Newest first. */
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  /** Above the oldest item. */
  top: ReactElement;
  /** Gets the distance from the newest item at each scroll. */
  onScrolledBack: (distance: number) => void;
  onNearTop: () => void;
  ref: Ref<BottomUpListHandle>;
}

/** Starts at its foot, and stays where it is when older items are added. */
export function BottomUpList<Item extends { id: string }>({
  label,
  items,
  renderItem,
  top,
  onScrolledBack,
  onNearTop,
  ref,
}: BottomUpListProps<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollToNewest: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={items}
      renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
      ListFooterComponent={top}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => onScrolledBack(nativeEvent.contentOffset.y)}
      onEndReachedThreshold={1}
      onEndReached={onNearTop}
    />
  );
}
