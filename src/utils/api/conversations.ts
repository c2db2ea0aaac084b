import type { Page } from '#src/utils/rules/core/paging';
import type { ChatMessage, Conversation, ConversationSummary } from '#src/utils/rules/offer/conversationViews';
import { api, BY_CURSOR, type PageParam, PRIVATE } from './api';
import { apiError } from './http';
import { joinMessages, NO_MESSAGES, reachesKnown, type Thread, withNewest } from './thread';

/** What a conversation is reached from: an ad for its buyer, an offer for either party. */
export type Topic = { adId: string } | { offerId: string };

const pathOf = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const conversationsApi = api.injectEndpoints({
  endpoints: build => ({
    conversations: build.infiniteQuery<Page<ConversationSummary>, void, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ path: '/me/conversations', query: { cursor: pageParam || undefined } }),
      providesTags: ['Conversations'],
    }),
    openConversation: build.mutation<Conversation, Topic>({
      query: topic => ({
        method: 'PUT',
        path: `${'adId' in topic ? `/ads/${topic.adId}` : `/offers/${topic.offerId}`}/conversation`,
      }),
    }),
    conversation: build.query<Conversation, string>({
      ...PRIVATE,
      query: id => ({ path: pathOf(id) }),
      providesTags: ['Offers'],
    }),
    // Asking marks the conversation read, so this has no tag by which it could be asked for out of sight.
    thread: build.query<Thread, string>({
      ...PRIVATE,
      async queryFn(id, { getState }, _options, send) {
        const known = cachedThread(getState(), id);
        const items: ChatMessage[] = [];
        let nextCursor: string | null = null;
        do {
          const { data, error } = await send({
            path: `${pathOf(id)}/messages`,
            query: { cursor: nextCursor ?? undefined },
          });
          if (error) return { error: apiError(error) };
          const page = data as Page<ChatMessage>;
          items.push(...page.items);
          nextCursor = page.nextCursor;
        } while (known && nextCursor && !reachesKnown(items, known));
        return { data: withNewest(cachedThread(getState(), id) ?? NO_MESSAGES, { items, nextCursor }) };
      },
    }),
    olderMessages: build.mutation<Page<ChatMessage>, { id: string; cursor: string }>({
      query: ({ id, cursor }) => ({ path: `${pathOf(id)}/messages`, query: { cursor } }),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }): Promise<void> {
        const page = (await queryFulfilled.catch(() => null))?.data;
        if (!page) return;
        dispatch(
          conversationsApi.util.updateQueryData('thread', id, thread => {
            thread.items = joinMessages(thread.items, page.items);
            thread.nextCursor = page.nextCursor;
          }),
        );
      },
    }),
    sendMessage: build.mutation<ChatMessage, { conversationId: string; key: string; text: string }>({
      query: ({ conversationId, key, text }) => ({
        method: 'POST',
        path: `${pathOf(conversationId)}/messages`,
        headers: { 'Idempotency-Key': key },
        body: { text },
      }),
      invalidatesTags: ['Conversations'],
    }),
  }),
});

function cachedThread(state: unknown, id: string): Thread | undefined {
  return conversationsApi.endpoints.thread.select(id)(state as never).data;
}

export const {
  useConversationsInfiniteQuery,
  useOpenConversationMutation,
  useConversationQuery,
  useLazyThreadQuery,
  useOlderMessagesMutation,
} = conversationsApi;
