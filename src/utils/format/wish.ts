import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { platformName } from '#src/utils/rules/game/platforms';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

export function termsText(
  t: Translator,
  {
    platformId,
    region,
    boxedOnly,
    maxPrice,
    maxKm,
  }: Pick<WishlistItem, 'platformId' | 'region' | 'boxedOnly' | 'maxPrice' | 'maxKm'>,
): string {
  return dotted(
    platformId ? platformName(t, platformId) : t('game.anyPlatform'),
    region && REGION_NAMES[region],
    boxedOnly && t('wish.boxedOnly'),
    maxPrice && t('wish.upTo', { price: maxPrice }),
    maxKm && t('wish.within', { km: maxKm }),
  );
}

export function onSaleText(t: Translator, { count, lowestPrice }: WishlistItem['onSale']): string {
  if (count === 0) return t('wish.noneOnSale');
  return lowestPrice === null ? t('wish.openToOffers', { count }) : t('wish.onSaleFrom', { count, price: lowestPrice });
}
