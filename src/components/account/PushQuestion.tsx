import type { ReactNode } from 'react';
import { Button, IconButton } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import { allowPush } from '#src/utils/state/followPush';
import { pushDeclined } from '#src/utils/state/push';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

/** Stands where a first offer, ad or wish has led, until it is answered once on this device. */
export function PushQuestion({ about }: { about: 'offer' | 'ad' | 'wish' }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { permission, isDeclined } = useAppSelector(state => state.push);
  if (permission !== 'undecided' || isDeclined) return null;
  return (
    <Row style={styles.question}>
      <Stack fill>
        <Text size="small">{t(`push.question.${about}`)}</Text>
      </Stack>
      <Button look="quiet" label={t('push.allow')} onPress={() => dispatch(allowPush)} />
      <IconButton icon="x" tone="muted" label={t('ui.notNow')} onPress={() => dispatch(pushDeclined())} />
    </Row>
  );
}

const useStyles = themed(colors => ({
  question: {
    gap: 0,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.xs,
    marginBottom: SPACE.s,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
}));
