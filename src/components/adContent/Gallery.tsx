import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Photo } from '../../utils/rules/views';
import { ON_PICTURE, RADIUS, SPACE, TOUCH_TARGET } from '../../utils/theme/tokens';
import { themed } from '../../utils/theme/useTheme';
import { Stack } from '../Layout';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  photos: Photo[];
  screenshotUrls: string[];
  /** Fills the gallery when there is no picture. */
  placeholder: ReactNode;
}

export function Gallery({ photos, screenshotUrls, placeholder }: Props): ReactNode {
  const styles = useStyles();
  const carousel = useRef<CarouselRef>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const [broken, setBroken] = useState<string[]>([]);
  const slides = [
    ...photos.map((photo, index) => ({ ...photo, kind: 'Seller’s photo', label: `Seller’s photo ${index + 1}` })),
    ...screenshotUrls.map((url, index) => ({
      url,
      thumbnailUrl: url,
      kind: 'Screenshot',
      label: `Screenshot ${index + 1}`,
    })),
  ].filter(slide => !broken.includes(slide.url));
  const current = Math.min(shown, slides.length - 1);
  const aspectRatio = photos.length > 0 || slides.length === 0 ? 4 / 3 : 16 / 9;

  function show(index: number): void {
    setShown(index);
    carousel.current?.scrollTo({ index, animated: true });
  }

  return (
    <Stack gap="s">
      <GestureHandlerRootView
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        style={[styles.stage, { aspectRatio }]}
      >
        {slides.length === 0 && placeholder}
        {slides.length > 0 && width > 0 && (
          <Carousel
            ref={carousel}
            data={slides}
            loop={false}
            renderWindowSize={3}
            itemSize={width}
            style={{ width, height: width / aspectRatio }}
            onSnapToItem={setShown}
            // Leaves vertical drags to the page.
            onConfigurePanGesture={gesture => {
              gesture.activeOffsetX([-10, 10]).config.touchAction = 'pan-y';
            }}
            renderItem={({ item }) => (
              <Picture
                url={item.url}
                fit="contain"
                label={item.label}
                onError={() => setBroken(urls => [...urls, item.url])}
              />
            )}
          />
        )}
        {slides.length > 0 && (
          <View style={styles.caption}>
            <Text
              size="caption"
              strong
              style={styles.captionText}
            >{`${slides[current].kind} · ${current + 1}/${slides.length}`}</Text>
          </View>
        )}
      </GestureHandlerRootView>
      {slides.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.thumbnails}>
          {slides.map((slide, index) => (
            <Touchable
              key={slide.label}
              aria-label={`Show ${slide.label}`}
              onPress={() => show(index)}
              style={[styles.thumbnail, index === current && styles.current]}
            >
              <Picture url={slide.thumbnailUrl} fit="cover" />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  stage: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
  caption: {
    position: 'absolute',
    right: SPACE.s,
    bottom: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: ON_PICTURE.scrim,
    pointerEvents: 'none',
  },
  captionText: { color: ON_PICTURE.text },
  thumbnails: { gap: SPACE.s },
  thumbnail: {
    width: 64,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  current: { borderColor: colors.accent },
}));
