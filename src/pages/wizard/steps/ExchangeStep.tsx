import type { ReactNode } from 'react';
import { GameField } from '../../../components/GameField';
import { TopUpFields } from '../../../components/TopUpFields';
import { OptionList } from '../Option';
import type { StepProps } from './stepProps';

const MODES = {
  off: { label: 'No exchange', hint: 'Money only' },
  any: { label: 'Any game', hint: 'Buyers can offer a game of their choice' },
  specific: { label: 'A specific game', hint: 'Only the one that you name' },
};

export function ExchangeStep({ form, errors, onChange }: StepProps): ReactNode {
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
          game={form.exchangeGame}
          error={errors.exchangeGameId}
          onPick={exchangeGame => onChange({ exchangeGame })}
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
