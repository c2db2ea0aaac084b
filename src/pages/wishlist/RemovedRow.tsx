import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** Stands where a removed item was. It has no time limit, so Undo is there for a slow hand or a screen reader. */
export function RemovedRow({ title, undo }: { title: string; undo: () => Promise<void> }): ReactNode {
  const t = useT();
  const { busy, submit } = useSubmit();
  return (
    <Row style={useStyles().row}>
      <Stack fill>
        <Text role="alert" size="small" tone="muted" numberOfLines={2}>
          {t('wishlistPage.removed', { title })}
        </Text>
      </Stack>
      <Button look="quiet" label={t('ui.undo')} busy={busy} onPress={() => submit(undo)} />
    </Row>
  );
}

const useStyles = themed(colors => ({
  row: { paddingLeft: SPACE.l, paddingVertical: SPACE.xs, borderRadius: RADIUS.sheet, backgroundColor: colors.fill },
}));
