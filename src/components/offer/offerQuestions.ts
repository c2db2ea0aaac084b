import type { Question } from '#src/components/ui/ConfirmSheet';
import type { AnswerAction } from '#src/utils/api/offers';
import type { Offer } from '#src/utils/rules/offer/offerViews';

const LABELS = { accept: 'Accept', decline: 'Decline', withdraw: 'Withdraw' };

/** No answer to an offer can be taken back, so each is confirmed first. */
export function questionFor(action: AnswerAction, { status, role, otherName, parent, offeredAd }: Offer): Question {
  const told = `${otherName} gets an e-mail`;
  const reserved = `reserved for ${role === 'buyer' ? 'you' : 'them'}`;
  const held = offeredAd ? 'both ads are reserved' : `the game is ${reserved}`;
  const freed = offeredAd ? 'neither ad is reserved any more' : `the game is no longer ${reserved}`;
  if (status === 'accepted') {
    return {
      title: 'Call this deal off?',
      consequence: `${told}, and ${freed}.`,
      confirmLabel: 'Call off',
      cancelLabel: 'Keep the deal',
      isDestructive: true,
    };
  }
  const ending = parent ? `${told}, and the negotiation ends. Earlier offers do not come back.` : `${told}.`;
  return {
    title: `${LABELS[action]} this ${parent ? 'counter-offer' : 'offer'}?`,
    consequence: action === 'accept' ? `${told}, and ${held}. You see each other’s e-mail address.` : ending,
    confirmLabel: LABELS[action],
    cancelLabel: 'Not now',
    isDestructive: action !== 'accept',
  };
}
