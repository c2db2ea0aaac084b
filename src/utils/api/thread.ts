import type { Page } from '#src/utils/rules/core/paging';
import type { ChatMessage } from '#src/utils/rules/offer/conversationViews';

/** What has been read of a conversation, newest first. Its cursor leads to what is older. */
export interface Thread extends Page<ChatMessage> {
  /** The newest id up to which nothing is missing. A message sent from here can lie beyond it. */
  wholeUpTo: number;
}

export const NO_MESSAGES: Thread = { items: [], nextCursor: null, wholeUpTo: 0 };

const numberOf = (message?: ChatMessage): number => Number(message?.id ?? 0);

export function joinMessages(known: ChatMessage[], more: ChatMessage[]): ChatMessage[] {
  const byId = new Map([...more, ...known].map(message => [message.id, message]));
  return [...byId.values()].sort((one, other) => numberOf(other) - numberOf(one));
}

/** Whether the newest messages, read this far back, leave no gap before the known ones. */
export function reachesKnown(newest: ChatMessage[], known: Thread): boolean {
  return numberOf(newest.at(-1)) <= known.wholeUpTo;
}

/** The server's word counts for the stretch that it sent, so a message that was erased there goes here too. */
export function withNewest(known: Thread, newest: Page<ChatMessage>): Thread {
  const from = newest.nextCursor ? numberOf(newest.items.at(-1)) : 0;
  const older = known.items.filter(message => numberOf(message) < from);
  const wholeUpTo = numberOf(newest.items[0]);
  const sentMeanwhile = known.items.filter(message => numberOf(message) > Math.max(wholeUpTo, known.wholeUpTo));
  return {
    items: [...sentMeanwhile, ...newest.items, ...older],
    nextCursor: older.length > 0 ? known.nextCursor : newest.nextCursor,
    wholeUpTo,
  };
}
