import { formatMoney } from '#src/utils/rules/core/money';
import { platformName } from '#src/utils/rules/game/platforms';
import type { AdStatus } from './adStates';
import { conditionsOn } from './adTerms';
import type { Card } from './cardViews';

export function priceText({ priceMode, price, minOffer }: Pick<Card, 'priceMode' | 'price' | 'minOffer'>): string {
  if (price !== null) return priceMode === 'fixed' ? formatMoney(price) : `${formatMoney(price)} or offer`;
  return minOffer ? `Offers from ${formatMoney(minOffer)}` : 'Offers';
}

export function dotted(...facts: (string | number | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function copyFacts({
  platformId,
  condition,
  edition,
}: Pick<Card, 'platformId' | 'condition' | 'edition'>): string {
  return dotted(platformName(platformId), conditionsOn(platformId)[condition].label, edition);
}

const STATE_NOTES = { active: null, paused: 'Ad paused', sold: 'Sold', hidden: 'Ad taken down', deleted: 'Ad deleted' };

/** Null for an ad that is simply on sale. */
export function adStateNote(ad: { status: AdStatus; reserved: boolean; sold?: boolean }): string | null {
  return STATE_NOTES[ad.sold ? 'sold' : ad.status] ?? (ad.reserved ? 'Reserved' : null);
}
