import type { Swap } from '#src/utils/rules/ad/marketViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

export function matchText(t: Translator, { otherName, theirs: { distanceKm } }: Swap): string {
  return distanceKm
    ? t('swapsPage.match', { name: otherName, km: distanceKm })
    : t('swapsPage.closeMatch', { name: otherName });
}

/** What the offer would start with, or the offer that already waits. */
export function nextStepText(
  t: Translator,
  { pendingOffer, otherName, handover, topUpAmount, topUpPayer }: Swap,
): string {
  if (pendingOffer === 'sent') return t('offer.isPending');
  if (pendingOffer === 'received') return t('swapsPage.alreadyProposed', { name: otherName });
  const topUp =
    topUpAmount && t(topUpPayer === 'buyer' ? 'swapsPage.youPay' : 'swapsPage.youGet', { amount: topUpAmount });
  return dotted(t(`method.${handover}`), topUp);
}
