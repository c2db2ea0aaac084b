import * as z from 'zod';
import type { Context } from '#server/context';
import { idParams, NO_CONTENT, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { cardView } from '#src/utils/rules/ad/cardViews';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { wishChanges, wishInput } from '#src/utils/rules/wish/wishInput';
import { alertView, wishView, type WishlistItem } from '#src/utils/rules/wish/wishViews';
import { listAlerts } from './alertLog';
import { alertMissed, listWishedAds, toWishlistItems } from './onSale';
import { addWish, changeWish, findWish, removeWish, wishesOf, type WishRow } from './wishes';

const paged = z.object({ cursor: cursorField });
const oneItem = { params: idParams, response: { 200: wishView } };

async function itemOf(context: Context, wish: WishRow): Promise<WishlistItem> {
  return (await toWishlistItems(context, wish.userId, [wish]))[0];
}

export function wishlistRoutes(api: Api): void {
  api.get('/me/wishlist', { schema: { response: { 200: pageView(wishView) } } }, async ({ context, memberId }) => ({
    items: await toWishlistItems(context, memberId, await wishesOf(context, memberId)),
    nextCursor: null,
  }));

  api.post(
    '/me/wishlist',
    { config: WRITE_RATE, schema: { body: wishInput, response: { 201: wishView } } },
    async ({ context, memberId, body }, reply) => {
      const wish = await addWish(context, memberId, body);
      if (body.createdAt && wish.alertsOn) await alertMissed(context, wish);
      return reply.status(201).send(await itemOf(context, wish));
    },
  );

  api.get('/me/wishlist/:id', { schema: oneItem }, async ({ context, memberId, params }) =>
    itemOf(context, await findWish(context, memberId, params.id)),
  );

  api.patch(
    '/me/wishlist/:id',
    { config: WRITE_RATE, schema: { ...oneItem, body: wishChanges } },
    async ({ context, memberId, params, body }) =>
      itemOf(context, await changeWish(context, memberId, params.id, body)),
  );

  api.delete(
    '/me/wishlist/:id',
    { config: WRITE_RATE, schema: { params: idParams, response: NO_CONTENT } },
    async ({ context, memberId, params }, reply) => {
      await removeWish(context, memberId, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/me/wishlist/:id/ads',
    { schema: { params: idParams, querystring: paged, response: { 200: pageView(cardView) } } },
    async ({ context, memberId, params, query }) =>
      listWishedAds(context, await findWish(context, memberId, params.id), query.cursor),
  );

  api.get(
    '/me/alerts',
    { schema: { querystring: paged, response: { 200: pageView(alertView) } } },
    ({ context, memberId, query }) => listAlerts(context, memberId, query.cursor),
  );
}
