import { createListenerMiddleware, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { cardView, type Card } from '#src/utils/rules/ad/cardViews';
import { adLeftMarket, adSeen, followAd } from '#src/utils/state/browse';
import { adsApi } from './ads';
import type { api } from './api';
import type { Answer } from './http';

const { ad } = adsApi.endpoints;

/** Whatever the app learns of an ad goes to its cards, in every search. Searching again would lose the reader's place. */
export const followAds = createListenerMiddleware<{ api: ReturnType<typeof api.reducer> }>();

followAds.startListening({
  matcher: ad.matchFulfilled,
  effect({ payload }, { dispatch }) {
    dispatch(payload.status === 'active' ? adSeen(cardView.parse(payload)) : adLeftMarket(payload.id));
  },
});

followAds.startListening({
  matcher: ad.matchRejected,
  effect({ meta }, { dispatch }) {
    const answer = meta.baseQueryMeta as Answer | undefined;
    if (answer?.status === 404) dispatch(adLeftMarket(answer.path.replace('/ads/', '')));
  },
});

followAds.startListening({
  matcher: isAnyOf(adSeen, adLeftMarket),
  effect(action, { dispatch, getState }) {
    const { payload } = action as PayloadAction<Card | string>;
    for (const search of adsApi.util.selectCachedArgsForQuery(getState(), 'search'))
      dispatch(
        adsApi.util.updateQueryData('search', search, ({ pages }) => {
          for (const page of pages) followAd(page.items, payload);
        }),
      );
  },
});
