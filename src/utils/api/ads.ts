import type { MyAdTab, OwnerAction } from '#src/utils/rules/ad/adStates';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { MyAds, OfferableAds, SeveralChanged } from '#src/utils/rules/ad/cardViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Position } from '#src/utils/rules/place/distance';
import type { AdPage, FoundCount } from '#src/utils/rules/search/searchViews';
import { api, BY_CURSOR, PRIVATE, TAGS, type PageParam } from './api';

export type SearchParams = Record<string, string | number | undefined>;

export const adsApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<AdPage, SearchParams, PageParam>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/ads/search',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['Search'],
      // Going back to an earlier search asks again, so that it shows no ad that has been sold since.
      keepUnusedDataFor: 0,
    }),
    adCount: build.query<FoundCount, SearchParams>({
      query: query => ({ path: '/ads/count', query }),
      providesTags: ['Search'],
      keepUnusedDataFor: 0,
    }),
    myAds: build.infiniteQuery<MyAds, { status: MyAdTab; q: string }, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/me/ads',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['MyAds'],
    }),
    offerableAds: build.query<OfferableAds, { gameId?: string; platformId?: PlatformId }>({
      ...PRIVATE,
      query: query => ({ path: '/me/ads/offerable', query }),
      providesTags: ['MyAds'],
    }),
    ad: build.query<Ad, { id: string; position?: Position | null }>({
      ...PRIVATE,
      query: ({ id, position }) => ({
        path: `/ads/${encodeURIComponent(id)}`,
        query: { lat: position?.lat, lng: position?.lng },
      }),
      providesTags: ['Ad'],
    }),
    changeAd: build.mutation<unknown, { id: string; action: Exclude<OwnerAction, 'sold'> }>({
      query: ({ id, action }) =>
        action === 'delete'
          ? { method: 'DELETE', path: `/ads/${id}` }
          : { method: 'POST', path: `/ads/${id}/${action}` },
      invalidatesTags: TAGS,
    }),
    changeAds: build.mutation<SeveralChanged, { ids: string[]; action: Exclude<OwnerAction, 'sold'> }>({
      query: body => ({ method: 'POST', path: '/me/ads/change', body }),
      invalidatesTags: TAGS,
    }),
    changePrice: build.mutation<Ad, { id: string; price: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/ads/${id}/price`, body }),
      invalidatesTags: TAGS,
    }),
    sellAd: build.mutation<unknown, { id: string; offerId: string | null; seenOfferId: string | null }>({
      query: ({ id, ...body }) => ({ method: 'POST', path: `/ads/${id}/sold`, body }),
      invalidatesTags: TAGS,
    }),
    renewAds: build.mutation<unknown, void>({
      query: () => ({ method: 'POST', path: '/me/ads/renew' }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useSearchInfiniteQuery,
  useAdCountQuery,
  useMyAdsInfiniteQuery,
  useOfferableAdsQuery,
  useAdQuery,
  useChangeAdMutation,
  useChangeAdsMutation,
  useChangePriceMutation,
  useSellAdMutation,
  useRenewAdsMutation,
} = adsApi;
