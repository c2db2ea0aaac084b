import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { callerReader } from '#server/features/members/sessions';
import { invalid, Refusal } from '#server/infra/errors';
import { bearerToken, PUBLIC } from '#server/infra/http/access';
import { JPEG, type Api } from '#server/infra/http/api';
import { discardInTurns } from '#server/infra/http/discard';
import { hourly } from '#server/infra/http/rateLimits';
import { photoView } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Decoders } from './Decoders';
import { readPhoto, savePhoto } from './store';
import { Uploads } from './Uploads';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const PHOTO_FORM = { consumes: ['multipart/form-data'], body: z.object({ photo: z.file() }) };

export async function photoRoutes(api: Api, dataDir: string, decoders: Decoders): Promise<void> {
  await api.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8, fieldSize: 1024 } });
  const uploads = new Uploads(dataDir, decoders);

  api.post(
    '/photos',
    {
      config: { ...hourly(2_000), documented: PHOTO_FORM },
      schema: { response: { 201: photoView } },
      onError: async request => discardInTurns(request.raw),
    },
    async (request, reply) => {
      const files = await uploads.process(request.memberId, photoChunks(request));
      return reply.status(201).send(await savePhoto(request.context, request.memberId, files));
    },
  );

  for (const [path, size] of [
    ['/photos/:id', 'image'],
    ['/photos/:id/thumbnail', 'thumbnail'],
  ] as const) {
    api.get(
      path,
      { config: PUBLIC, schema: { params: z.object({ id: z.string() }), response: JPEG } },
      async (request, reply) => {
        const { context } = request;
        // The token is looked at only for a photo that is not public.
        const { bytes, isPublic } = await readPhoto(context, request.params.id, size, () =>
          callerReader(context)(bearerToken(request)),
        );
        // Private, so that no shared cache keeps serving a photo that was taken down.
        if (isPublic) reply.header('cache-control', 'private, max-age=86400');
        return reply.type('image/jpeg').send(bytes);
      },
    );
  }
}

async function* photoChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  const tooLarge = new Refusal(413, 'invalid.photoTooLarge', { photo: 'invalid.photoTooLarge' });
  const malformed = invalid({ photo: 'refusal.photoField' });
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge;
  // The parser would wait for ever for a request that was cut off before it began to listen.
  if (request.raw.destroyed) throw malformed;
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'photo') throw malformed;
  try {
    yield* part.file;
  } catch {
    throw malformed;
  }
  if (part.file.truncated) throw tooLarge;
}
