import type { Swap } from '#src/utils/rules/ad/marketViews';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

export function matchText(t: Translator, { otherName, theirs: { distanceKm } }: Swap): string {
  return distanceKm
    ? t('swapsPage.match', { name: otherName, km: distanceKm })
    : t('swapsPage.closeMatch', { name: otherName });
}

/** What an offer would start with. */
export function suggestionText(t: Translator, { handover, topUpAmount, topUpPayer }: Swap): string {
  const topUp =
    topUpAmount && t(topUpPayer === 'buyer' ? 'swapsPage.youPay' : 'swapsPage.youGet', { amount: topUpAmount });
  return dotted(t(`method.${handover}`), topUp);
}
