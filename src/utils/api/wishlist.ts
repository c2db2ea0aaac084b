import type { Card } from '#src/utils/rules/ad/cardViews';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import type { Page } from '#src/utils/rules/core/paging';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Alert, WishlistItem } from '#src/utils/rules/wish/wishViews';
import { api, BY_CURSOR, PRIVATE, type PageParam } from './api';

export interface WishTerms {
  platformId?: PlatformId | null;
  /** Euros, as a number or as they were typed. */
  maxPrice?: number | string | null;
  maxKm?: number | null;
  near?: WishlistItem['near'];
  region?: Region | null;
  boxedOnly?: boolean;
  alertsOn?: boolean;
}

export interface NewWish extends WishTerms {
  gameId: string;
  /** That of a removed item, to put it back. */
  createdAt?: string;
}

const LIST = { ...PRIVATE, infiniteQueryOptions: BY_CURSOR, providesTags: ['Wishlist'] } as const;
const pathOf = (id: string): string => `/me/wishlist/${encodeURIComponent(id)}`;

export const wishlistApi = api.injectEndpoints({
  endpoints: build => ({
    wishlist: build.infiniteQuery<Page<WishlistItem>, void, PageParam>({
      ...LIST,
      query: () => ({ path: '/me/wishlist' }),
    }),
    wish: build.query<WishlistItem, string>({
      ...PRIVATE,
      query: id => ({ path: pathOf(id) }),
      providesTags: ['Wishlist'],
    }),
    wishAds: build.infiniteQuery<Page<Card>, string, PageParam>({
      ...LIST,
      query: ({ queryArg, pageParam }) => ({
        path: `${pathOf(queryArg)}/ads`,
        query: { cursor: pageParam || undefined },
      }),
    }),
    alerts: build.infiniteQuery<Page<Alert>, void, PageParam>({
      ...LIST,
      query: ({ pageParam }) => ({ path: '/me/alerts', query: { cursor: pageParam || undefined } }),
    }),
    // Tags are invalidated after a refusal too, which is how another device's change shows up.
    addWish: build.mutation<WishlistItem, NewWish>({
      query: body => ({ method: 'POST', path: '/me/wishlist', body }),
      onQueryStarted: showAtOnce,
      invalidatesTags: ['Wishlist'],
    }),
    changeWish: build.mutation<WishlistItem, { id: string; changes: WishTerms }>({
      query: ({ id, changes }) => ({ method: 'PATCH', path: pathOf(id), body: changes }),
      onQueryStarted: showAtOnce,
      invalidatesTags: ['Wishlist'],
    }),
    removeWish: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', path: pathOf(id) }),
      invalidatesTags: ['Wishlist'],
    }),
  }),
});

interface Saving {
  dispatch: (action: ReturnType<typeof api.util.updateQueryData>) => unknown;
  queryFulfilled: Promise<{ data: WishlistItem }>;
}

/** Puts a saved item into the list, so that its old state does not show while the list is read again. */
async function showAtOnce(_request: unknown, { dispatch, queryFulfilled }: Saving): Promise<void> {
  const saved = (await queryFulfilled.catch(() => null))?.data;
  if (!saved) return;
  dispatch(
    wishlistApi.util.updateQueryData('wishlist', undefined, ({ pages: [{ items }] }) => {
      const index = items.findIndex(({ id }) => id === saved.id);
      if (index < 0) items.unshift(saved);
      else items[index] = saved;
      items.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    }),
  );
}

export const {
  useWishlistInfiniteQuery,
  useWishQuery,
  useWishAdsInfiniteQuery,
  useAlertsInfiniteQuery,
  useAddWishMutation,
  useChangeWishMutation,
  useRemoveWishMutation,
} = wishlistApi;
