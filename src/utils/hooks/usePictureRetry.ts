import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { type Store, watch } from '#src/utils/state/store';

const RETRY_MS = { first: 2_000, longest: 20_000 };

interface Failure {
  url: string;
  count: number;
  isWaiting: boolean;
}

interface PictureRetry {
  /** From a failure until a later try succeeds. */
  hasFailed: boolean;
  /** Between two tries. The image must be unmounted meanwhile, since only a new one asks again. */
  isWaiting: boolean;
  retry: () => void;
  onLoad: () => void;
  onError: () => void;
}

/** Asks for a failed picture again when the connection returns, and on a timer, since the app may not know of an outage. */
export function usePictureRetry(url: string): PictureRetry {
  const store = useStore() as Store;
  const [failure, setFailure] = useState<Failure | null>(null);
  const { count, isWaiting } = failure?.url === url ? failure : { count: 0, isWaiting: false };
  const retry = useCallback(() => setFailure(last => last && { ...last, isWaiting: false }), []);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(retry, Math.min(RETRY_MS.first * 2 ** (count - 1), RETRY_MS.longest));
    const unwatch = watch(
      store,
      state => state.connection.offline,
      offline => offline || retry(),
    );
    return () => {
      clearTimeout(timer);
      unwatch();
    };
  }, [count, isWaiting, retry, store]);

  return {
    hasFailed: count > 0,
    isWaiting,
    retry,
    onLoad: () => setFailure(null),
    onError: () => setFailure({ url, count: count + 1, isWaiting: true }),
  };
}
