import * as z from 'zod';
import { idParams, type Api } from '#server/infra/http/api';
import { MY_AD_TABS } from '#src/utils/rules/ad/adStates';
import { adCountView, adView, publicationView } from '#src/utils/rules/ad/adViews';
import { myAdsView, offerableAdsView } from '#src/utils/rules/ad/cardViews';
import { idField, oneOf, platformField, saying } from '#src/utils/rules/core/fields';
import { cursorField } from '#src/utils/rules/core/paging';
import { queryText, viewerQuery } from '#src/utils/rules/search/searchInput';
import { listMyAds } from './myAds';
import { listOfferableAds } from './offerable';
import { readAd } from './read';
import { countAdsAt, findPublished } from './store';

export const idempotencyKey = z
  .string(saying('refusal.idempotencyKey'))
  .max(200, saying('invalid.tooLong', { max: 200 }));
export const placeIdField = idField('refusal.placeId');
const myAdsQuery = z.object({
  status: oneOf(MY_AD_TABS).default('active'),
  q: queryText,
  cursor: cursorField,
});
const offerableQuery = z
  .object({
    gameId: idField('invalid.gameId').optional(),
    platformId: platformField.optional(),
  })
  .refine(query => query.gameId || !query.platformId, { path: ['gameId'], message: saying('refusal.platformAlone') });

export const oneAd = { params: idParams, response: { 200: adView } };

export function adRoutes(api: Api): void {
  api.get(
    '/me/ads',
    { schema: { querystring: myAdsQuery, response: { 200: myAdsView } } },
    ({ context, memberId, query }) => listMyAds(context, memberId, query),
  );

  api.get(
    '/ads/:id',
    { config: { access: 'optional' }, schema: { ...oneAd, querystring: viewerQuery } },
    ({ context, params, memberId, query }) => readAd(context, params.id, memberId, query.position),
  );

  api.get(
    '/me/ads/count',
    { schema: { querystring: z.object({ placeId: placeIdField }), response: { 200: adCountView } } },
    ({ context, memberId, query }) => countAdsAt(context, memberId, query.placeId),
  );

  api.get(
    '/me/ads/offerable',
    { schema: { querystring: offerableQuery, response: { 200: offerableAdsView } } },
    async ({ context, memberId, query }) => ({ items: await listOfferableAds(context, memberId, query) }),
  );

  api.get(
    '/me/ads/published',
    { schema: { querystring: z.object({ key: idempotencyKey }), response: { 200: publicationView } } },
    async ({ context, memberId, query }) => ({
      adId: (await findPublished(context, memberId, query.key))?.toString() ?? null,
    }),
  );
}
