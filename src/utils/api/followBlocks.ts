import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import type { Page } from '#src/utils/rules/core/paging';
import type { Block } from '#src/utils/rules/member/memberViews';
import { pageForgotten } from '#src/utils/state/browse';
import { sessionExpired, sessionLoaded, signedIn, signedOut, type SessionState } from '#src/utils/state/session';
import { api } from './api';
import { send } from './http';
import { safetyApi } from './safety';

/** Keeps Browse true to the blocks of whoever is signed in. */
export const followBlocks = createListenerMiddleware<{ session: SessionState }>();

// A card does not name its seller, so the whole kept page goes. The next search brings a new one.
followBlocks.startListening({
  matcher: safetyApi.endpoints.block.matchFulfilled,
  effect: (_action, { dispatch }) => void dispatch(pageForgotten()),
});

// A new search loses the reader's place, so a member without blocks is spared it.
followBlocks.startListening({
  matcher: isAnyOf(signedIn, sessionLoaded),
  async effect(_action, store) {
    if (!store.getState().session.token) return;
    const { data } = await send({ path: '/me/blocks' }, store);
    if ((data as Page<Block> | undefined)?.items.length === 0) return;
    if (data) store.dispatch(pageForgotten());
    store.dispatch(api.util.invalidateTags(['Search']));
  },
});

followBlocks.startListening({
  matcher: isAnyOf(signedOut, sessionExpired),
  effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Search'])),
});
