import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** More rows than a tall screen shows. */
const REACH = 12;

export interface RowWindow {
  drawnCount: number;
  /** Whether a row is in view or about to be, and so worth a request. */
  isNear: (index: number) => boolean;
  moveTo: (index: number) => void;
  scrollProps: ScrollViewProps;
}

/**
 * Draws a long list as it is scrolled. Rows stay once drawn: they differ in height and hold fields, and a FlatList
 * could neither scroll exactly to an error nor keep a field's focus.
 */
export function useRowWindow(rowCount: number, start: number): RowWindow {
  const [centre, setCentre] = useState(start);
  const [furthest, setFurthest] = useState(start);
  if (centre > furthest) setFurthest(centre);
  const drawnCount = Math.min(rowCount, furthest + REACH);
  return {
    drawnCount,
    isNear: index => Math.abs(index - centre) < REACH,
    moveTo: setCentre,
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent: { contentOffset, contentSize } }) =>
        contentSize.height > 0 &&
        setCentre(Math.round((drawnCount * Math.max(0, contentOffset.y)) / contentSize.height)),
    },
  };
}
