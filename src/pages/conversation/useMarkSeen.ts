import { useEffect } from 'react';
import { useMarkSeenMutation } from '#src/utils/api/conversations';
import type { Thread } from '#src/utils/api/thread';
import { useIsInView } from '#src/utils/hooks/useNews';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { useIsOffline } from '#src/utils/state/store';

/** Tells the server how far the member has got, but only while the newest entry is before their eyes. */
export function useMarkSeen({ id, unread, steps }: Conversation, { wholeUpTo }: Thread, isAtEnd: boolean): void {
  const [markSeen] = useMarkSeenMutation();
  const [isInView, isOffline] = [useIsInView(), useIsOffline()];
  const isDue = isInView && isAtEnd && !isOffline && (unread > 0 || steps.some(step => !step.seen));
  const [messageId, stepId] = [wholeUpTo ? String(wholeUpTo) : undefined, steps.at(0)?.id];
  useEffect(() => {
    if (isDue) void markSeen({ id, messageId, stepId });
  }, [isDue, id, messageId, stepId, markSeen]);
}
