import type { ReactNode } from 'react';
import { isGone } from '#src/utils/api/http';
import { ErrorState } from './EmptyState';
import { PageSpinner } from './PageSpinner';

interface Props {
  error: unknown;
  onRetry: () => unknown;
  /** What to show once the server says that there is no such thing. */
  children: ReactNode;
}

/** Takes the place of a page's record while that is loading, has failed to load, or is gone. */
export function NotLoaded({ error, onRetry, children }: Props): ReactNode {
  if (isGone(error)) return children;
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <PageSpinner />;
}
