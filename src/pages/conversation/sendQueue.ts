import { conversationsApi } from '#src/utils/api/conversations';
import { apiError } from '#src/utils/api/http';
import { joinMessages } from '#src/utils/api/thread';
import { isSendingAt, messageDequeued, queueAt, seatOf, sendingEnded, sendingStarted } from '#src/utils/state/outbox';
import type { AppDispatch, RootState } from '#src/utils/state/store';

/** Sends a member's waiting messages one by one, and stops at the first that fails, so that they keep their order. */
export function sendQueue(memberId: string, conversationId: string) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    const seat = seatOf(memberId, conversationId);
    if (isSendingAt(getState().outbox, seat)) return;
    dispatch(sendingStarted(seat));

    let failure: string | undefined;
    while (!failure && getState().session.user?.id === memberId) {
      const next = queueAt(getState().outbox.unsent, seat).at(0);
      if (!next) break;
      const { data: sent, error } = await dispatch(
        conversationsApi.endpoints.sendMessage.initiate(
          { conversationId, key: next.key, text: next.text },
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
      } else if (next.key in getState().outbox.unsent) failure = apiError(error).message;
    }
    dispatch(sendingEnded({ seat, failure }));
  };
}
