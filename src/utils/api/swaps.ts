import type { Swap } from '#src/utils/rules/ad/marketViews';
import type { Page } from '#src/utils/rules/core/paging';
import { api, BY_CURSOR, type PageParam, PRIVATE } from './api';
import { alsoRetry } from './retryLists';

export interface ListedSwap extends Swap {
  id: string;
}

const swapsApi = api.injectEndpoints({
  endpoints: build => ({
    swaps: build.infiniteQuery<Page<ListedSwap>, void, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ path: '/me/swaps', query: { cursor: pageParam || undefined } }),
      transformResponse: ({ items, nextCursor }: Page<Swap>) => ({
        items: items.map(swap => ({ ...swap, id: `${swap.mine.id} ${swap.theirs.id}` })),
        nextCursor,
      }),
      providesTags: ['Ad', 'MyAds', 'Wishlist', 'Offers', 'Blocks'],
    }),
  }),
});
alsoRetry(swapsApi.endpoints.swaps);

export const { useSwapsInfiniteQuery } = swapsApi;
