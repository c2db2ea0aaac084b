import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useT } from '#src/utils/hooks/useT';
import { SPACE } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';

export function Spinner(): ReactNode {
  const t = useT();
  return <ActivityIndicator aria-label={t('ui.loading')} color={useColors().accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
