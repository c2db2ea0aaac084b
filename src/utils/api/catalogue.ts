import type { Page } from '../rules/paging';
import type { PlaceSuggestions } from '../rules/placeSuggestions';
import type { PlatformId } from '../rules/platforms';
import type { Game, GameSummary } from '../rules/views';
import { api, BY_CURSOR, type PageParam } from './api';

const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    games: build.infiniteQuery<Page<GameSummary>, { q: string; platform?: PlatformId }, PageParam>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/games/search',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
    }),
    game: build.query<Game, string>({ query: id => ({ path: `/games/${id}` }) }),
    requestGame: build.mutation<unknown, { title: string; platformId?: PlatformId }>({
      query: body => ({ method: 'POST', path: '/games/requests', body }),
    }),
    places: build.query<PlaceSuggestions, string>({ query: q => ({ path: '/places', query: { q } }) }),
  }),
});

export const { useGamesInfiniteQuery, useGameQuery, useRequestGameMutation, usePlacesQuery, useLazyPlacesQuery } =
  catalogueApi;
