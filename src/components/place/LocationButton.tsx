import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '#src/components/ui/Icon';
import { Text } from '#src/components/ui/Text';
import { Touchable, type TouchableProps } from '#src/components/ui/Touchable';
import { useT } from '#src/utils/hooks/useT';
import type { ViewerLocation } from '#src/utils/state/browse';
import { dotted } from '#src/utils/text/isolate';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';

export function LocationButton({
  location,
  maxKm,
  isLocating,
  ...props
}: TouchableProps & { location: ViewerLocation | null; maxKm: number | null; isLocating: boolean }): ReactNode {
  const t = useT();
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name="map-pin" size={16} tone="accent" />
      <Text size="small" strong tone="accent" numberOfLines={1} style={styles.label}>
        {location
          ? dotted(location.label || t('browse.yourLocation'), maxKm && `${maxKm} km`)
          : isLocating
            ? t('browse.locating')
            : t('browse.setLocation')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
