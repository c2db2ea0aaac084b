import type { Page } from '#src/utils/rules/core/paging';
import type { ChatMessage } from '#src/utils/rules/offer/conversationViews';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { UnsentMessage } from '#src/utils/state/outbox';

type Dated = { id: string; at: string } & ({ message: ChatMessage } | { offer: Offer });
export type Entry = Dated | { id: string; at?: undefined; unsent: UnsentMessage };

/** Messages and offers in one order, newest first, after what is still to be sent. */
export function entriesOf(messages: Page<ChatMessage>, offers: Offer[], queue: UnsentMessage[]): Entry[] {
  // An offer from before the messages that have been read would sit where others are missing.
  const since = (messages.nextCursor && messages.items.at(-1)?.createdAt) || '';
  const dated: Dated[] = [
    // A message keeps the id that it waited under, and with it its place on the screen.
    ...messages.items.map(message => ({
      id: message.key ? `key ${message.key}` : `message ${message.id}`,
      at: message.createdAt,
      message,
    })),
    ...offers
      .filter(offer => offer.createdAt >= since)
      .map(offer => ({ id: `offer ${offer.id}`, at: offer.createdAt, offer })),
  ];
  const arrived = new Set(dated.map(({ id }) => id));
  const waiting = queue.map(unsent => ({ id: `key ${unsent.key}`, unsent })).filter(({ id }) => !arrived.has(id));
  return [...waiting.reverse(), ...dated.sort((one, other) => Date.parse(other.at) - Date.parse(one.at))];
}

/** The entries that a reader had when they scrolled back, and all that are older. */
export function withoutNews(entries: Entry[], seen: Set<string>): Entry[] {
  const oldestSeen = entries.map(({ id }) => seen.has(id)).lastIndexOf(true);
  return entries.filter(({ id }, index) => seen.has(id) || index > oldestSeen);
}
