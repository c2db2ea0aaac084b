import type { Card, Listing } from '#src/utils/rules/ad/cardViews';
import type { Page } from '#src/utils/rules/core/paging';
import type { Member, Rating } from '#src/utils/rules/member/memberViews';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import type { RatingInput } from '#src/utils/rules/offer/ratingInput';
import type { Position } from '#src/utils/rules/place/distance';
import { api, BY_CURSOR, PRIVATE, TAGS, type PageParam } from './api';

const pathOf = (id: string): string => `/members/${encodeURIComponent(id)}`;

/** A member's page goes stale when an ad does, since an ad shows the same record. */
const LIKE_AN_AD = { ...PRIVATE, providesTags: ['Ad'] } as const;

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    member: build.query<Member, string>({ ...LIKE_AN_AD, query: id => ({ path: pathOf(id) }) }),
    memberAds: build.infiniteQuery<Page<Card>, { id: string; position: Position | null }, PageParam>({
      ...LIKE_AN_AD,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: { id, position }, pageParam }) => ({
        path: `${pathOf(id)}/ads`,
        query: { lat: position?.lat, lng: position?.lng, cursor: pageParam || undefined },
      }),
    }),
    listings: build.query<Page<Listing>, { id: string; ids?: string; wished?: true }>({
      ...PRIVATE,
      providesTags: ['Ad', 'Wishlist'],
      query: ({ id, ...query }) => ({ path: `${pathOf(id)}/listings`, query }),
    }),
    allListings: build.infiniteQuery<Page<Listing>, string, PageParam>({
      ...LIKE_AN_AD,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: `${pathOf(queryArg)}/listings`,
        query: { cursor: pageParam || undefined },
      }),
    }),
    memberRatings: build.infiniteQuery<Page<Rating>, string, PageParam>({
      ...LIKE_AN_AD,
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        path: `${pathOf(queryArg)}/ratings`,
        query: { cursor: pageParam || undefined },
      }),
    }),
    // Tags are invalidated after a refusal too, so a rating whose answer was lost shows up.
    rateDeal: build.mutation<Offer, { offerId: string; body: RatingInput }>({
      query: ({ offerId, body }) => ({ method: 'POST', path: `/offers/${offerId}/rating`, body }),
      invalidatesTags: TAGS.filter(tag => tag !== 'Search'),
    }),
  }),
});

export const {
  useListingsQuery,
  useAllListingsInfiniteQuery,
  useMemberQuery,
  useMemberAdsInfiniteQuery,
  useMemberRatingsInfiniteQuery,
  useRateDealMutation,
} = membersApi;
