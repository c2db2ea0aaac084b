import type { ReactNode } from 'react';
import { ChooseOne } from '../../../components/Chips';
import { TextField } from '../../../components/Field';
import { GameField } from '../../../components/GameField';
import { LIMITS } from '../../../utils/rules/limits';
import { platformName } from '../../../utils/rules/platforms';
import type { StepProps } from './stepProps';

export function GameStep({ form, errors, onChange }: StepProps): ReactNode {
  return (
    <>
      <GameField
        label="Game"
        game={form.game}
        platformId={form.platformId}
        error={errors.gameId}
        onPick={(game, platformId) => onChange({ game, platformId })}
      />
      <ChooseOne
        label="Platform"
        options={form.game?.platforms ?? []}
        nameOf={platformName}
        value={form.platformId}
        error={errors.platformId}
        onChange={platformId => onChange({ platformId })}
      />
      <TextField
        label="Edition (optional)"
        hint="Such as Steelbook or Collector’s Edition"
        maxLength={LIMITS.editionLength}
        value={form.edition}
        error={errors.edition}
        onChangeText={edition => onChange({ edition })}
      />
    </>
  );
}
