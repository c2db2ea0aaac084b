import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '#src/utils/theme/tokens';
import { useColors } from '#src/utils/theme/useTheme';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useColors().accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
