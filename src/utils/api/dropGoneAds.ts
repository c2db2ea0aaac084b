import { createListenerMiddleware } from '@reduxjs/toolkit';
import { adLeftMarket } from '#src/utils/state/browse';
import { adsApi } from './ads';
import type { api } from './api';
import type { Answer } from './http';

const { ad } = adsApi.endpoints;

/** Takes an ad's card out of Browse once the ad has been seen to be off the market. A new search would lose the place. */
export const dropGoneAds = createListenerMiddleware<{ api: ReturnType<typeof api.reducer> }>();

dropGoneAds.startListening({
  matcher: ad.matchFulfilled,
  effect({ payload }, { dispatch }) {
    if (payload.status !== 'active') dispatch(adLeftMarket(payload.id));
  },
});

dropGoneAds.startListening({
  matcher: ad.matchRejected,
  effect({ meta }, { dispatch }) {
    const answer = meta.baseQueryMeta as Answer | undefined;
    if (answer?.status === 404) dispatch(adLeftMarket(answer.path.replace('/ads/', '')));
  },
});

dropGoneAds.startListening({
  actionCreator: adLeftMarket,
  effect({ payload: goneId }, { dispatch, getState }) {
    for (const search of adsApi.util.selectCachedArgsForQuery(getState(), 'search'))
      dispatch(
        adsApi.util.updateQueryData('search', search, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== goneId);
        }),
      );
  },
});
