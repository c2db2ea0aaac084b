import * as z from 'zod';
import { readAd } from '#server/features/ads/read';
import { idempotencyKey, oneAd, placeIdField } from '#server/features/ads/routes';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { idParams, NO_CONTENT, type Api } from '#server/infra/http/api';
import { hourly, WRITE_RATE } from '#server/infra/http/rateLimits';
import { adEdit, adInput, priceChange, severalAds } from '#src/utils/rules/ad/adInput';
import { adView } from '#src/utils/rules/ad/adViews';
import { severalChangedView } from '#src/utils/rules/ad/cardViews';
import { saleInput } from '#src/utils/rules/offer/offerInput';
import { followSeller } from './followSeller';
import { changeOwnAd, changeOwnAds, changePrice, editAd, publishAd, sellAd } from './ownAds';
import { renewExpiredAds } from './renewAds';

const publishHeaders = z.looseObject({ 'idempotency-key': idempotencyKey.optional() });

export function sellingRoutes(api: Api): void {
  api.post(
    '/me/ads/move',
    { config: WRITE_RATE, schema: { body: z.object({ fromPlaceId: placeIdField }), response: NO_CONTENT } },
    async ({ context, memberId, body }, reply) => {
      await followSeller(context, memberId, body.fromPlaceId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/ads/renew',
    { config: WRITE_RATE, schema: { response: NO_CONTENT } },
    async ({ context, memberId }, reply) => {
      await renewExpiredAds(context, memberId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/ads',
    { config: WRITE_RATE, schema: { headers: publishHeaders, body: adInput, response: { 200: adView, 201: adView } } },
    async ({ context, memberId, body, headers }, reply) => {
      const { id, created } = await publishAd(context, memberId, body, headers['idempotency-key'] || undefined);
      return reply.status(created ? 201 : 200).send(await readAd(context, id, memberId));
    },
  );

  api.put(
    '/ads/:id',
    { config: WRITE_RATE, schema: { ...oneAd, body: adEdit } },
    async ({ context, params, memberId, body: { updatedAt, ...input } }) => {
      await editAd(context, params.id, memberId, input, updatedAt);
      return readAd(context, params.id, memberId);
    },
  );

  api.put(
    '/ads/:id/price',
    { config: WRITE_RATE, schema: { ...oneAd, body: priceChange } },
    async ({ context, params, memberId, body }) => {
      await changePrice(context, params.id, memberId, body.price);
      return readAd(context, params.id, memberId);
    },
  );
  api.post(
    '/me/ads/change',
    { config: hourly(200), schema: { body: severalAds, response: { 200: severalChangedView } } },
    ({ context, memberId, body }) => changeOwnAds(context, body.ids, memberId, body.action),
  );
  api.delete(
    '/ads/:id',
    { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { params: idParams, response: NO_CONTENT } },
    async ({ context, params, memberId }, reply) => {
      await changeOwnAd(context, params.id, memberId, 'delete');
      return reply.status(204).send();
    },
  );

  api.post(
    '/ads/:id/sold',
    { config: WRITE_RATE, schema: { ...oneAd, body: saleInput } },
    async ({ context, params, memberId, body }) => {
      await sellAd(context, params.id, memberId, body.offerId, body.seenOfferId);
      return readAd(context, params.id, memberId);
    },
  );

  for (const action of ['pause', 'resume'] as const) {
    api.post(`/ads/:id/${action}`, { config: WRITE_RATE, schema: oneAd }, async ({ context, params, memberId }) => {
      await changeOwnAd(context, params.id, memberId, action);
      return readAd(context, params.id, memberId);
    });
  }
}
