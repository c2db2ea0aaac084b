import type { Unsubscribe } from '@reduxjs/toolkit';
import { conversationsApi } from '#src/utils/api/conversations';
import { apiError, mayPass } from '#src/utils/api/http';
import { joinMessages } from '#src/utils/api/thread';
import { isSendingAt, messageDequeued, queueAt, seatOf, sendingEnded, sendingStarted } from '#src/utils/state/outbox';
import type { AppDispatch, RootState } from '#src/utils/state/store';
import { waitingIn } from './outbox';
import { watch, type Store } from './store';

/** Sends a member's waiting messages one by one, and stops at the first that fails, so that they keep their order. */
export function sendQueue(memberId: string, conversationId: string) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    const seat = seatOf(memberId, conversationId);
    if (isSendingAt(getState().outbox, seat)) return;
    dispatch(sendingStarted(seat));

    let stoppedBy: unknown;
    while (!stoppedBy && getState().session.user?.id === memberId) {
      const next = queueAt(getState().outbox.unsent, seat).at(0);
      if (!next) break;
      const { data: sent, error } = await dispatch(
        conversationsApi.endpoints.sendMessage.initiate(
          { conversationId, key: next.key, text: next.text, photoId: next.photo?.id },
          { track: false },
        ),
      );
      if (sent) {
        dispatch(
          conversationsApi.util.updateQueryData('thread', conversationId, thread => {
            thread.items = joinMessages(thread.items, [sent]);
          }),
        );
        dispatch(messageDequeued(next.key));
      } else if (next.key in getState().outbox.unsent) stoppedBy = error;
    }
    dispatch(
      sendingEnded({ seat, failure: stoppedBy && !mayPass(stoppedBy) ? apiError(stoppedBy).message : undefined }),
    );
  };
}

const RETRY_MS = 5_000;

/** Sends what waits at the start, on coming back online, and every few seconds. What was refused waits for its author. */
export function keepSending(store: Store): Unsubscribe {
  function sendAll(): void {
    const { session, connection, outbox } = store.getState();
    const memberId = session.user?.id;
    if (!memberId || connection.offline) return;
    for (const id of waitingIn(outbox.unsent, memberId))
      if (!outbox.attempts[seatOf(memberId, id)]) void store.dispatch(sendQueue(memberId, id));
  }

  sendAll();
  const timer = setInterval(sendAll, RETRY_MS);
  const unwatch = watch(store, state => state.connection.offline, sendAll);
  return () => {
    clearInterval(timer);
    unwatch();
  };
}
