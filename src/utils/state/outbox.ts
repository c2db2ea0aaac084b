import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { conversationsApi } from '#src/utils/api/conversations';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { signedOut } from './session';

/** Stored on the device as it is: a change of shape needs a migration in storedOutbox.ts. */
export interface UnsentMessage {
  /** Its idempotency key, so that it arrives once however often it is sent. */
  key: string;
  seat: string;
  text: string;
  /** Uploaded already. */
  photo?: Photo;
  /** Its place in the queue. */
  order: number;
}

export interface OutboxState {
  /** By seat: what is in the composer. */
  typed: Record<string, string>;
  /** By key: the messages that the server is not known to have. */
  unsent: Record<string, UnsentMessage>;
  /** By seat: whether its queue is being sent, or why the server refused it. Any other queue waits for a connection. */
  attempts: Record<string, { failure: string | null }>;
}

/** One member's place in one conversation. Another member can sign in on the device after a session has expired. */
export function seatOf(memberId: string, conversationId: string): string {
  return `${memberId}:${conversationId}`;
}

export function queueAt(unsent: OutboxState['unsent'], seat: string): UnsentMessage[] {
  return Object.values(unsent)
    .filter(message => message.seat === seat)
    .sort((one, other) => one.order - other.order);
}

/** The conversations in which a member has messages waiting. */
export function waitingIn(unsent: OutboxState['unsent'], memberId: string): string[] {
  const seats = Object.values(unsent).map(({ seat }) => seat.split(':'));
  return [...new Set(seats.flatMap(([member, conversationId]) => (member === memberId ? conversationId : [])))];
}

export function isSendingAt({ attempts }: OutboxState, seat: string): boolean {
  return attempts[seat]?.failure === null;
}

const EMPTY: OutboxState = { typed: {}, unsent: {}, attempts: {} };
const { thread, olderMessages } = conversationsApi.endpoints;

export const outbox = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: {
    messageTyped(state, { payload: { seat, text } }: PayloadAction<{ seat: string; text: string }>) {
      state.typed[seat] = text;
    },
    messageQueued(state, { payload }: PayloadAction<Omit<UnsentMessage, 'order'>>) {
      const last = queueAt(state.unsent, payload.seat).at(-1);
      state.unsent[payload.key] = { ...payload, order: (last?.order ?? 0) + 1 };
      if (!payload.photo) delete state.typed[payload.seat];
    },
    messageDequeued(state, { payload: key }: PayloadAction<string>) {
      const seat = state.unsent[key]?.seat;
      // The refusal may have been this message's, so the others get another try.
      if (state.attempts[seat]?.failure) delete state.attempts[seat];
      delete state.unsent[key];
    },
    sendingStarted(state, { payload: seat }: PayloadAction<string>) {
      state.attempts[seat] = { failure: null };
    },
    sendingEnded(state, { payload: { seat, failure } }: PayloadAction<{ seat: string; failure?: string }>) {
      if (failure) state.attempts[seat] = { failure };
      else delete state.attempts[seat];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => EMPTY)
      // A message whose answer was lost turns up among the others.
      .addMatcher(isAnyOf(thread.matchFulfilled, olderMessages.matchFulfilled), (state, { payload }) => {
        for (const { key } of payload.items) if (key) delete state.unsent[key];
      }),
});

export const { messageTyped, messageQueued, messageDequeued, sendingStarted, sendingEnded } = outbox.actions;
