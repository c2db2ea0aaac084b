import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { OFFER_TRANSITIONS, type OfferAction } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { appT } from '#src/utils/text/appLanguage';
import { api, PRIVATE, TAGS } from './api';
import type { ApiError, ApiRequest } from './http';

/** Every action but a counter, which has terms of its own. */
export type AnswerAction = Exclude<OfferAction, 'counter'>;

type Send = (request: ApiRequest) => ReturnType<BaseQueryFn<ApiRequest, unknown, ApiError>>;

/** An action whose answer was lost, or that is repeated after that, has succeeded if the offer is as it would leave it. */
async function act(
  send: Send,
  offer: Offer,
  action: OfferAction,
  body: object,
): Promise<{ data: null } | { error: ApiError }> {
  const { error } = await send({ method: 'POST', path: `/offers/${offer.id}/${action}`, body });
  if (!error) return { data: null };
  if (error.status !== 0 && error.status !== 409) return { error };
  const now = (await send({ path: `/offers/${offer.id}` })).data as Offer | undefined;
  if (now?.status === OFFER_TRANSITIONS[action].to && !now.endedBecause) return { data: null };
  return { error: now || error.status !== 0 ? error : { ...error, message: appT()('offer.noAnswer') } };
}

const STEP_METHODS = { meeting: 'PUT', address: 'PUT', shipment: 'POST', confirm: 'POST', dispute: 'POST' } as const;

const offersApi = api.injectEndpoints({
  endpoints: build => ({
    offer: build.query<Offer, string>({
      ...PRIVATE,
      query: id => ({ path: `/offers/${id}` }),
      providesTags: ['Offers'],
    }),
    // Tags are invalidated after a refusal too, so the loser of a race sees the present state.
    sendOffer: build.mutation<Offer, { adId: string; body: object }>({
      query: ({ adId, body }) => ({ method: 'POST', path: `/ads/${adId}/offers`, body }),
      invalidatesTags: ['Ad', 'MyAds', 'Offers'],
    }),
    answerOffer: build.mutation<null, { offer: Offer; action: AnswerAction }>({
      queryFn: ({ offer, action }, _store, _options, send) => act(send, offer, action, { from: offer.status }),
      invalidatesTags: TAGS,
    }),
    // The server takes each of these twice without harm, so a lost answer only needs another tap.
    takeStep: build.mutation<Offer, { id: string; step: keyof typeof STEP_METHODS; body?: object }>({
      query: ({ id, step, body }) => ({ method: STEP_METHODS[step], path: `/offers/${id}/${step}`, body }),
      invalidatesTags: TAGS,
    }),
    counterOffer: build.mutation<null, { offer: Offer; body: object }>({
      queryFn: ({ offer, body }, _store, _options, send) => act(send, offer, 'counter', body),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useTakeStepMutation,
  useOfferQuery,
  useSendOfferMutation,
  useAnswerOfferMutation,
  useCounterOfferMutation,
} = offersApi;
