import type { Page } from '#src/utils/rules/core/paging';
import type { OfferAction, OfferBox } from '#src/utils/rules/offer/offerStates';
import type { Inbox, Offer } from '#src/utils/rules/offer/offerViews';
import { api, BY_CURSOR, type PageParam, PRIVATE, TAGS } from './api';

/** For what another member can change while it is on screen. */
export const LIVE = { pollingInterval: 20_000, skipPollingIfUnfocused: true, refetchOnFocus: true };

/** Every action but a counter, which has terms of its own. */
export type AnswerAction = Exclude<OfferAction, 'counter'>;

export interface OfferFilter {
  box: OfferBox;
  adId?: string;
}

export const offersApi = api.injectEndpoints({
  endpoints: build => ({
    offers: build.infiniteQuery<Page<Offer>, OfferFilter, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/me/offers',
        query: { ...queryArg, view: 'negotiations', cursor: pageParam || undefined },
      }),
      providesTags: ['Offers'],
    }),
    inbox: build.query<Inbox, void>({ ...PRIVATE, query: () => ({ path: '/me/inbox' }), providesTags: ['Offers'] }),
    // Tags are invalidated after a refusal too, so the loser of a race sees the present state.
    sendOffer: build.mutation<Offer, { adId: string; body: object }>({
      query: ({ adId, body }) => ({ method: 'POST', path: `/ads/${adId}/offers`, body }),
      invalidatesTags: ['Ad', 'MyAds', 'Offers'],
    }),
    answerOffer: build.mutation<Offer, { offer: Offer; action: AnswerAction }>({
      query: ({ offer, action }) => ({
        method: 'POST',
        path: `/offers/${offer.id}/${action}`,
        body: { from: offer.status },
      }),
      invalidatesTags: TAGS,
    }),
    counterOffer: build.mutation<Offer, { offer: Offer; body: object }>({
      query: ({ offer, body }) => ({ method: 'POST', path: `/offers/${offer.id}/counter`, body }),
      invalidatesTags: TAGS,
      // The counter takes its parent's place at once, however long the lists take to be read again.
      async onQueryStarted({ offer }, { dispatch, getState, queryFulfilled }): Promise<void> {
        const made = await queryFulfilled.catch(() => null);
        if (!made) return;
        for (const filter of offersApi.util.selectCachedArgsForQuery(getState(), 'offers'))
          dispatch(
            offersApi.util.updateQueryData('offers', filter, ({ pages }) => {
              for (const page of pages) page.items = page.items.map(each => (each.id === offer.id ? made.data : each));
            }),
          );
      },
    }),
  }),
});

export const {
  useOffersInfiniteQuery,
  useInboxQuery,
  useSendOfferMutation,
  useAnswerOfferMutation,
  useCounterOfferMutation,
} = offersApi;
