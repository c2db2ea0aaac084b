import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { OptionList } from '#src/components/form/Option';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameField } from '#src/components/gamePicker/GameField';
import { useT } from '#src/utils/hooks/useT';
import { EXCHANGE_MODES } from '#src/utils/rules/ad/adTerms';
import { platformName } from '#src/utils/rules/game/platforms';
import type { FormProps } from './formProps';

export function ExchangeFields({ form, errors, onChange }: FormProps): ReactNode {
  const t = useT();
  const platforms = form.exchangeGame?.platforms ?? [];
  return (
    <>
      <OptionList
        label={t('method.exchange')}
        options={EXCHANGE_MODES.filter(mode => mode !== 'off' || form.priceMode !== 'swap')}
        wordingOf={mode => ({ label: t(`adForm.exchange.${mode}.label`), hint: t(`adForm.exchange.${mode}.hint`) })}
        value={form.exchangeMode}
        onChange={exchangeMode => onChange({ exchangeMode })}
      />
      {form.exchangeMode === 'specific' && (
        <GameField
          label={t('adForm.wantedGame')}
          purpose="want"
          game={form.exchangeGame}
          platformId={form.exchangePlatformId}
          error={errors.exchangeGameId}
          onPick={(exchangeGame, exchangePlatformId) => onChange({ exchangeGame, exchangePlatformId })}
        />
      )}
      {form.exchangeMode === 'specific' && (platforms.length > 1 || errors.exchangePlatformId) && (
        <ChooseOne
          label={t('game.itsPlatform')}
          options={[null, ...platforms]}
          nameOf={id => (id ? platformName(t, id) : t('game.anyPlatform'))}
          value={form.exchangePlatformId}
          error={errors.exchangePlatformId}
          onChange={exchangePlatformId => onChange({ exchangePlatformId })}
        />
      )}
      {form.exchangeMode !== 'off' && (
        <TopUpFields
          form={form}
          errors={errors}
          payerNames={{ seller: 'adForm.iPay', buyer: 'adForm.buyerPays' }}
          onChange={onChange}
        />
      )}
    </>
  );
}
