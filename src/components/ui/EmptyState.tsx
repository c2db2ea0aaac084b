import type { ReactNode } from 'react';
import { View } from 'react-native';
import { apiError } from '#src/utils/api/http';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  /** The action. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="l" style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text strong style={styles.message}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const t = useT();
  const { status, message } = apiError(error);
  return (
    <EmptyState icon={status === 0 ? 'wifi-off' : 'alert-triangle'} message={message}>
      <Button label={t('ui.tryAgain')} look="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}

const useStyles = themed(colors => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
  disc: {
    width: 80,
    height: 80,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  message: { textAlign: 'center', maxWidth: 320 },
}));
