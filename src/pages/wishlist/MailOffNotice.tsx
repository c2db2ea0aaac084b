import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useSaveEmailAlerts } from '#src/utils/hooks/useSaveEmailAlerts';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';

export function MailOffNotice(): ReactNode {
  const t = useT();
  const save = useSaveEmailAlerts();
  const { busy, failure, submit } = useSubmit();
  return (
    <Stack gap="s">
      <Notice icon="bell-off">{t('wishlistPage.mailOff')}</Notice>
      <Notice isError>{failure}</Notice>
      <Button
        look="secondary"
        label={t('wishlistPage.turnMailOn')}
        busy={busy}
        onPress={() => submit(() => save(true))}
        style={styles.action}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
