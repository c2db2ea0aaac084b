import { skipToken } from '@reduxjs/toolkit/query';
import { useListingsQuery } from '#src/utils/api/members';
import type { Listing } from '#src/utils/rules/ad/cardViews';

/** Those of a member's ads that are still on sale, as they are now. While others load, the known ones stay. */
export function useListings(memberId: string, ids: string[]): { listings: Listing[]; isSettled: boolean } {
  const { data, currentData } = useListingsQuery(ids.length > 0 ? { id: memberId, ids: ids.join() } : skipToken, {
    refetchOnFocus: true,
  });
  const known = (currentData ?? data)?.items ?? [];
  return {
    listings: ids.flatMap(id => known.find(each => each.id === id) ?? []),
    isSettled: ids.length === 0 || Boolean(currentData),
  };
}
