import type { NamedGame } from '#src/utils/format/namedGame';
import type { Game, GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { PlaceSuggestions } from '#src/utils/rules/place/placeSuggestions';
import type { Place } from '#src/utils/rules/place/placeViews';
import type { GamePage } from '#src/utils/rules/search/searchViews';
import { api, BY_CURSOR, type PageParam, PRIVATE } from './api';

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
    addGame: build.mutation<GameSummary, NamedGame>({ query: body => ({ method: 'POST', path: '/games', body }) }),
    place: build.query<Place, string>({ query: id => ({ path: `/places/${encodeURIComponent(id)}` }) }),
    places: build.query<PlaceSuggestions, string>({ query: q => ({ path: '/places', query: { q } }) }),
  }),
});

export const {
  useGamesInfiniteQuery,
  useGameQuery,
  useRequestGameMutation,
  useAddGameMutation,
  usePlaceQuery,
  usePlacesQuery,
  useLazyPlacesQuery,
} = catalogueApi;
