// Each question says what is lost, and who will be told.
import type { Question } from '#src/components/ui/ConfirmSheet';
import { pendingText } from '#src/utils/format/ad';
import { isOpen } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';

function withDeclinedOffers({ own }: Ad, ...sentences: (string | false)[]): string {
  const pending = own?.pendingOffers ?? 0;
  const declined = pending > 0 && `Your ${pendingText(pending)} ${pending === 1 ? 'is' : 'are'} declined by e-mail.`;
  const swaps = own?.pendingSwaps ?? 0;
  const withdrawn =
    swaps > 0 && `The ${pendingText(swaps)} that you made with it ${swaps === 1 ? 'is' : 'are'} withdrawn by e-mail.`;
  return [...sentences, declined, withdrawn].filter(Boolean).join(' ');
}

interface SaleQuestion {
  title: string;
  paragraphs: string[];
  /** `offerId` is the deal that the answer completes. */
  answers: { label: string; offerId: string | null }[];
}

export function saleQuestion(ad: Ad): SaleQuestion {
  const deal = ad.own?.deal;
  if (!deal) {
    return {
      title: 'Mark as sold?',
      paragraphs: [withDeclinedOffers(ad, 'The ad leaves Browse for good.')],
      answers: [{ label: 'Mark sold', offerId: null }],
    };
  }
  const complete = deal.otherAdId
    ? 'your swap is complete, and final: both ads are sold'
    : 'your deal is complete, and final';
  return {
    title: `Did the game go to ${deal.buyerName}?`,
    paragraphs: [
      `If so, ${complete}. If not, it is called off and ${deal.buyerName} gets an e-mail.`,
      withDeclinedOffers(ad, 'Either way, the ad leaves Browse for good.'),
    ],
    answers: [
      { label: `Yes, to ${deal.buyerName}`, offerId: deal.offerId },
      { label: 'No, to someone else', offerId: null },
    ],
  };
}

export function deleteQuestion(ad: Ad): Question {
  const endsDeal = ad.reserved && isOpen(ad.status);
  return {
    title: endsDeal ? 'Delete this ad and call off its deal?' : 'Delete this ad?',
    consequence: withDeclinedOffers(
      ad,
      'The ad and its photos are erased.',
      endsDeal &&
        `${ad.own?.deal?.otherAdId ? 'The player you swap' : 'The buyer you agreed'} with gets an e-mail, and no longer sees your e-mail address. If you have handed the game over, mark it sold first.`,
    ),
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
