import type { ReactNode } from 'react';
import { ChooseOne } from '../Chips';
import { Field } from '../Field';
import { GameField } from '../GameField';
import { GameRow } from '../GameRow';
import { TopUpFields } from '../TopUpFields';
import { titleOn } from '../../utils/format/ad';
import { CONDITION_IDS, conditionsOn } from '../../utils/rules/adTerms';
import type { FieldErrors } from '../../utils/rules/fields';
import { platformName } from '../../utils/rules/platforms';
import type { Ad } from '../../utils/rules/views';
import { offeredGame, offeredPlatform, type OfferForm } from './offerForm';

interface Props {
  ad: Ad;
  form: OfferForm;
  errors: FieldErrors;
  onChange: (changes: Partial<OfferForm>) => void;
}

export function ExchangeFields({ ad, form, errors, onChange }: Props): ReactNode {
  const game = offeredGame(form, ad);
  const platformId = offeredPlatform(form, ad);
  return (
    <>
      {ad.exchangeGame ? (
        <Field label="Your game" error={errors.offeredGameId}>
          <GameRow
            game={ad.exchangeGame}
            platformId={platformId ?? ad.exchangeGame.platforms[0]}
            facts={titleOn('The seller swaps only for this game', ad.exchangePlatformId)}
          />
        </Field>
      ) : (
        <GameField
          label="Your game"
          purpose="offer"
          game={game}
          platformId={platformId}
          error={errors.offeredGameId}
          onPick={(picked, offeredPlatformId) => onChange({ offeredGame: picked, offeredPlatformId })}
        />
      )}
      {game && (
        <ChooseOne
          label="Its platform"
          options={ad.exchangePlatformId ? [ad.exchangePlatformId] : game.platforms}
          nameOf={platformName}
          value={platformId}
          error={errors.offeredPlatformId}
          onChange={offeredPlatformId => onChange({ offeredPlatformId })}
        />
      )}
      <ChooseOne
        label="Its condition"
        options={CONDITION_IDS}
        nameOf={condition => conditionsOn(platformId)[condition].label}
        value={form.offeredCondition}
        error={errors.offeredCondition}
        onChange={offeredCondition => onChange({ offeredCondition })}
      />
      <TopUpFields
        form={form}
        errors={errors}
        payerNames={{ buyer: 'You pay', seller: 'You get' }}
        onChange={onChange}
      />
    </>
  );
}
