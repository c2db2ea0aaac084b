import { useState, type ReactNode } from 'react';
import { ChooseMany } from '#src/components/form/Chips';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useRule } from '#src/pages/moderation/useRule';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { fieldErrors, type FieldErrors } from '#src/utils/rules/core/fields';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { gameSplit } from '#src/utils/rules/moderation/moderationInput';
import { typedYear, YearField } from './YearField';

export function SplitForm({ game, onClose }: { game: GameSummary; onClose: () => void }): ReactNode {
  const t = useT();
  const [platforms, setPlatforms] = useState<PlatformId[]>([]);
  const [releaseYear, setYear] = useState('');
  const rule = useRule();
  const { busy, errors, failure, submit } = useSubmit({ platforms: platforms.join(), releaseYear });

  async function split(): Promise<FieldErrors | void> {
    const { data: body, error } = gameSplit.safeParse({ platforms, releaseYear: typedYear(releaseYear) });
    if (error) return fieldErrors(t, error);
    await rule(`games/${game.id}/split`, body, t('moderationPage.split.done'));
    onClose();
  }

  return (
    <>
      <FormScroll>
        <Text>{t('moderationPage.split.effect', { title: game.title })}</Text>
        <ChooseMany
          label={t('moderationPage.split.platforms')}
          error={errors.platforms}
          options={game.platforms}
          nameOf={id => platformName(t, id)}
          values={platforms}
          onChange={setPlatforms}
        />
        <YearField value={releaseYear} error={errors.releaseYear} onChangeText={setYear} />
      </FormScroll>
      <BottomBar>
        <Notice isError>{failure}</Notice>
        <Button label={t('moderationPage.split.confirm')} busy={busy} onPress={() => submit(split)} />
      </BottomBar>
    </>
  );
}
