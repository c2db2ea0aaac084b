import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { ChooseOne, MoreChip } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { GameField } from '#src/components/gamePicker/GameField';
import { AnywayForm } from '#src/components/gamePicker/MissingGameForms';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { useGameQuery } from '#src/utils/api/catalogue';
import { useT } from '#src/utils/hooks/useT';
import { platformName } from '#src/utils/rules/game/platforms';
import type { FormProps } from './formProps';

export function GameFields({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  const [isAdding, setAdding] = useState(false);
  const reason = useGameQuery(form.game?.id ?? skipToken).currentData?.barredReason;
  return (
    <>
      <GameField
        label={t('game.label')}
        purpose="sell"
        game={form.game}
        platformId={form.platformId}
        error={reason ? t('invalid.gameBarred', { reason }) : errors.gameId}
        onPick={(game, platformId) => onChange({ game, platformId })}
      />
      {form.game?.provisional && <Notice icon="camera">{t('adForm.newGameNeedsPhoto')}</Notice>}
      <ChooseOne
        label={t('game.platform')}
        options={form.game?.platforms ?? []}
        nameOf={id => platformName(t, id)}
        value={form.platformId}
        error={errors.platformId}
        onChange={platformId => onChange({ platformId })}
      >
        <MoreChip label={t('adForm.anotherPlatform')} onPress={() => setAdding(true)} />
      </ChooseOne>
      <TextField
        label={t('adForm.edition')}
        hint={t('adForm.editionHint')}

        value={form.edition}
        error={errors.edition}
        onChangeText={edition => onChange({ edition })}
      />
      {isAdding && form.game && (
        <Sheet tall title={t('adForm.anotherPlatform')} onClose={() => setAdding(false)}>
          <AnywayForm
            purpose="sell"
            start={{ title: form.game.title }}
            onPick={(game, platformId) => {
              setAdding(false);
              onChange({ game, platformId });
            }}
            onBack={() => setAdding(false)}
          />
        </Sheet>
      )}
    </>
  );
}
