import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { usePlaceQuery } from '#src/utils/api/catalogue';
import type { ViewerLocation } from '#src/utils/state/browse';
import { useAppSelector, useUser } from '#src/utils/state/store';

/**
 * Where distances count from: the chosen place or the device's position, and until then the member's own place.
 * `isPending` is set while that is being looked up, so that a list can wait and start only once.
 */
export function useViewerLocation(): { location: ViewerLocation | null; isPending: boolean } {
  const chosen = useAppSelector(state => state.browse.location);
  const usesDevice = useAppSelector(state => state.browse.device !== 'unused');
  const placeId = useUser()?.placeId;
  const {
    currentData: place,
    isFetching,
    error,
  } = usePlaceQuery(!chosen && !usesDevice && placeId ? placeId : skipToken);
  const home = useMemo(() => (place ? { lat: place.lat, lng: place.lng, label: place.town } : null), [place]);
  return { location: chosen ?? home, isPending: isFetching && !place && !error };
}
