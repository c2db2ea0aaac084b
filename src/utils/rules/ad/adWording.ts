import { ratingName } from '#src/utils/rules/game/ageRatings';
import { platformName, PLATFORMS, type PlatformId } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import { formatMoney, type Translator } from '#src/utils/text/translator';
import type { AdStatus } from './adStates';
import type { Condition } from './adTerms';
import type { Card } from './cardViews';
import { REGION_NAMES } from './copyFacts';

export function priceText(
  t: Translator,
  { priceMode, price, minOffer }: Pick<Card, 'priceMode' | 'price' | 'minOffer'>,
): string {
  if (priceMode === 'swap') return t('ad.priceMode.swap');
  if (price !== null) return priceMode === 'fixed' ? formatMoney(t, price) : t('ad.priceOrOffer', { price });
  return minOffer ? t('ad.offersFrom', { price: minOffer }) : t('ad.offersOnly');
}

/** A condition as it is worded on a platform, and neutrally where its medium is not known. */
export function conditionOn(
  t: Translator,
  platformId: PlatformId | null,
  condition: Condition,
): { label: string; hint: string } {
  const name = (condition === 'disc_only' && platformId && PLATFORMS[platformId].medium) || condition;
  return { label: t(`condition.${name}.label`), hint: t(`condition.${name}.hint`) };
}

export function copyFacts(
  t: Translator,
  {
    platformId,
    condition,
    edition,
    region,
    ageRating,
  }: Pick<Card, 'platformId' | 'condition' | 'edition'> & Partial<Pick<Card, 'region' | 'ageRating'>>,
): string {
  return dotted(
    platformName(t, platformId),
    conditionOn(t, platformId, condition).label,
    region && REGION_NAMES[region],
    edition,
    ageRating && ratingName(ageRating),
  );
}

export function manualText(t: Translator, hasManual: boolean | null): string | null {
  return hasManual === null ? null : t(hasManual ? 'ad.withManual' : 'ad.withoutManual');
}

/** Null for an ad that is simply on sale. */
export function adStateNote(t: Translator, ad: { status: AdStatus; reserved: boolean; sold?: boolean }): string | null {
  const status = ad.sold ? 'sold' : ad.status;
  if (status !== 'active') return t(`ad.state.${status}`);
  return ad.reserved ? t('ad.reserved') : null;
}
