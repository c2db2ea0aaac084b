import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Page } from '#src/utils/rules/core/paging';
import type { Meta } from '#src/utils/rules/core/siteViews';
import { type Answer, type ApiError, type ApiRequest, send } from './http';

export const TAGS = [
  'Search',
  'Games',
  'Ad',
  'MyAds',
  'Offers',
  'Wishlist',
  'Conversations',
  'Badges',
  'Messages',
  'Blocks',
] as const;

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, object, Answer> = send;

/** Each topic's file adds its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnReconnect: true,
  endpoints: build => ({
    meta: build.query<Meta, void>({ query: () => ({ path: '/meta' }) }),
  }),
});

export const { useMetaQuery } = api;

export type PageParam = string | undefined;

export const BY_CURSOR = {
  initialPageParam: '' as PageParam,
  getNextPageParam: (page: Page<unknown>): PageParam => page.nextCursor ?? undefined,
};

/** A member's own lists leave the cache with their screen, so the next person to sign in never sees them. */
export const PRIVATE = { keepUnusedDataFor: 0 };
