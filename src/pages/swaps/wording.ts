import type { Swap } from '#src/utils/rules/ad/marketViews';
import { suggestedTopUp } from '#src/utils/rules/offer/swapTerms';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import type { Trade } from './trades';

export function matchText(t: Translator, { otherName, theirs: { distanceKm } }: Swap): string {
  return distanceKm
    ? t('swapsPage.match', { name: otherName, km: distanceKm })
    : t('swapsPage.closeMatch', { name: otherName });
}

/** What an offer would start with. */
export function suggestionText(t: Translator, { mine, theirs, swap: { handover } }: Trade): string {
  const { topUpAmount, topUpPayer } = suggestedTopUp(theirs, mine);
  const topUp =
    topUpAmount && t(topUpPayer === 'buyer' ? 'swapsPage.youPay' : 'swapsPage.youGet', { amount: topUpAmount });
  return dotted(t(`method.${handover}`), topUp);
}
