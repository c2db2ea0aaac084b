import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../utils/theme/tokens';
import { useColors } from '../utils/theme/useTheme';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useColors().accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
