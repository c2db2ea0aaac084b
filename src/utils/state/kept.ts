import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import type { ChatMessage, Conversation, Negotiation } from '#src/utils/rules/offer/conversationViews';
import type { Address } from '#src/utils/rules/offer/handoverInput';
import type { Offer } from '#src/utils/rules/offer/offerViews';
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
  /** The member's own, if they asked for it to be remembered. */
  address: Address | null;
}

/** A device could not erase an address when its deal ends. */
const withoutAddresses = (offer: Offer): Offer => ({
  ...offer,
  parcels: offer.parcels.map(parcel => ({ ...parcel, address: null })),
});

const NOTHING: KeptState = { rows: null, chats: {}, address: null };

export const kept = createSlice({
  name: 'kept',
  initialState: NOTHING,
  reducers: {
    rowsKept(state, { payload }: PayloadAction<Negotiation[]>) {
      state.rows = payload.map(row => ({ ...row, offer: row.offer && withoutAddresses(row.offer) }));
    },
    addressKept(state, { payload }: PayloadAction<Address | null>) {
      state.address = payload;
    },
    chatKept(state, { payload }: PayloadAction<KeptChat>) {
      const offers = payload.conversation.offers.map(withoutAddresses);
      state.chats[payload.conversation.id] = {
        ...payload,
        conversation: { ...payload.conversation, offers },
        messages: payload.messages.slice(0, PAGE_SIZE),
      };
      const latestFirst = Object.values(state.chats).sort((a, b) => b.at - a.at);
      for (const { conversation } of latestFirst.slice(CHATS_KEPT)) delete state.chats[conversation.id];
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => NOTHING),
});

export const { addressKept, rowsKept, chatKept } = kept.actions;
