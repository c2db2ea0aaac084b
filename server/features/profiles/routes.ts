import * as z from 'zod';
import { listRatings } from '#server/features/ratings/listRatings';
import { idParams, type Api } from '#server/infra/http/api';
import { cardView, listingView } from '#src/utils/rules/ad/cardViews';
import { idField, saying } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { memberView, ratingView } from '#src/utils/rules/member/memberViews';
import { positionFields, positionOf } from '#src/utils/rules/search/searchInput';
import { listListings } from './listings';
import { listActiveAds, readMember } from './read';

const pageQuery = z.object({ cursor: cursorField });
const listingQuery = pageQuery.extend({
  ids: z
    .string(saying('invalid.adId'))
    .transform(list => list.split(','))
    .pipe(
      z
        .array(idField('invalid.adId'))
        .max(LIMITS.gamesOnOneSide, saying('invalid.tooManyGames', { max: LIMITS.gamesOnOneSide })),
    )
    .optional(),
  wished: z.stringbool(saying('invalid.boolean')).optional(),
});
// A token lets members see their own page before it is public, and applies their blocks.
const config = { access: 'optional' } as const;

export function profileRoutes(api: Api): void {
  api.get(
    '/members/:id',
    { config, schema: { params: idParams, response: { 200: memberView } } },
    ({ context, params, memberId }) => readMember(context, params.id, memberId),
  );

  api.get(
    '/members/:id/ads',
    {
      config,
      schema: {
        params: idParams,
        querystring: pageQuery.extend(positionFields),
        response: { 200: pageView(cardView) },
      },
    },
    async ({ context, params, memberId, query }) => {
      if ((await readMember(context, params.id, memberId)).isBlocked) return { items: [], nextCursor: null };
      return listActiveAds(context, params.id, positionOf(query.lat, query.lng), query.cursor);
    },
  );

  api.get(
    '/members/:id/listings',
    { config, schema: { params: idParams, querystring: listingQuery, response: { 200: pageView(listingView) } } },
    async ({ context, params, memberId, query }) => {
      if ((await readMember(context, params.id, memberId)).isBlocked) return { items: [], nextCursor: null };
      return listListings(context, params.id, memberId, query);
    },
  );

  api.get(
    '/members/:id/ratings',
    { config, schema: { params: idParams, querystring: pageQuery, response: { 200: pageView(ratingView) } } },
    async ({ context, params, memberId, query }) => {
      await readMember(context, params.id, memberId);
      return listRatings(context, params.id, query.cursor);
    },
  );
}
