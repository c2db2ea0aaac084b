import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Text } from './Text';

/** How many things wait; nothing at all while none does. */
export function Count({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text size="caption" strong tone="onAccent" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themed(colors => ({
  count: {
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));
