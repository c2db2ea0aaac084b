import type { NamedGame } from '#src/utils/format/namedGame';
import type { Game, GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { ResolvedList } from '#src/utils/rules/list/listViews';
import type { PlaceSuggestions } from '#src/utils/rules/place/placeSuggestions';
import type { Place } from '#src/utils/rules/place/placeViews';
import type { GamePage } from '#src/utils/rules/search/searchViews';
import { api, BY_CURSOR, PRIVATE, type PageParam } from './api';

const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    games: build.infiniteQuery<GamePage, { q: string; platform?: PlatformId }, PageParam>({
      // The answer has the member's own provisional games.
      ...PRIVATE,
      providesTags: ['Games'],
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/games/search',
        query: { ...queryArg, cursor: pageParam || undefined },
      }),
    }),
    game: build.query<Game, string>({
      query: id => ({ path: `/games/${encodeURIComponent(id)}` }),
      providesTags: ['Games'],
    }),
    requestGame: build.mutation<unknown, NamedGame>({
      query: body => ({ method: 'POST', path: '/games/requests', body }),
    }),
    addGame: build.mutation<GameSummary, NamedGame & { correctsId?: string }>({
      query: ({ correctsId, ...body }) =>
        correctsId ? { method: 'PUT', path: `/games/${correctsId}`, body } : { method: 'POST', path: '/games', body },
      // It may have changed the spelling of a title.
      invalidatesTags: ['Games', 'MyAds', 'Ad'],
    }),
    resolveList: build.mutation<ResolvedList, { text: string; limit: number }>({
      query: body => ({ method: 'POST', path: '/games/resolve', body }),
    }),
    place: build.query<Place, string>({ query: id => ({ path: `/places/${encodeURIComponent(id)}` }) }),
    places: build.query<PlaceSuggestions, string>({ query: q => ({ path: '/places', query: { q } }) }),
  }),
});

export const {
  useGamesInfiniteQuery,
  useGameQuery,
  useRequestGameMutation,
  useAddGameMutation,
  useResolveListMutation,
  usePlaceQuery,
  usePlacesQuery,
  useLazyPlacesQuery,
} = catalogueApi;
