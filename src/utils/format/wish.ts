import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { platformName } from '#src/utils/rules/game/platforms';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { reachText } from './search';

export function termsText(
  t: Translator,
  {
    platformId,
    region,
    boxedOnly,
    maxPrice,
    maxKm,
    near,
  }: Pick<WishlistItem, 'platformId' | 'region' | 'boxedOnly' | 'maxPrice' | 'maxKm' | 'near'>,
): string {
  return dotted(
    platformId ? platformName(t, platformId) : t('game.anyPlatform'),
    region && REGION_NAMES[region],
    boxedOnly && t('wish.boxedOnly'),
    maxPrice && t('wish.upTo', { price: maxPrice }),
    maxKm && reachText(t, maxKm, near?.label),
  );
}

export function onSaleText(t: Translator, { onSale: { count, lowestPrice }, maxPrice }: WishlistItem): string {
  if (count === 0) return t('wish.noneOnSale');
  if (lowestPrice !== null && lowestPrice > (maxPrice ?? Infinity))
    return dotted(t('wish.onSaleFrom', { count, price: lowestPrice }), t('wish.aboveLimit'));
  return lowestPrice === null ? t('wish.openToOffers', { count }) : t('wish.onSaleFrom', { count, price: lowestPrice });
}
