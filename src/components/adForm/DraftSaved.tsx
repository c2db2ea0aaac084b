import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { SPACE } from '#src/utils/theme/tokens';

/** For a screen's header. */
export function DraftSaved(): ReactNode {
  return (
    <Text size="small" tone="muted" style={styles.saved}>
      Draft saved
    </Text>
  );
}

export function OfflineDraftNotice(): ReactNode {
  return <Notice icon="wifi-off">You’re offline. Your draft is saved on this device.</Notice>;
}

const styles = StyleSheet.create({ saved: { paddingRight: SPACE.m } });
