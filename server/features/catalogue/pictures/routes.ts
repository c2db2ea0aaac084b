import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '#server/context';
import { findGame } from '#server/features/catalogue/games';
import { notFound } from '#server/infra/errors';
import { PUBLIC } from '#server/infra/http/access';
import { idParams, JPEG, type Api } from '#server/infra/http/api';
import { oneOf, platformField } from '#src/utils/rules/core/fields';
import { PICTURE_SIZES, type PictureSize } from '#src/utils/rules/game/pictureUrls';
import { findPictures, readKept } from './kept';
import { PictureFetcher, type Scale } from './PictureFetcher';
import { coversOf, slotKey, slotsOf, type Slot } from './slots';

/** No request names an address: it names a game, whose row holds them. */
export function pictureRoutes(api: Api, context: Context, scale: Scale): void {
  const fetcher = new PictureFetcher(context, scale);

  async function firstToBeHad(request: FastifyRequest, urls: string[], size: PictureSize): Promise<Buffer | undefined> {
    const rows = await findPictures(context.db, urls);
    for (const [index, url] of urls.entries()) {
      const row = rows[index];
      if (row && row.missingUntil > context.now()) continue;
      const kept = row && (await readKept(context, row, size));
      if (kept) return kept;
      // Waiting for another host is no work of ours, and must not hold up this client's other requests.
      request.visit?.leave();
      const files = await fetcher.fetch(url);
      if (files) return files[size];
    }
  }

  async function send(
    request: FastifyRequest,
    reply: FastifyReply,
    slots: Slot[],
    size: PictureSize,
  ): Promise<FastifyReply> {
    const bytes = await firstToBeHad(
      request,
      slots.flatMap(slot => slot.urls),
      size,
    );
    // Private, so that no shared cache keeps serving a picture that was removed.
    reply.header('cache-control', `private, max-age=${bytes ? 604_800 : 600}`);
    if (!bytes) throw notFound('picture');
    return reply.type('image/jpeg').send(bytes);
  }

  const size = oneOf(PICTURE_SIZES);
  api.get(
    '/games/:id/cover',
    {
      config: PUBLIC,
      schema: {
        params: idParams,
        querystring: z.object({ platform: platformField.optional(), size: size.default('small') }),
        response: JPEG,
      },
    },
    async (request, reply) => {
      const game = await findGame(context.db, request.params.id);
      return send(request, reply, game ? coversOf(game, request.query.platform) : [], request.query.size);
    },
  );
  api.get(
    '/games/:id/pictures/:key',
    {
      config: PUBLIC,
      schema: {
        params: idParams.extend({ key: z.string() }),
        querystring: z.object({ size: size.default('large') }),
        response: JPEG,
      },
    },
    async (request, reply) => {
      const game = await findGame(context.db, request.params.id);
      const slots = game ? slotsOf(game).filter(slot => slotKey(slot) === request.params.key) : [];
      return send(request, reply, slots, request.query.size);
    },
  );
}
