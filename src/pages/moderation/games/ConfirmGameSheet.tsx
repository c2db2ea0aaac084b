import { type ReactNode, useState } from 'react';
import { TextField } from '#src/components/form/Field';
import { PlatformField } from '#src/components/game/PlatformChips';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useRule } from '#src/pages/moderation/useRule';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { type FieldErrors, fieldErrors } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { gameConfirmation } from '#src/utils/rules/moderation/moderationInput';
import type { GameLine } from '#src/utils/rules/moderation/moderationViews';

export function ConfirmGameSheet({ line, onClose }: { line: GameLine; onClose: () => void }): ReactNode {
  const [form, setForm] = useState({ title: line.title, platformId: line.platformId, releaseYear: '' });
  const rule = useRule();
  const { busy, errors, failure, submit } = useSubmit(form);

  async function confirm(): Promise<FieldErrors | void> {
    const releaseYear = form.releaseYear.trim() === '' ? null : Number(form.releaseYear);
    const { data: body, error } = gameConfirmation.safeParse({ ...form, releaseYear, key: line.key });
    if (error) return fieldErrors(error);
    await rule('games/confirm', body, 'Added to the catalogue');
    onClose();
  }

  return (
    <Sheet title="Confirm this game" onClose={onClose}>
      <FormScroll>
        <TextField
          label="Title"
          autoCorrect={false}
          maxLength={LIMITS.titleLength}
          value={form.title}
          error={errors.title}
          onChangeText={title => setForm({ ...form, title })}
        />
        <PlatformField
          role="radio"
          label="Platform"
          chosen={form.platformId ? [form.platformId] : []}
          error={errors.platformId}
          onPress={platformId => setForm({ ...form, platformId })}
        />
        <TextField
          label="Year of release (optional)"
          inputMode="numeric"
          maxLength={4}
          value={form.releaseYear}
          error={errors.releaseYear}
          onChangeText={releaseYear => setForm({ ...form, releaseYear })}
        />
        <Text size="small" tone="muted">
          It joins the catalogue under this title, which its ads and wishlists take too. Members who asked for it are
          told by mail.
        </Text>
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label="Add to the catalogue" busy={busy} onPress={() => submit(confirm)} />
      </BottomBar>
    </Sheet>
  );
}
