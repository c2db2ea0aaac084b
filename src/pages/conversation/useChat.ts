import { useEffect, useMemo } from 'react';
import { useConversationQuery, useThreadQuery } from '#src/utils/api/conversations';
import { isGone, mayPass } from '#src/utils/api/http';
import { NO_MESSAGES, type Thread } from '#src/utils/api/thread';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { chatKept, type KeptChat, type KeptState } from '#src/utils/state/kept';
import { useAppDispatch, useAppSelector, useUser } from '#src/utils/state/store';

interface Chat {
  conversation?: Conversation;
  thread?: Thread;
  error: unknown;
  reload: () => unknown;
}

/** One that was never opened here is known by its row in Offers. */
function lastKnown({ chats, rows }: KeptState, id: string): Omit<KeptChat, 'at'> | undefined {
  const row = rows?.find(each => each.id === id);
  if (id in chats || !row) return chats[id];
  const otherStanding = row.offer?.otherStanding ?? { deals: 0, ratings: { positive: 0, negative: 0 } };
  const [offers, steps] = [row.offer ? [row.offer] : [], row.step ? [row.step] : []];
  return {
    conversation: { ...row, offers, steps, otherStanding, isOtherBlocked: false, canReport: true, closedBecause: null },
    messages: row.lastMessage ? [row.lastMessage] : [],
  };
}

/** A conversation and its messages. While the server cannot be reached, they are as this device last saw them. */
export function useChat(id: string): Chat {
  const dispatch = useAppDispatch();
  const options = { skip: !useUser(), refetchOnFocus: true };
  const [about, messages] = [useConversationQuery(id, options), useThreadQuery(id, options)];
  const [conversation, thread] = options.skip ? [] : [about.currentData, messages.currentData];
  useEffect(() => {
    if (conversation && thread) dispatch(chatKept({ conversation, messages: thread.items, at: Date.now() }));
  }, [conversation, thread, dispatch]);

  const kept = useAppSelector(state => state.kept);
  const error = about.error ?? messages.error;
  const known = useMemo(() => {
    const chat = error && mayPass(error) ? lastKnown(kept, id) : undefined;
    return chat && { conversation: chat.conversation, thread: { ...NO_MESSAGES, items: chat.messages } };
  }, [error, kept, id]);
  return {
    conversation: isGone(error) ? undefined : (conversation ?? known?.conversation),
    thread: thread ?? known?.thread,
    error,
    reload: () => Promise.all([about.refetch(), messages.refetch()]),
  };
}
