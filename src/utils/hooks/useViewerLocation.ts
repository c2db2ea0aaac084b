import { useMemo } from 'react';
import type { ViewerLocation } from '#src/utils/state/browse';
import { useAppSelector, useUser } from '#src/utils/state/store';

/** Where distances count from: the chosen place or the device's position, and until then the member's own place. */
export function useViewerLocation(): ViewerLocation | null {
  const chosen = useAppSelector(state => state.browse.location);
  const usesDevice = useAppSelector(state => state.browse.device !== 'unused');
  const user = useUser();
  const [lat, lng, label] = [user?.position?.lat, user?.position?.lng, user?.town ?? ''];
  const home = useMemo(() => (lat === undefined || lng === undefined ? null : { lat, lng, label }), [lat, lng, label]);
  return chosen ?? (usesDevice ? null : home);
}
