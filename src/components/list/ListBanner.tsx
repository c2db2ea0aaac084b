import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column, themed } from '#src/utils/theme/useTheme';

const REASONS = {
  offline: { icon: 'wifi-off', tone: 'danger' },
  failed: { icon: 'alert-triangle', tone: 'danger' },
  slow: { icon: 'clock', tone: 'muted' },
} as const;
export type StaleReason = keyof typeof REASONS;

/** What a list keeps free at its end at all times, so that its last card can be scrolled clear of the banner. */
export const BANNER_ROOM = TOUCH_TARGET + SPACE.xl;

/** Says why a list may be out of date. It floats over the list's foot, so no card moves when it comes or goes. */
export function ListBanner({ reason, onRetry }: { reason: StaleReason; onRetry: () => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { icon, tone } = REASONS[reason];
  // A list under another screen has nothing to announce.
  if (!useIsFocused()) return null;
  return (
    <View style={styles.place}>
      <Row gap="m" role="alert" style={styles.banner}>
        <Icon name={icon} size={18} tone={tone} />
        <Stack fill>
          <Text size="small" tone={tone}>
            {t(`ui.stale.${reason}`)}
          </Text>
        </Stack>
        {reason !== 'slow' && <Button look="quiet" label={t('ui.tryAgain')} onPress={onRetry} />}
      </Row>
    </View>
  );
}

const useStyles = themed(colors => ({
  place: {
    ...column('form'),
    position: 'absolute',
    bottom: SPACE.s,
    paddingHorizontal: SPACE.l,
    pointerEvents: 'box-none',
  },
  banner: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
