import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { OptionList } from '#src/components/form/Option';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameField } from '#src/components/gamePicker/GameField';
import { platformName } from '#src/utils/rules/game/platforms';
import type { FormProps } from './formProps';

const MODES = {
  off: { label: 'No exchange', hint: 'Money only' },
  any: { label: 'Any game', hint: 'Buyers can offer a game of their choice' },
  specific: { label: 'A specific game', hint: 'Only the one that you name' },
};

export function ExchangeFields({ form, errors, onChange }: FormProps): ReactNode {
  const platforms = form.exchangeGame?.platforms ?? [];
  return (
    <>
      <OptionList
        label="Exchange"
        options={MODES}
        value={form.exchangeMode}
        onChange={exchangeMode => onChange({ exchangeMode })}
      />
      {form.exchangeMode === 'specific' && (
        <GameField
          label="Game you want"
          purpose="want"
          game={form.exchangeGame}
          platformId={form.exchangePlatformId}
          error={errors.exchangeGameId}
          onPick={(exchangeGame, exchangePlatformId) => onChange({ exchangeGame, exchangePlatformId })}
        />
      )}
      {form.exchangeMode === 'specific' && (platforms.length > 1 || errors.exchangePlatformId) && (
        <ChooseOne
          label="Its platform"
          options={[null, ...platforms]}
          nameOf={id => (id ? platformName(id) : 'Any platform')}
          value={form.exchangePlatformId}
          error={errors.exchangePlatformId}
          onChange={exchangePlatformId => onChange({ exchangePlatformId })}
        />
      )}
      {form.exchangeMode !== 'off' && (
        <TopUpFields
          form={form}
          errors={errors}
          payerNames={{ seller: 'I pay', buyer: 'The buyer pays' }}
          onChange={onChange}
        />
      )}
    </>
  );
}
