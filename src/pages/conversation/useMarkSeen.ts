import { useEffect } from 'react';
import { useMarkSeenMutation } from '#src/utils/api/conversations';
import type { Thread } from '#src/utils/api/thread';
import { useIsInView } from '#src/utils/hooks/useNews';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { useIsOffline } from '#src/utils/state/store';

/** Tells the server how far the member has got, but only while the newest entry is before their eyes. */
export function useMarkSeen(
  conversation: Conversation,
  { items, wholeUpTo }: Thread,
  memberId: string,
  isAtEnd: boolean,
): void {
  const { id, unread, steps, lastMessage } = conversation;
  const [markSeen] = useMarkSeenMutation();
  const [isInView, isOffline] = [useIsInView(), useIsOffline()];
  const messageId = items.find(message => message.senderId !== memberId && Number(message.id) <= wholeUpTo)?.id;
  const stepId = steps.at(0)?.id;
  // A new message does not have the conversation read again, so its count can be behind.
  const hasNews = unread > 0 || Number(messageId) > Number(lastMessage?.id ?? 0) || steps.some(step => !step.seen);
  const isDue = isInView && isAtEnd && !isOffline && hasNews;
  useEffect(() => {
    if (isDue) void markSeen({ id, messageId, stepId });
  }, [isDue, id, messageId, stepId, markSeen]);
}
