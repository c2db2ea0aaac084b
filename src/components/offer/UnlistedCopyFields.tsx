import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { Field } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { GameField } from '#src/components/gamePicker/GameField';
import { useOfferableAdsQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import { CONDITION_IDS } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { conditionOn } from '#src/utils/rules/ad/adWording';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { platformName } from '#src/utils/rules/game/platforms';
import { offeredGame, offeredPlatform, type OfferForm } from './offerForm';
import { OwnAds } from './OwnAds';

export interface CopyProps {
  ad: Ad;
  form: OfferForm;
  errors: FieldErrors;
  onChange: (changes: Partial<OfferForm>) => void;
}

interface Props extends CopyProps {
  /** For a buyer with ads. The picker then also finds an ad that was not among the newest. */
  onOfferAd?: (ad: Listing) => void;
  children?: ReactNode;
}

/** Describes a copy that has no ad. */
export function UnlistedCopyFields({ ad, form, errors, onChange, onOfferAd, children }: Props): ReactNode {
  const t = useT();
  const game = offeredGame(form, ad);
  const platformId = offeredPlatform(form, ad);
  const skip = !onOfferAd || Boolean(ad.exchangeGame);
  const listed = useOfferableAdsQuery({ gameId: game?.id }, { skip }).currentData?.items ?? [];
  return (
    <>
      {ad.exchangeGame ? (
        <Field label={t('offer.yourGame')} error={errors.offeredGameId}>
          <GameRow
            game={ad.exchangeGame}
            platformId={platformId ?? ad.exchangeGame.platforms[0]}
            facts={
              ad.exchangePlatformId
                ? t('offer.onlyThisGameOn', { platform: platformName(t, ad.exchangePlatformId) })
                : t('offer.onlyThisGame')
            }
          />
        </Field>
      ) : (
        <GameField
          label={t('offer.yourGame')}
          purpose="offer"
          game={game}
          platformId={platformId}
          error={errors.offeredGameId}
          onPick={(picked, offeredPlatformId) => onChange({ offeredGame: picked, offeredPlatformId })}
        />
      )}
      {onOfferAd && listed.length > 0 && (
        <OwnAds label={t('offer.youHaveAnAd')} ads={listed} action={t('ui.choose')} onPress={onOfferAd} />
      )}
      {game && (
        <ChooseOne
          label={t('game.itsPlatform')}
          options={ad.exchangePlatformId ? [ad.exchangePlatformId] : game.platforms}
          nameOf={id => platformName(t, id)}
          value={platformId}
          error={errors.offeredPlatformId}
          onChange={offeredPlatformId => onChange({ offeredPlatformId })}
        />
      )}
      <ChooseOne
        label={t('offer.itsCondition')}
        options={CONDITION_IDS}
        nameOf={condition => conditionOn(t, platformId, condition).label}
        value={form.offeredCondition}
        error={errors.offeredCondition}
        onChange={offeredCondition => onChange({ offeredCondition })}
      />
      {children}
    </>
  );
}
