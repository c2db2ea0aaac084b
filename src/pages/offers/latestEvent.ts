import { beginningOf, cleanLine } from '#src/utils/rules/core/text';
import type { Negotiation } from '#src/utils/rules/offer/conversationViews';
import { isProposal, offerName, stepText } from '#src/utils/rules/offer/dealAccount';
import { totalTerm } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

/** More than a line shows, and little enough for a screen reader to say. */
const PREVIEW_LENGTH = 120;

interface LatestEvent {
  at: string;
  text: string;
}

export function preview(t: Translator, { text }: { text: string }): string {
  return beginningOf(cleanLine(text), PREVIEW_LENGTH) || t('gallery.plainPhoto');
}

/** The newest of a row's message, step and offer. */
export function latestEvent(
  t: Translator,
  { lastMessage, step, offer, otherName }: Negotiation,
  memberId: string,
): LatestEvent | undefined {
  const events = [
    lastMessage && {
      at: lastMessage.createdAt,
      text:
        lastMessage.senderId === memberId
          ? t('offersPage.youWrote', { text: preview(t, lastMessage) })
          : preview(t, lastMessage),
    },
    step && !isProposal(step) && { at: step.createdAt, text: stepText(t, step, otherName) },
    offer && { at: offer.createdAt, text: dotted(totalTerm(t, offer.total, offer.role).value, offerName(t, offer)) },
  ];
  return events.flatMap(event => event || []).sort((one, other) => other.at.localeCompare(one.at))[0];
}
