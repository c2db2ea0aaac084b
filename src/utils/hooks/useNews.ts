import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInboxQuery, useMarkListSeenMutation } from '#src/utils/api/conversations';
import { useSwapsInfiniteQuery } from '#src/utils/api/swaps';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { WishList } from '#src/utils/rules/offer/activityViews';
import { useAppSelector, useUser } from '#src/utils/state/store';

interface News {
  /** Rows of Offers that wait for the member, or hold something unseen. */
  unseen: number;
  wishHits: number;
  newSwaps: number;
}

/** The numbers on the tabs. */
export function useNews(): News {
  const options = { skip: useUser() === null, refetchOnFocus: true };
  const inbox = useInboxQuery(undefined, options).currentData;
  const swaps = useSwapsInfiniteQuery(undefined, options).currentData?.pages[0].items ?? [];
  if (!inbox || options.skip) return { unseen: 0, wishHits: 0, newSwaps: 0 };
  const isNew = ({ createdAt }: Card): boolean => createdAt > inbox.swapsSeenAt;
  const newSwaps = swaps.filter(
    ({ mine, theirs, pendingOffer }) => !pendingOffer && (isNew(mine) || isNew(theirs)),
  ).length;
  return { unseen: inbox.unseen, wishHits: inbox.wishHits, newSwaps };
}

/** Whether this screen is on top and the app is in front. */
export function useIsInView(): boolean {
  const isInFront = useAppSelector(state => state.api.config.focused);
  return useIsFocused() && isInFront;
}

/** For a screen that shows one of the lists whose news the Wishlist tab counts. */
export function useMarkListSeen(list: WishList): void {
  const { wishHits, newSwaps } = useNews();
  const [markSeen] = useMarkListSeenMutation();
  const count = useIsInView() && (list === 'alerts' ? wishHits : newSwaps);
  useEffect(() => {
    if (count) void markSeen(list);
  }, [count, list, markSeen]);
}
