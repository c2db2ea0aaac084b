import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  isError?: boolean;
  children: string | null;
}

/** A boxed sentence; nothing at all while there is none. */
export function Notice({ icon, isError, children }: Props): ReactNode {
  const styles = useStyles();
  const tone = isError ? 'danger' : 'muted';
  if (!children) return null;
  return (
    <Row gap="m" role={isError ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'info')} size={18} tone={tone} />
      <Stack fill>
        <Text size="small" tone={tone}>
          {children}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = themed(colors => ({
  notice: { padding: SPACE.m, borderRadius: RADIUS.cover, backgroundColor: colors.fill },
}));
