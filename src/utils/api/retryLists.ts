import { watch, type Store } from '#src/utils/state/store';
import { adsApi } from './ads';
import { conversationsApi } from './conversations';
import { mayPass } from './http';
import { membersApi } from './members';
import { wishlistApi } from './wishlist';

const RETRY_MS = 4_000;
const { wishlist, wishAds, alerts } = wishlistApi.endpoints;
const { memberAds, memberRatings } = membersApi.endpoints;
const LISTS: { name: string }[] = [
  adsApi.endpoints.search,
  adsApi.endpoints.myAds,
  conversationsApi.endpoints.negotiations,
  conversationsApi.endpoints.conversation,
  conversationsApi.endpoints.thread,
  conversationsApi.endpoints.inbox,
  wishlist,
  wishAds,
  alerts,
  memberAds,
  memberRatings,
];

/** For lists whose code is loaded later. */
export function alsoRetry(...lists: typeof LISTS): void {
  LISTS.push(...lists);
}

/**
 * Asks again for each list, or next page, that the server failed to give. It is not left to a screen's own refresh,
 * which on Offers lets new cards in.
 */
export function retryLists(store: Store): () => void {
  const { dispatch, getState } = store;
  function retry(): void {
    const { api, connection } = getState();
    if (connection.offline || !api.config.focused) return;
    for (const query of Object.values(api.queries)) {
      const list = LISTS.find(({ name }) => name === query?.endpointName);
      if (!list || query?.status !== 'rejected' || !mayPass(query.error)) continue;
      const direction = 'direction' in query && query.direction === 'forward' ? 'forward' : undefined;
      // The arguments are this endpoint's own, which the cache's types do not know.
      const { initiate } = list as typeof adsApi.endpoints.search;
      void dispatch(initiate(query.originalArgs as never, { subscribe: false, forceRefetch: true, direction }));
    }
  }
  const timer = setInterval(retry, RETRY_MS);
  const unwatch = watch(store, state => state.connection.offline, retry);
  return () => {
    clearInterval(timer);
    unwatch();
  };
}
