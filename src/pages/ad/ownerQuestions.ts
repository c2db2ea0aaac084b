import type { Question } from '../../components/ConfirmSheet';
import { pendingText } from '../../utils/format/ad';
import { isOpen } from '../../utils/rules/adStates';
import type { Ad } from '../../utils/rules/views';

export type FinalAction = 'sold' | 'delete';

/** Says what is lost, and who will be told. */
export function ownerQuestion(action: FinalAction, { status, reserved, own }: Ad): Question {
  const pending = own?.pendingOffers ?? 0;
  const declined = pending > 0 && `Your ${pendingText(pending)} ${pending === 1 ? 'is' : 'are'} declined by e-mail.`;
  const consequence = (...sentences: (string | false)[]): string => [...sentences, declined].filter(Boolean).join(' ');
  if (action === 'sold') {
    return {
      title: 'Mark as sold?',
      consequence: consequence(
        'The ad leaves Browse for good.',
        reserved && 'The deal that you accepted becomes final.',
      ),
      confirmLabel: 'Mark sold',
    };
  }
  const endsDeal = reserved && isOpen(status);
  return {
    title: endsDeal ? 'Delete this ad and call off its deal?' : 'Delete this ad?',
    consequence: consequence(
      'The ad and its photos are erased.',
      endsDeal &&
        'The buyer whose offer you accepted gets an e-mail, and no longer sees your e-mail address. If you have handed the game over, mark it sold first.',
    ),
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}
