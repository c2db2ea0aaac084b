import type { Page } from '#src/utils/rules/core/paging';
import type { WishList } from '#src/utils/rules/offer/activityViews';
import type { ChatMessage, Conversation, Negotiation } from '#src/utils/rules/offer/conversationViews';
import type { OfferBox } from '#src/utils/rules/offer/offerStates';
import type { Inbox } from '#src/utils/rules/offer/offerViews';
import { api, BY_CURSOR, PRIVATE, type PageParam } from './api';
import { apiError } from './http';
import { joinMessages, NO_MESSAGES, reachesKnown, withNewest, type Thread } from './thread';

export interface NegotiationFilter {
  box?: OfferBox;
  adId?: string;
}

const pathOf = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const conversationsApi = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.query<Inbox, void>({
      ...PRIVATE,
      providesTags: ['Offers', 'Badges'],
      query: () => ({ path: '/me/inbox' }),
    }),
    negotiations: build.infiniteQuery<Page<Negotiation>, NegotiationFilter, PageParam>({
      ...PRIVATE,
      providesTags: ['Offers', 'Conversations'],
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/me/negotiations',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
    }),
    openConversation: build.mutation<Conversation, string>({
      query: adId => ({ method: 'PUT', path: `/ads/${adId}/conversation` }),
    }),
    conversation: build.query<Conversation, string>({
      ...PRIVATE,
      providesTags: ['Offers'],
      query: id => ({ path: pathOf(id) }),
    }),
    // This and `sendMessage` outdate nothing themselves: the stream tells every device of them, this one too.
    markSeen: build.mutation<unknown, { id: string; messageId?: string; stepId?: string }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `${pathOf(id)}/seen`, body }),
    }),
    markListSeen: build.mutation<unknown, WishList>({
      query: list => ({ method: 'POST', path: `/me/${list}/seen` }),
      invalidatesTags: ['Badges'],
    }),
    thread: build.query<Thread, string>({
      ...PRIVATE,
      providesTags: (_thread, _error, id) => [{ type: 'Messages', id }],
      async queryFn(id, { getState }, _options, send) {
        const known = cachedThread(getState(), id);
        const items: ChatMessage[] = [];
        let nextCursor: string | null = null;
        do {
          const { data, error } = await send({
            path: `${pathOf(id)}/messages`,
            query: { cursor: nextCursor ?? undefined, peek: true },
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
    sendMessage: build.mutation<ChatMessage, { conversationId: string; key: string; text: string; photoId?: string }>({
      query: ({ conversationId, key, ...body }) => ({
        method: 'POST',
        path: `${pathOf(conversationId)}/messages`,
        headers: { 'Idempotency-Key': key },
        body,
      }),
    }),
  }),
});

function cachedThread(state: unknown, id: string): Thread | undefined {
  return conversationsApi.endpoints.thread.select(id)(state as never).data;
}

export const {
  useInboxQuery,
  useNegotiationsInfiniteQuery,
  useMarkSeenMutation,
  useMarkListSeenMutation,
  useOpenConversationMutation,
  useConversationQuery,
  useThreadQuery,
  useOlderMessagesMutation,
} = conversationsApi;
