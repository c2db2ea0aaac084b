import type { Unsubscribe } from '@reduxjs/toolkit';
import * as z from 'zod';
import { chatMessageView, conversationView, negotiationView } from '#src/utils/rules/offer/conversationViews';
import { addressInput } from '#src/utils/rules/offer/handoverInput';
import type { KeptState } from '#src/utils/state/kept';
import { watch, type Store } from '#src/utils/state/store';
import { keepEachStored, keepStored, readEachStored, readStored, removeEachStored } from './deviceStorage';

// Only a copy of what the server has, so a value of an earlier shape needs no migration.

const PREFIX = 'chat:';
const STORED_ROWS = { schema: z.array(negotiationView) };
const STORED_ADDRESS = { schema: addressInput };
const STORED_CHAT = {
  schema: z.object({ conversation: conversationView, messages: z.array(chatMessageView), at: z.number() }),
};

export async function loadKept(): Promise<KeptState> {
  const [address, rows, chats] = await Promise.all([
    readStored(`${PREFIX}address`, STORED_ADDRESS),
    readStored(`${PREFIX}rows`, STORED_ROWS),
    readEachStored(PREFIX, STORED_CHAT),
  ]);
  return { rows, chats, address };
}

export function keepConversationsSaved(store: Store): Unsubscribe[] {
  return [
    keepStored(store, `${PREFIX}rows`, STORED_ROWS, state => state.kept.rows),
    keepStored(store, `${PREFIX}address`, STORED_ADDRESS, state => state.kept.address),
    keepEachStored(store, PREFIX, STORED_CHAT, state => state.kept.chats),
    // Also what another browser tab stored.
    watch(
      store,
      state => state.session.token,
      token => token || void removeEachStored(PREFIX),
    ),
  ];
}
