import type { ReactNode } from 'react';
import { Icon, type IconName } from '#src/components/ui/Icon';
import { Stack } from '#src/components/ui/Layout';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

interface Props {
  icon: IconName;
  label: string;
  /** What is set now. */
  value?: string;
  tone?: 'text' | 'danger';
  /** It opens another screen. */
  leadsOn?: boolean;
  busy?: boolean;
  onPress: () => unknown;
}

export function AccountRow({ icon, label, value, tone = 'text', leadsOn, busy, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-busy={busy} onPress={busy ? undefined : onPress} style={styles.row}>
      <Icon name={icon} tone={tone === 'text' ? 'muted' : tone} />
      <Stack fill>
        <Text strong tone={tone}>
          {label}
        </Text>
        {value ? (
          <Text size="small" tone="muted" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
      </Stack>
      {busy ? <Spinner /> : leadsOn && <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
}

const useStyles = themed(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colors.fill,
  },
}));
