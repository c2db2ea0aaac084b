import { dotted } from '#src/utils/rules/ad/adWording';
import type { Swap } from '#src/utils/rules/ad/marketViews';
import { formatMoney } from '#src/utils/rules/core/money';

export function matchText({ otherName, theirs: { distanceKm } }: Swap): string {
  return `${otherName}, ${distanceKm ? `${distanceKm} km away` : 'close by'}, has the game you want and wants yours`;
}

/** What the offer would start with, or the offer that already waits. */
export function nextStepText({ pendingOffer, otherName, handover, topUpAmount, topUpPayer }: Swap): string {
  if (pendingOffer === 'sent') return 'Your offer is pending';
  if (pendingOffer === 'received') return `${otherName} has already proposed this swap`;
  const topUp =
    topUpAmount && `Suggested top-up: you ${topUpPayer === 'buyer' ? 'pay' : 'get'} ${formatMoney(topUpAmount)}`;
  return dotted(handover === 'cod' ? 'By post' : 'In person', topUp);
}
