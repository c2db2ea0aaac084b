import type { AdAction, MyAdTab } from '../rules/adStates';
import type { Page } from '../rules/paging';
import type { Ad, Card, MyCard } from '../rules/views';
import { api, BY_CURSOR, type PageParam, PRIVATE, TAGS } from './api';

export type SearchParams = Record<string, string | number | undefined>;
export type OwnerAction = Exclude<AdAction, 'hide'>;

const adsApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<Page<Card>, SearchParams, PageParam>({
      infiniteQueryOptions: { ...BY_CURSOR, refetchCachedPages: false },
      query: ({ queryArg, pageParam }) => ({
        path: '/ads/search',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['Search'],
      // Going back to an earlier search asks again, so that it shows no ad that has been sold since.
      keepUnusedDataFor: 0,
    }),
    myAds: build.infiniteQuery<Page<MyCard>, MyAdTab, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/me/ads',
        query: { status: queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['MyAds'],
    }),
    ad: build.query<Ad, string>({
      ...PRIVATE,
      query: id => ({ path: `/ads/${encodeURIComponent(id)}` }),
      providesTags: ['Ad'],
    }),
    saveAd: build.mutation<unknown, { draftId: string; adId: string | null; body: object }>({
      async queryFn({ draftId, adId, body }, _store, _options, send) {
        if (adId) return send({ method: 'PUT', path: `/ads/${adId}`, body });
        const published = await send({ method: 'POST', path: '/ads', body, headers: { 'Idempotency-Key': draftId } });
        // 200 means that an earlier try got through after all, and the draft may have changed since.
        return published.meta?.status === 200
          ? send({ method: 'PUT', path: `/ads/${(published.data as Ad).id}`, body })
          : published;
      },
      invalidatesTags: (_result, error) => (error ? [] : TAGS),
    }),
    changeAd: build.mutation<unknown, { id: string; action: OwnerAction }>({
      query: ({ id, action }) =>
        action === 'delete'
          ? { method: 'DELETE', path: `/ads/${id}` }
          : { method: 'POST', path: `/ads/${id}/${action}` },
      invalidatesTags: TAGS,
    }),
  }),
});

export const { useSearchInfiniteQuery, useMyAdsInfiniteQuery, useAdQuery, useSaveAdMutation, useChangeAdMutation } =
  adsApi;
