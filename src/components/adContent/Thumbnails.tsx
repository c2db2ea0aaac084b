import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Picture } from '#src/components/ui/Picture';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import type { Slide } from './slides';

const THUMBNAIL_WIDTH = 64;

interface Props {
  slides: Slide[];
  index: number;
  width: number;
  onChoose: (index: number) => void;
}

/** A strip that keeps the current picture in its middle. */
export function Thumbnails({ slides, index, width, onChoose }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, index * (THUMBNAIL_WIDTH + SPACE.s) - (width - THUMBNAIL_WIDTH) / 2) });
  }, [index, width]);

  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {slides.map(({ label, thumbnailUrl }, place) => (
        <Touchable
          key={label}
          aria-label={t('gallery.show', { picture: label })}
          onPress={() => onChoose(place)}
          style={[styles.thumbnail, place === index && styles.current]}
        >
          <Picture url={thumbnailUrl} fit="cover" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themed(colors => ({
  strip: { gap: SPACE.s },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  current: { borderColor: colors.accent },
}));
