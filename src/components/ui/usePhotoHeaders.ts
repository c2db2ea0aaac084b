import { useMemo } from 'react';
import { useAppSelector } from '#src/utils/state/store';

/** The member's token, for a photo on our own server and no other. It never goes into an address. */
export function usePhotoHeaders(url: string): Record<string, string> | undefined {
  const token = useAppSelector(state => state.session.token);
  const isOurs = /^\/\w/.test(url);
  return useMemo(() => (token && isOurs ? { Authorization: `Bearer ${token}` } : undefined), [token, isOurs]);
}
