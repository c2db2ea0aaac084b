import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Picture } from '#src/components/ui/Picture';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import type { DraftPhoto } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { useAppSelector } from '#src/utils/state/store';
import { ON_PICTURE, RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

interface Props {
  photo: DraftPhoto;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, number, onRetry, onRemove }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const progress: number | undefined = useAppSelector(state => state.drafts.uploads[photo.key]);
  const url = photo.uploaded?.thumbnailUrl ?? photo.local?.uri;
  const percent = Math.round((progress ?? 0) * 100);
  return (
    <View style={styles.tile}>
      {url && !photo.refusal && <Picture url={url} fit="cover" label={t('adForm.yourPhoto', { number })} />}
      {progress !== undefined ? (
        <View
          role="progressbar"
          aria-label={t('adForm.uploadingPhoto', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.veil}
        >
          <Text size="small" strong style={styles.ink}>
            {percent}%
          </Text>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      ) : photo.refusal ? (
        <View style={styles.refused}>
          <Icon name="alert-circle" size={24} tone="danger" />
        </View>
      ) : (
        !photo.uploaded && (
          <Touchable aria-label={t('adForm.retryPhoto', { number })} onPress={onRetry} style={styles.veil}>
            <Icon name="refresh-cw" color={ON_PICTURE.text} />
            <Text size="small" strong style={styles.ink}>
              {t('adForm.retry')}
            </Text>
          </Touchable>
        )
      )}
      <Touchable aria-label={t('adForm.removePhoto', { number })} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeMark}>
          <Icon name="x" size={16} color={ON_PICTURE.text} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themed(colors => ({
  tile: { width: 108, height: 108, overflow: 'hidden', borderRadius: RADIUS.cover, backgroundColor: colors.fill },
  veil: {
    position: 'absolute',
    inset: 0,
    padding: SPACE.m,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: ON_PICTURE.scrim,
  },
  refused: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ink: { color: ON_PICTURE.text },
  bar: { position: 'absolute', left: 0, bottom: 0, height: SPACE.xs, backgroundColor: colors.accent },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: SPACE.xs,
    alignItems: 'flex-end',
  },
  removeMark: { padding: SPACE.xs, borderRadius: RADIUS.full, backgroundColor: ON_PICTURE.scrim },
}));
