import { Fragment, type ReactNode, useImperativeHandle, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet } from 'react-native';
import type { BottomUpListProps } from './BottomUpList';

/**
 * An inverted FlatList is drawn upside down, which turns round a browser's keys, selection and reading order. A reversed
 * column starts at its foot too, and counts its offset from there, below zero.
 */
export function BottomUpList<Item extends { id: string }>({
  label,
  items,
  renderItem,
  top,
  onScrolledBack,
  onNearTop,
  ref,
}: BottomUpListProps<Item>): ReactNode {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ scrollToNewest: () => scroll.current?.scrollTo({ y: 0, animated: false }) }));

  function report({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    onScrolledBack(-contentOffset.y);
    if (contentSize.height + contentOffset.y < 2 * layoutMeasurement.height) onNearTop();
  }
  return (
    <ScrollView
      ref={scroll}
      role="log"
      aria-label={label}
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => report(nativeEvent)}
      style={styles.list}
    >
      {top}
      {items.map((item, index) => <Fragment key={item.id}>{renderItem(item, index)}</Fragment>).reverse()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'column-reverse' } });
