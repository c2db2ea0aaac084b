import type { Market } from '#src/utils/rules/ad/marketViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { api } from './api';

export const marketApi = api.injectEndpoints({
  endpoints: build => ({
    market: build.query<Market, { gameId: string; platformId?: PlatformId | null; withoutOwn?: true }>({
      query: ({ gameId, platformId, withoutOwn }) => ({
        path: `/games/${encodeURIComponent(gameId)}/market`,
        query: { platform: platformId ?? undefined, withoutOwn: withoutOwn && 'true' },
      }),
      // The member's own ads and wishes are in the figures.
      providesTags: ['Search', 'Wishlist'],
    }),
  }),
});

export const { useMarketQuery } = marketApi;
