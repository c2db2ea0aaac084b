import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { ON_PICTURE, RADIUS, SPACE } from '#src/utils/theme/tokens';

/** Words that lie on a picture. */
export function Caption({ style, children }: { style?: StyleProp<ViewStyle>; children: string }): ReactNode {
  return (
    <View aria-live="polite" style={[styles.caption, style]}>
      <Text size="caption" strong style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: ON_PICTURE.scrim,
    pointerEvents: 'none',
  },
  text: { color: ON_PICTURE.text },
});
