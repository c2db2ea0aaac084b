import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Names a source, and links to it. */
export function Credit({ url, children }: { url: string; children: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
      <Text size="small" tone="muted" style={styles.words}>
        {children}
      </Text>
      <Icon name="external-link" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flexShrink: 1 },
});
