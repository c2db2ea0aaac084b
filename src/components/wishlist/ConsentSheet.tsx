import { useState, type ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useSaveEmailAlerts } from '#src/utils/hooks/useSaveEmailAlerts';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { LIMITS } from '#src/utils/rules/core/limits';

export function ConsentSheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const t = useT();
  const save = useSaveEmailAlerts();
  const [given, setGiven] = useState<boolean | null>(null);
  const { busy, failure, submit } = useSubmit();

  const answer = (agrees: boolean): void =>
    submit(async () => {
      setGiven(agrees);
      await save(agrees);
      onClose();
    });
  // Closing counts as no, so that the question comes once. If that cannot be saved, it comes with the next game.
  function dismiss(): void {
    if (given === null) save(false).catch(() => {});
    onClose();
  }
  return (
    <Sheet title={t('wish.consentQuestion')} onClose={dismiss}>
      <FormScroll>
        <Text>{t('wish.consentEffect', { email, max: LIMITS.alertsPerDay })}</Text>
        <Notice isError>{failure}</Notice>
      </FormScroll>
      <BottomBar>
        <Row wrap>
          <Button
            grow
            look="secondary"
            label={t('wish.noThanks')}
            busy={busy && !given}
            onPress={() => answer(false)}
          />
          <Button grow label={t('wish.mailMe')} busy={busy && given === true} onPress={() => answer(true)} />
        </Row>
      </BottomBar>
    </Sheet>
  );
}
