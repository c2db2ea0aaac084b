import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Stack } from '#src/components/ui/Layout';
import { isSecondTap } from '#src/utils/hooks/doubleTap';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Caption } from './Caption';
import { DRAG_FROM_POINTS, Pager } from './Pager';
import { PhotoViewer } from './PhotoViewer';
import { slidesOf } from './slides';
import { Thumbnails } from './Thumbnails';

interface Props {
  photos: Photo[];
  screenshotUrls: string[];
}

/** For one picture or more. */
export function Gallery({ photos, screenshotUrls }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const [isFullScreen, setFullScreen] = useState(false);
  // Where the finger came down, until it starts to drag. A browser reports a click at the end of a drag too.
  const tapStart = useRef<{ x: number; y: number } | null>(null);
  const slides = useMemo(() => slidesOf(t, photos, screenshotUrls), [t, photos, screenshotUrls]);
  const index = Math.min(shown, slides.length - 1);
  const aspectRatio = photos.length > 0 ? 4 / 3 : 16 / 9;

  function noteStart({ nativeEvent }: GestureResponderEvent): boolean {
    tapStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function open(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event.nativeEvent;
    const start = tapStart.current;
    // A press by key or screen reader has no position.
    const isTap = (!x && !y) || (start && Math.hypot(x - start.x, y - start.y) < DRAG_FROM_POINTS);
    if (isTap && !isSecondTap(event)) setFullScreen(true);
  }

  return (
    <Stack gap="s">
      <GestureHandlerRootView
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        style={[styles.stage, { aspectRatio }]}
      >
        <Pressable
          role="button"
          aria-label={t('gallery.open', { picture: slides[index].label })}
          onStartShouldSetResponderCapture={noteStart}
          onPress={open}
          style={styles.opener}
        >
          {width > 0 && (
            <Pager
              slides={slides}
              index={index}
              size={{ width, height: width / aspectRatio }}
              onTurn={setShown}
              onDragStart={() => (tapStart.current = null)}
            />
          )}
          <Caption style={styles.caption}>{slides[index].caption}</Caption>
        </Pressable>
      </GestureHandlerRootView>
      {slides.length > 1 && <Thumbnails slides={slides} index={index} width={width} onChoose={setShown} />}
      {isFullScreen && (
        <PhotoViewer slides={slides} index={index} onTurn={setShown} onClose={() => setFullScreen(false)} />
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  stage: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
  opener: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADIUS.cover },
  caption: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
}));
