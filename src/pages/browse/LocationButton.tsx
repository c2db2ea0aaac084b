import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { dotted } from '../../utils/rules/adWording';
import type { ViewerLocation } from '../../utils/state/browse';
import { SPACE, TOUCH_TARGET } from '../../utils/theme/tokens';

export function LocationButton({
  location,
  maxKm,
  isLocating,
  ...props
}: TouchableProps & { location: ViewerLocation | null; maxKm: number | null; isLocating: boolean }): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name="map-pin" size={16} tone="accent" />
      <Text size="small" strong tone="accent" numberOfLines={1} style={styles.label}>
        {location ? dotted(location.label, maxKm && `${maxKm} km`) : isLocating ? 'Locating…' : 'Set location'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
