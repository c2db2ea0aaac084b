import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Touchable } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed, useIsWide } from '#src/utils/theme/useTheme';
import { PrivatePicture } from '#src/components/ui/PrivatePicture';

/** Photos of a report or a conversation, which a tap enlarges. `label` describes the large one. */
export function PrivatePhotos({ photos, label }: { photos: Photo[]; label: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const side = useIsWide() ? 144 : 96;
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const nameOf = (index: number): string => t('gallery.photoOf', { number: index + 1, total: photos.length });
  return (
    <Row wrap>
      {photos.map(({ id, thumbnailUrl }, index) => (
        <Touchable
          key={id}
          aria-label={nameOf(index)}
          onPress={() => setEnlarged(index)}
          style={[styles.tile, { width: side, height: side }]}
        >
          <PrivatePicture url={thumbnailUrl} fit="contain" />
        </Touchable>
      ))}
      {enlarged !== null && (
        <Sheet tall title={nameOf(enlarged)} onClose={() => setEnlarged(null)}>
          <View style={styles.large}>
            <PrivatePicture url={photos[enlarged].url} fit="contain" label={label} />
          </View>
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = themed(colors => ({
  tile: { overflow: 'hidden', borderRadius: RADIUS.cover, backgroundColor: colors.fill },
  large: { flex: 1, margin: SPACE.l },
}));
