import type { Conversation, ConversationSummary } from '../rules/conversationViews';
import type { Page } from '../rules/paging';
import { api, BY_CURSOR, type PageParam, PRIVATE } from './api';

/** What a conversation is reached from: an ad for its buyer, an offer for either party. */
export type Topic = { adId: string } | { offerId: string };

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
  }),
});

export const { useConversationsInfiniteQuery, useOpenConversationMutation } = conversationsApi;
