import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { SPACE } from '#src/utils/theme/tokens';

/** For a screen's header. */
export function DraftSaved(): ReactNode {
  const t = useT();
  return (
    <Text size="small" tone="muted" style={styles.saved}>
      {t('adForm.draftSaved')}
    </Text>
  );
}

export function OfflineDraftNotice(): ReactNode {
  const t = useT();
  return <Notice icon="wifi-off">{t('adForm.offline')}</Notice>;
}

const styles = StyleSheet.create({ saved: { paddingRight: SPACE.m } });
