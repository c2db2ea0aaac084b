import type { Page } from '#src/utils/rules/core/paging';
import type { Block } from '#src/utils/rules/member/memberViews';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import { api, BY_CURSOR, type PageParam, PRIVATE, TAGS } from './api';

const pathOf = (memberId: string): string => `/me/blocks/${encodeURIComponent(memberId)}`;

export const safetyApi = api.injectEndpoints({
  endpoints: build => ({
    sendReport: build.mutation<Receipt, object>({ query: body => ({ method: 'POST', path: '/reports', body }) }),
    blocks: build.infiniteQuery<Page<Block>, void, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ path: '/me/blocks', query: { cursor: pageParam || undefined } }),
      providesTags: ['Blocks'],
    }),
    block: build.mutation<unknown, string>({
      query: id => ({ method: 'PUT', path: pathOf(id) }),
      invalidatesTags: TAGS,
    }),
    unblock: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', path: pathOf(id) }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const { useSendReportMutation, useBlocksInfiniteQuery, useBlockMutation, useUnblockMutation } = safetyApi;
