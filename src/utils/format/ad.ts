import type { Card } from '#src/utils/rules/ad/cardViews';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { platformName } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

/** What a buyer should know before proposing a price. */
export function offerRangeText(t: Translator, { price, minOffer }: Pick<Card, 'price' | 'minOffer'>): string {
  return dotted(price && t('ad.asking', { price }), minOffer && t('ad.offersFrom', { price: minOffer }));
}

export function gameFacts(t: Translator, { platforms, releaseYear, provisional }: GameSummary): string {
  return dotted(releaseYear, platforms.map(id => platformName(t, id)).join(', '), provisional && t('game.provisional'));
}
