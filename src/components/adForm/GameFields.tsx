import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { ChooseOne, MoreChip } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { GameField } from '#src/components/gamePicker/GameField';
import { AnywayForm } from '#src/components/gamePicker/MissingGameForms';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { useGameQuery } from '#src/utils/api/catalogue';
import { choosing } from '#src/utils/drafts/adForm';
import { useT } from '#src/utils/hooks/useT';
import { platformName } from '#src/utils/rules/game/platforms';
import type { FormProps } from './formProps';

export function GameFields({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  const [naming, setNaming] = useState<'platform' | 'title' | null>(null);
  const reason = useGameQuery(form.game?.id ?? skipToken).currentData?.barredReason;
  return (
    <>
      <GameField
        label={t('game.label')}
        purpose="sell"
        game={form.game}
        platformId={form.platformId}
        error={reason ? t('invalid.gameBarred', { reason }) : errors.gameId}
        onPick={(game, platformId) => onChange(choosing(form, game, platformId))}
      />
      {form.game?.provisional && (
        <Stack>
          <Notice icon="camera">{t('adForm.newGameNeedsPhoto')}</Notice>
          <Button look="quiet" label={t('adForm.correctTitle')} onPress={() => setNaming('title')} />
        </Stack>
      )}
      <ChooseOne
        label={t('game.platform')}
        options={form.game?.platforms ?? []}
        nameOf={id => platformName(t, id)}
        value={form.platformId}
        error={errors.platformId}
        onChange={platformId => onChange(choosing(form, form.game, platformId))}
      >
        <MoreChip label={t('adForm.anotherPlatform')} onPress={() => setNaming('platform')} />
      </ChooseOne>
      <TextField
        label={t('adForm.edition')}
        hint={t('adForm.editionHint')}

        value={form.edition}
        error={errors.edition}
        onChangeText={edition => onChange({ edition })}
      />
      {naming && form.game && (
        <Sheet
          tall
          title={t(naming === 'title' ? 'adForm.correctTitle' : 'adForm.anotherPlatform')}
          onClose={() => setNaming(null)}
        >
          <AnywayForm
            purpose="sell"
            start={{ title: form.game.title, platformId: (naming === 'title' && form.platformId) || undefined }}
            correctsId={naming === 'title' ? form.game.id : undefined}
            onPick={(game, platformId) => {
              setNaming(null);
              onChange({ game, platformId });
            }}
            onBack={() => setNaming(null)}
          />
        </Sheet>
      )}
    </>
  );
}
