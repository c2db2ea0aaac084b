import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import type { ChatMessage, Conversation, Negotiation } from '#src/utils/rules/offer/conversationViews';
import { sessionExpired, signedOut } from './session';

// The conversations as they were last seen, for when the server cannot be reached.

const CHATS_KEPT = 10;

export interface KeptChat {
  conversation: Conversation;
  /** The newest page. */
  messages: ChatMessage[];
  at: number;
}

export interface KeptState {
  /** The first page of Offers. */
  rows: Negotiation[] | null;
  chats: Record<string, KeptChat>;
}

const NOTHING: KeptState = { rows: null, chats: {} };

export const kept = createSlice({
  name: 'kept',
  initialState: NOTHING,
  reducers: {
    rowsKept(state, { payload }: PayloadAction<Negotiation[]>) {
      state.rows = payload;
    },
    chatKept(state, { payload }: PayloadAction<KeptChat>) {
      state.chats[payload.conversation.id] = { ...payload, messages: payload.messages.slice(0, PAGE_SIZE) };
      const latestFirst = Object.values(state.chats).sort((a, b) => b.at - a.at);
      for (const { conversation } of latestFirst.slice(CHATS_KEPT)) delete state.chats[conversation.id];
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => NOTHING),
});

export const { rowsKept, chatKept } = kept.actions;
