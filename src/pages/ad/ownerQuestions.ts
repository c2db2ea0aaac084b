// Each question says what is lost, and who will be told.
import type { Question } from '#src/components/ui/ConfirmSheet';
import { isOpen } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Translator } from '#src/utils/text/translator';

function withDeclinedOffers(t: Translator, { own }: Ad, ...sentences: (string | false)[]): string {
  const pending = own?.pendingOffers ?? 0;
  const declined = pending > 0 && t('adPage.offersDeclined', { count: pending });
  const swaps = own?.pendingSwaps ?? 0;
  const withdrawn = swaps > 0 && t('adPage.offersWithdrawn', { count: swaps });
  return [...sentences, declined, withdrawn].filter(Boolean).join(' ');
}

interface SaleQuestion {
  title: string;
  paragraphs: string[];
  /** `offerId` is the deal that the answer completes. */
  answers: { label: string; offerId: string | null }[];
}

export function saleQuestion(t: Translator, ad: Ad): SaleQuestion {
  const deal = ad.own?.deal;
  if (!deal) {
    return {
      title: t('adPage.soldQuestion'),
      paragraphs: [withDeclinedOffers(t, ad, t('adPage.leavesBrowse'))],
      answers: [{ label: t('adPage.markSold'), offerId: null }],
    };
  }

  return {
    title: t('adPage.buyerQuestion', { name: deal.buyerName }),
    paragraphs: [
      t('adPage.saleEffect', { name: deal.buyerName, count: deal.copies }),
      withDeclinedOffers(t, ad, t('adPage.leavesEitherWay')),
    ],
    answers: [
      { label: t('adPage.yesTo', { name: deal.buyerName }), offerId: deal.offerId },
      { label: t('adPage.toSomeoneElse'), offerId: null },
    ],
  };
}

export function deleteQuestion(t: Translator, ad: Ad): Question {
  const endsDeal = ad.reserved && isOpen(ad.status);
  return {
    title: endsDeal ? t('adPage.deleteWithDealQuestion') : t('adPage.deleteQuestion'),
    consequence: withDeclinedOffers(
      t,
      ad,
      t('adPage.deleteEffect'),
      ad.status === 'hidden' && t('adPage.deleteEndsObjection'),
      endsDeal && t(`adPage.deleteEndsDeal.${ad.own?.deal?.otherAdId ? 'exchange' : 'sale'}`),
    ),
    confirmLabel: t('adPage.delete'),
    isDestructive: true,
  };
}
