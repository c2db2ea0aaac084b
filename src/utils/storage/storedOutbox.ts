import type { Unsubscribe } from '@reduxjs/toolkit';
import * as z from 'zod';
import { photoView } from '#src/utils/rules/ad/cardViews';
import type { OutboxState, UnsentMessage } from '#src/utils/state/outbox';
import { watch, type Store } from '#src/utils/state/store';
import { keepEachStored, readEachStored, removeEachStored, type Format } from './deviceStorage';

const PREFIX = 'outbox:';
const TYPED_PREFIX = `${PREFIX}typed:`;
const UNSENT_PREFIX = `${PREFIX}unsent:`;

const STORED_TYPED: Format<string> = { schema: z.string() };
const STORED_UNSENT: Format<UnsentMessage> = {
  schema: z.object({
    key: z.string(),
    seat: z.string(),
    text: z.string(),
    photo: photoView.optional(),
    order: z.number(),
  }),
};

export async function loadOutbox(): Promise<OutboxState> {
  const [typed, unsent] = await Promise.all([
    readEachStored(TYPED_PREFIX, STORED_TYPED),
    readEachStored(UNSENT_PREFIX, STORED_UNSENT),
  ]);
  return { typed, unsent, attempts: {} };
}

export function keepOutboxSaved(store: Store): Unsubscribe[] {
  return [
    keepEachStored(store, UNSENT_PREFIX, STORED_UNSENT, state => state.outbox.unsent),
    keepEachStored(store, TYPED_PREFIX, STORED_TYPED, state => state.outbox.typed),
    // Signing out also clears what another browser tab stored, which this one has never read.
    watch(
      store,
      state => state.session.token,
      token => token || store.getState().session.expired || void removeEachStored(PREFIX),
    ),
  ];
}
