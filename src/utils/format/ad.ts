import { dotted } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { formatMoney } from '#src/utils/rules/core/money';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { type PlatformId, platformName } from '#src/utils/rules/game/platforms';

/** What a buyer should know before proposing a price. */
export function offerRangeText({ price, minOffer }: Pick<Card, 'price' | 'minOffer'>): string {
  return dotted(price && `Asking ${formatMoney(price)}`, minOffer && `Offers from ${formatMoney(minOffer)}`);
}

export function gameFacts({ platforms, releaseYear, provisional }: GameSummary): string {
  return dotted(releaseYear, platforms.map(platformName).join(', '), provisional && 'Not yet in the catalogue');
}

export function titleOn(title: string, platformId?: PlatformId | null): string {
  return platformId ? `${title} on ${platformName(platformId)}` : title;
}

export function gamesText(count: number): string {
  return count === 1 ? '1 game' : `${count} games`;
}

export function pendingText(count: number): string {
  return `${count} pending ${count === 1 ? 'offer' : 'offers'}`;
}
