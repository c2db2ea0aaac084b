import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { api } from '#src/utils/api/api';
import { useLazyThreadQuery } from '#src/utils/api/conversations';
import type { Thread } from '#src/utils/api/thread';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';

/** Leaves half of three seconds for the request itself. */
export const POLL_MS = 1_500;

/** Whether this screen is on top and the app is in front. */
export function useIsInView(): boolean {
  const isInFront = useAppSelector(state => state.api.config.focused);
  return useIsFocused() && isInFront;
}

/** A conversation's messages. Asking for them marks them read, so that happens only while they are in view. */
export function useThread(id: string): { thread?: Thread; error: unknown; reload: () => unknown } {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  const [load, { currentData, error }] = useLazyThreadQuery({
    pollingInterval: isInView ? POLL_MS : 0,
    refetchOnReconnect: false,
  });
  useEffect(() => {
    if (isInView) void load(id);
  }, [isInView, id, load]);
  const readUpTo = currentData?.wholeUpTo;
  useEffect(() => {
    // The unread marks in Messages and on the Offers tab.
    if (readUpTo) dispatch(api.util.invalidateTags(['Conversations', 'Offers']));
  }, [readUpTo, dispatch]);
  return { thread: currentData, error, reload: () => load(id) };
}
