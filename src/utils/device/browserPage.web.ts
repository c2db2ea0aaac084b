import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';

export const openedQuery: Record<string, string> =
  location.pathname === PAGE_PATHS.Browse ? Object.fromEntries(new URLSearchParams(location.search)) : {};

export function onNetworkChange(listener: (isOnline: boolean) => void): () => void {
  const listening = new AbortController();
  addEventListener('online', () => listener(true), { signal: listening.signal });
  addEventListener('offline', () => listener(false), { signal: listening.signal });
  return () => listening.abort();
}
