import * as z from 'zod';
import { adInput } from '../../../src/utils/rules/adInput';
import { MY_AD_TABS } from '../../../src/utils/rules/adStates';
import { idField } from '../../../src/utils/rules/fields';
import { cursorField, pageView } from '../../../src/utils/rules/paging';
import { viewerQuery } from '../../../src/utils/rules/searchInput';
import { adCountView, adView, myCardView, publicationView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { type Api, idParams, NO_CONTENT } from '../../infra/http/api';
import { WRITE_RATE } from '../../infra/http/rateLimits';
import { countAdsAt, followSeller } from './followSeller';
import { listMyAds, readAd } from './read';
import { findPublished } from './store';
import { publishAd } from './write';

const idempotencyKey = z.string('Give an idempotency key').max(200, 'Use 200 characters at most');
const publishHeaders = z.looseObject({ 'idempotency-key': idempotencyKey.optional() });
const placeId = idField('Give the id of a place');
const myAdsQuery = z.object({
  status: z.enum(MY_AD_TABS, `Use one of: ${MY_AD_TABS.join(', ')}`).default('active'),
  cursor: cursorField,
});

export const oneAd = { params: idParams, response: { 200: adView } };

export function adRoutes(api: Api, context: Context): void {
  api.get(
    '/me/ads',
    { schema: { querystring: myAdsQuery, response: { 200: pageView(myCardView) } } },
    ({ memberId, query }) => listMyAds(context, memberId, query.status, query.cursor),
  );

  api.get(
    '/ads/:id',
    { config: { access: 'optional' }, schema: { ...oneAd, querystring: viewerQuery } },
    ({ params, memberId, query }) => readAd(context, params.id, memberId, query.position),
  );

  api.get(
    '/me/ads/count',
    { schema: { querystring: z.object({ placeId }), response: { 200: adCountView } } },
    ({ memberId, query }) => countAdsAt(context, memberId, query.placeId),
  );

  api.get(
    '/me/ads/published',
    { schema: { querystring: z.object({ key: idempotencyKey }), response: { 200: publicationView } } },
    async ({ memberId, query }) => ({ adId: (await findPublished(context, memberId, query.key))?.toString() ?? null }),
  );

  api.post(
    '/me/ads/move',
    { config: WRITE_RATE, schema: { body: z.object({ fromPlaceId: placeId }), response: NO_CONTENT } },
    async ({ memberId, body }, reply) => {
      await followSeller(context, memberId, body.fromPlaceId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/ads',
    { config: WRITE_RATE, schema: { headers: publishHeaders, body: adInput, response: { 200: adView, 201: adView } } },
    async ({ memberId, body, headers }, reply) => {
      const { id, created } = await publishAd(context, memberId, body, headers['idempotency-key'] || undefined);
      return reply.status(created ? 201 : 200).send(await readAd(context, id, memberId));
    },
  );
}
