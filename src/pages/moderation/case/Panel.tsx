import type { ReactNode } from 'react';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading, Text } from '#src/components/ui/Text';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

export function Panel({ title, aside, children }: { title: string; aside?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="m" style={styles.panel}>
      <Row wrap style={styles.head}>
        <Heading size="small" tone="muted">
          {title}
        </Heading>
        <Text size="caption" tone="muted">
          {aside}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  panel: { padding: SPACE.l, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  head: { justifyContent: 'space-between', rowGap: 0 },
}));
