import type { Page } from '#src/utils/rules/core/paging';
import type { Activity } from '#src/utils/rules/offer/activityViews';
import type { ChatMessage, Conversation } from '#src/utils/rules/offer/conversationViews';
import { isProposal, stepText } from '#src/utils/rules/offer/dealAccount';
import { OFFER_LIFETIME } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { aboutCause } from '#src/utils/rules/offer/offerWording';
import type { UnsentMessage } from '#src/utils/state/outbox';
import type { Translator } from '#src/utils/text/translator';

type Dated = { id: string; at: string } & ({ message: ChatMessage } | { offer: Offer } | { line: string });
export type Entry = Dated | { id: string; at?: undefined; unsent: UnsentMessage };

/** Each step that no offer's own card shows. An offer expires by the clock, so nothing has stored that step. */
function linesOf(t: Translator, { steps, offers, otherName }: Conversation): Dated[] {
  function lineFor(step: Activity): string {
    const text = stepText(t, step, otherName);
    return step.reason
      ? aboutCause(
          t,
          offers.find(offer => offer.id === step.offerId),
          text,
        )
      : text;
  }
  const expiryOf = (offer: Offer): string => new Date(Date.parse(offer.createdAt) + OFFER_LIFETIME).toISOString();
  return [
    ...steps
      .filter(step => !isProposal(step))
      .map(step => ({ id: `step ${step.id}`, at: step.createdAt, line: lineFor(step) })),
    ...offers
      .filter(offer => offer.status === 'expired')
      .map(offer => ({ id: `expiry ${offer.id}`, at: expiryOf(offer), line: t('deal.expired') })),
  ];
}

/** Messages, offers and steps in one order, newest first, after what is still to be sent. */
export function entriesOf(
  t: Translator,
  messages: Page<ChatMessage>,
  conversation: Conversation,
  queue: UnsentMessage[],
): Entry[] {
  // An offer or a step from before the messages that have been read would sit where others are missing.
  const since = (messages.nextCursor && messages.items.at(-1)?.createdAt) || '';
  const dated: Dated[] = [
    // A message keeps the id that it waited under, and with it its place on the screen.
    ...messages.items.map(message => ({
      id: message.key ? `key ${message.key}` : `message ${message.id}`,
      at: message.createdAt,
      message,
    })),
    ...linesOf(t, conversation),
    ...conversation.offers.map(offer => ({ id: `offer ${offer.id}`, at: offer.createdAt, offer })),
  ].filter(entry => entry.at >= since);
  const arrived = new Set(dated.map(({ id }) => id));
  const waiting = queue.map(unsent => ({ id: `key ${unsent.key}`, unsent })).filter(({ id }) => !arrived.has(id));
  return [...waiting.reverse(), ...dated.sort((one, other) => Date.parse(other.at) - Date.parse(one.at))];
}

/** The entries that a reader had when they scrolled back, and all that are older. */
export function withoutNews(entries: Entry[], seen: Set<string>): Entry[] {
  const oldestSeen = entries.map(({ id }) => seen.has(id)).lastIndexOf(true);
  return entries.filter(({ id }, index) => seen.has(id) || index > oldestSeen);
}
