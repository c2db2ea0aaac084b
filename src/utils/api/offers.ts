import type { OfferAction, OfferBox } from '../rules/offerStates';
import type { Page } from '../rules/paging';
import type { Inbox, Offer } from '../rules/views';
import { api, BY_CURSOR, type PageParam, PRIVATE, TAGS } from './api';

/** For what another member can change while it is on screen. */
export const LIVE = { pollingInterval: 20_000, skipPollingIfUnfocused: true, refetchOnFocus: true };

export const offersApi = api.injectEndpoints({
  endpoints: build => ({
    offers: build.infiniteQuery<Page<Offer>, OfferBox, PageParam>({
      ...PRIVATE,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: '/me/offers',
        query: { box: queryArg, cursor: pageParam || undefined },
      }),
      providesTags: ['Offers'],
    }),
    inbox: build.query<Inbox, void>({ ...PRIVATE, query: () => ({ path: '/me/inbox' }), providesTags: ['Offers'] }),
    // Tags are invalidated after a refusal too, so the loser of a race sees the present state.
    sendOffer: build.mutation<Offer, { adId: string; body: object }>({
      query: ({ adId, body }) => ({ method: 'POST', path: `/ads/${adId}/offers`, body }),
      invalidatesTags: ['Ad', 'Offers'],
    }),
    answerOffer: build.mutation<Offer, { offer: Offer; action: OfferAction }>({
      query: ({ offer, action }) => ({
        method: 'POST',
        path: `/offers/${offer.id}/${action}`,
        body: { from: offer.status },
      }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const { useOffersInfiniteQuery, useInboxQuery, useSendOfferMutation, useAnswerOfferMutation } = offersApi;
