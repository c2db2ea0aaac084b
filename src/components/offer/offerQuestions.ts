import type { Question } from '../ConfirmSheet';
import type { OfferAction } from '../../utils/rules/offerStates';
import type { Offer } from '../../utils/rules/views';

/** No answer to an offer can be taken back, so each is confirmed first. */
export function questionFor(action: OfferAction, { status, otherName }: Offer): Question {
  if (status === 'accepted') {
    return {
      title: 'Call this deal off?',
      consequence: `${otherName} gets an e-mail, and the ad is no longer reserved.`,
      confirmLabel: 'Call off',
      cancelLabel: 'Keep the deal',
      isDestructive: true,
    };
  }
  const told = `${otherName} gets an e-mail`;
  const confirmLabel = { accept: 'Accept', counter: 'Counter', decline: 'Decline', withdraw: 'Withdraw' }[action];
  return {
    title: `${confirmLabel} this offer?`,
    consequence:
      action === 'accept' ? `${told} and the ad is reserved. You see each other’s e-mail address.` : `${told}.`,
    confirmLabel,
    cancelLabel: 'Not now',
    isDestructive: action !== 'accept',
  };
}
