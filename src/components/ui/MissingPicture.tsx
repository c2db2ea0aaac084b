import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

/** Fills the place of a picture that did not arrive. */
export function MissingPicture({ message }: { message?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="s" style={[StyleSheet.absoluteFill, styles.ground]}>
      <Icon name="image" size={message ? 32 : 20} tone="muted" />
      {message && (
        <Text size="small" tone="muted" style={styles.message}>
          {message}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  ground: { alignItems: 'center', justifyContent: 'center', padding: SPACE.s, backgroundColor: colors.fill },
  message: { textAlign: 'center' },
}));
