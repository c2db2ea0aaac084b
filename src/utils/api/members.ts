import type { RatingInput } from '../rules/ratingInput';
import type { Offer } from '../rules/views';
import { api, TAGS } from './api';

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    // Tags are invalidated after a refusal too, so a rating whose answer was lost shows up.
    rateDeal: build.mutation<Offer, { offerId: string; body: RatingInput }>({
      query: ({ offerId, body }) => ({ method: 'POST', path: `/offers/${offerId}/rating`, body }),
      invalidatesTags: TAGS.filter(tag => tag !== 'Search'),
    }),
  }),
});

export const { useRateDealMutation } = membersApi;
