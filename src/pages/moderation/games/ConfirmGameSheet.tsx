import { useState, type ReactNode } from 'react';
import { TextField } from '#src/components/form/Field';
import { PlatformField } from '#src/components/game/PlatformChips';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useRule } from '#src/pages/moderation/useRule';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import { gameConfirmation } from '#src/utils/rules/moderation/moderationInput';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';
import { typedYear, YearField } from './YearField';

export function ConfirmGameSheet({ line, onClose }: { line: GameLine; onClose: () => void }): ReactNode {
  const t = useT();
  const [form, setForm] = useState({ title: line.title, platformId: line.platformId, releaseYear: '' });
  const rule = useRule();
  const { busy, errors, failure, submit } = useSubmit(form);

  async function confirm(): Promise<FieldErrors | void> {
    const releaseYear = typedYear(form.releaseYear);
    const { data: body, error } = gameConfirmation.safeParse({ ...form, releaseYear, key: line.key });
    if (error) return fieldErrors(t, error);
    await rule('games/confirm', body, t('moderationPage.addedToCatalogue'));
    onClose();
  }

  return (
    <Sheet title={t('moderationPage.confirmGame')} onClose={onClose}>
      <FormScroll>
        <TextField
          label={t('game.title')}
          autoCorrect={false}

          value={form.title}
          error={errors.title}
          onChangeText={title => setForm({ ...form, title })}
        />
        <PlatformField
          role="radio"
          label={t('game.platform')}
          chosen={form.platformId ? [form.platformId] : []}
          error={errors.platformId}
          onPress={platformId => setForm({ ...form, platformId })}
        />
        <YearField
          value={form.releaseYear}
          error={errors.releaseYear}
          onChangeText={releaseYear => setForm({ ...form, releaseYear })}
        />
        <Text size="small" tone="muted">
          {t('moderationPage.confirmEffect')}
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label={t('moderationPage.addToCatalogue')} busy={busy} onPress={() => submit(confirm)} />
      </BottomBar>
    </Sheet>
  );
}
