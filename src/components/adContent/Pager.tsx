import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { MissingPicture } from '#src/components/ui/MissingPicture';
import { Picture } from '#src/components/ui/Picture';
import { useT } from '#src/utils/hooks/useT';
import type { Slide } from './slides';

export const DRAG_FROM_POINTS = 10;
const FLICK_POINTS_PER_SECOND = 300;
const TURN = { duration: 250, easing: Easing.out(Easing.cubic) };

/** `position` counts pages, with a fraction between two. */
function pageAtRelease(position: number, velocityX: number): number {
  'worklet';
  if (Math.abs(velocityX) < FLICK_POINTS_PER_SECOND) return Math.round(position);
  return velocityX < 0 ? Math.ceil(position) : Math.floor(position);
}

export interface Size {
  width: number;
  height: number;
}

interface Props {
  slides: Slide[];
  index: number;
  size: Size;
  isLocked?: boolean;
  onTurn: (index: number) => void;
  onDragStart?: () => void;
}

/** Pictures side by side, which a drag or a flick turns. */
export function Pager(props: Props): ReactNode {
  const { slides, index, size } = props;
  // Named here, because in a browser the carousel hides all but its first picture from screen readers.
  return (
    <View accessible role="img" aria-label={slides[index].label}>
      {/* The carousel keeps its place in points, so it starts afresh at `index` when they mean something else. */}
      <FixedPager key={`${size.width} ${slides.length}`} {...props} />
    </View>
  );
}

function FixedPager({ slides, index, size, isLocked, onTurn, onDragStart }: Props): ReactNode {
  const t = useT();
  const { width } = size;
  const last = slides.length - 1;
  const [firstIndex] = useState(index);
  const offset = useSharedValue(-index * width);
  useEffect(() => offset.set(withTiming(-index * width, TURN)), [index, offset, width]);

  const configure = useCallback(
    (gesture: CarouselPanGesture): void => {
      // Leaves vertical drags to the page, and two fingers to the zoom.
      gesture.activeOffsetX([-DRAG_FROM_POINTS, DRAG_FROM_POINTS]).maxPointers(1).config.touchAction = 'pan-y';
      // Overrules the carousel: its "page" mode turns only in motion, and "nearest" lets a flick skip pictures.
      gesture.onEnd(({ velocityX }) => {
        'worklet';
        const page = Math.max(0, Math.min(last, pageAtRelease(-offset.get() / width, velocityX)));
        offset.set(withTiming(-page * width, TURN));
        scheduleOnRN(onTurn, page);
      });
    },
    [last, offset, onTurn, width],
  );

  return (
    <Carousel
      data={slides}
      defaultIndex={firstIndex}
      loop={false}
      renderWindowSize={3}
      itemSize={width}
      style={size}
      scrollEnabled={!isLocked}
      scrollOffsetValue={offset}
      onScrollStart={onDragStart}
      onConfigurePanGesture={configure}
      renderItem={({ item }) => (
        <Picture url={item.url} fit="contain" placeholder={<MissingPicture message={t('gallery.notLoaded')} />} />
      )}
    />
  );
}
