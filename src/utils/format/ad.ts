import { conditionsOn } from '../rules/adTerms';
import { formatMoney } from '../rules/money';
import { type PlatformId, platformName } from '../rules/platforms';
import type { Card, GameSummary } from '../rules/views';

export function priceText({ priceMode, price, minOffer }: Pick<Card, 'priceMode' | 'price' | 'minOffer'>): string {
  if (price !== null) return priceMode === 'fixed' ? formatMoney(price) : `${formatMoney(price)} or offer`;
  return minOffer ? `Offers from ${formatMoney(minOffer)}` : 'Offers';
}

export function dotted(...facts: (string | number | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** What a buyer should know before proposing a price. */
export function offerRangeText({ price, minOffer }: Pick<Card, 'price' | 'minOffer'>): string {
  return dotted(price && `Asking ${formatMoney(price)}`, minOffer && `Offers from ${formatMoney(minOffer)}`);
}

export function copyFacts({
  platformId,
  condition,
  edition,
}: Pick<Card, 'platformId' | 'condition' | 'edition'>): string {
  return dotted(platformName(platformId), conditionsOn(platformId)[condition].label, edition);
}

export function gameFacts({ platforms, releaseYear, provisional }: GameSummary): string {
  return dotted(releaseYear, platforms.map(platformName).join(', '), provisional && 'Not yet in the catalogue');
}

export function titleOn(title: string, platformId?: PlatformId | null): string {
  return platformId ? `${title} on ${platformName(platformId)}` : title;
}

export function pendingText(count: number): string {
  return `${count} pending ${count === 1 ? 'offer' : 'offers'}`;
}
