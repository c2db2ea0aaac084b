import { skipToken } from '@reduxjs/toolkit/query';
import { usePlaceQuery } from '#src/utils/api/catalogue';
import type { Position } from '#src/utils/rules/place/distance';
import { useAppSelector, useUser } from '#src/utils/state/store';

/** Browse's location, or else the place in the member's profile. Undefined while that is being looked up. */
export function useViewerPosition(): Position | null | undefined {
  const chosen = useAppSelector(state => state.browse.location);
  const placeId = useUser()?.placeId;
  const home = usePlaceQuery(!chosen && placeId ? placeId : skipToken);
  return chosen ?? (home.isLoading ? undefined : (home.currentData ?? null));
}
