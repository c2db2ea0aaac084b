import { type ReactNode, useState } from 'react';
import { ChooseOne, MoreChip } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { GameField } from '#src/components/gamePicker/GameField';
import { AnywayForm } from '#src/components/gamePicker/MissingGameForms';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { LIMITS } from '#src/utils/rules/core/limits';
import { platformName } from '#src/utils/rules/game/platforms';
import type { FormProps } from './formProps';

export function GameFields({ form, errors, onChange }: FormProps): ReactNode {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <GameField
        label="Game"
        purpose="sell"
        game={form.game}
        platformId={form.platformId}
        error={errors.gameId}
        onPick={(game, platformId) => onChange({ game, platformId })}
      />
      {form.game?.provisional && (
        <Notice icon="camera">This game is new to us, so your ad needs a photo of your copy.</Notice>
      )}
      <ChooseOne
        label="Platform"
        options={form.game?.platforms ?? []}
        nameOf={platformName}
        value={form.platformId}
        error={errors.platformId}
        onChange={platformId => onChange({ platformId })}
      >
        <MoreChip label="Another platform" onPress={() => setAdding(true)} />
      </ChooseOne>
      <TextField
        label="Edition (optional)"
        hint="Such as Steelbook or Collector’s Edition"
        maxLength={LIMITS.editionLength}
        value={form.edition}
        error={errors.edition}
        onChangeText={edition => onChange({ edition })}
      />
      {isAdding && form.game && (
        <Sheet tall title="Another platform" onClose={() => setAdding(false)}>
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
