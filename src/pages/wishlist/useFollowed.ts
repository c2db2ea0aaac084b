import type { PagedQuery } from '#src/components/list/PagedList';
import {
  useRemoveSearchMutation,
  useSavedSearchesQuery,
  useSaveSearchMutation,
  useWatchAdMutation,
  useWatchedQuery,
} from '#src/utils/api/saved';
import { useAddWishMutation, useRemoveWishMutation, useWishlistInfiniteQuery } from '#src/utils/api/wishlist';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { isSameSearch, type SavedSearch } from '#src/utils/rules/search/savedSearch';
import type { Watched, WishlistItem } from '#src/utils/rules/wish/wishViews';
import { useRemovals, type Removals } from './useRemovals';

interface Followed {
  query: PagedQuery<WishlistItem>;
  wishes: Removals<WishlistItem>;
  searches: Removals<SavedSearch>;
  watched: Removals<Watched>;
}

const FRESH = { refetchOnFocus: true, refetchOnMountOrArgChange: true };

/** The member's wishes, saved searches and watched ads. `query` stands for all three. */
export function useFollowed(): Followed {
  const wishlist = useWishlistInfiniteQuery(undefined, FRESH);
  const [saved, watching] = [useSavedSearchesQuery(undefined, FRESH), useWatchedQuery(undefined, FRESH)];
  const [[addWish], [removeWish]] = [useAddWishMutation(), useRemoveWishMutation()];
  const [[saveSearch], [removeSearch]] = [useSaveSearchMutation(), useRemoveSearchMutation()];
  const [watchAd] = useWatchAdMutation();
  const refetch = (): Promise<unknown> => Promise.all([wishlist.refetch(), saved.refetch(), watching.refetch()]);
  useOnReturn(refetch);
  return {
    query: {
      ...wishlist,
      // Shown together, so that no part pushes another away.
      currentData: saved.isLoading || watching.isLoading ? undefined : wishlist.currentData,
      error: wishlist.error ?? saved.error ?? watching.error,
      refetch,
    },
    wishes: useRemovals({
      items: wishlist.currentData?.pages[0].items,
      isSame: (one, other) => one.gameId === other.gameId && one.platformId === other.platformId,
      remove: ({ id }) => removeWish(id),
      restore: ({ gameId, platformId, maxPrice, maxKm, near, region, boxedOnly, alertsOn, createdAt }) =>
        addWish({ gameId, platformId, maxPrice, maxKm, near, region, boxedOnly, alertsOn, createdAt }),
    }),
    searches: useRemovals<SavedSearch>({
      items: saved.currentData?.items,
      isSame: isSameSearch,
      remove: ({ id }) => removeSearch(id),
      restore: saveSearch,
    }),
    watched: useRemovals({
      items: watching.currentData?.items,
      isSame: (one, other) => one.id === other.id,
      remove: ({ id }) => watchAd({ id, isOn: false }),
      restore: ({ id }) => watchAd({ id, isOn: true }),
    }),
  };
}
