import type { Page } from '#src/utils/rules/core/paging';
import type { SavedSearch, SearchTerms } from '#src/utils/rules/search/savedSearch';
import type { Watched } from '#src/utils/rules/wish/wishViews';
import { api, PRIVATE } from './api';

// Saved searches and watched ads.
const LIST = { ...PRIVATE, providesTags: ['Wishlist'] } as const;

const savedApi = api.injectEndpoints({
  endpoints: build => ({
    savedSearches: build.query<Page<SavedSearch>, void>({ ...LIST, query: () => ({ path: '/me/searches' }) }),
    saveSearch: build.mutation<SavedSearch, SearchTerms>({
      query: body => ({ method: 'POST', path: '/me/searches', body }),
      invalidatesTags: ['Wishlist'],
    }),
    markSearchSeen: build.mutation<unknown, string>({
      query: id => ({ method: 'POST', path: `/me/searches/${id}/seen` }),
      invalidatesTags: ['Wishlist'],
    }),
    removeSearch: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', path: `/me/searches/${id}` }),
      invalidatesTags: ['Wishlist'],
    }),
    watched: build.query<Page<Watched>, void>({ ...LIST, query: () => ({ path: '/me/watched' }) }),
    watchAd: build.mutation<unknown, { id: string; isOn: boolean }>({
      query: ({ id, isOn }) => ({ method: isOn ? 'PUT' : 'DELETE', path: `/me/watched/${id}` }),
      invalidatesTags: ['Wishlist'],
    }),
  }),
});

export const {
  useSavedSearchesQuery,
  useSaveSearchMutation,
  useMarkSearchSeenMutation,
  useRemoveSearchMutation,
  useWatchedQuery,
  useWatchAdMutation,
} = savedApi;
