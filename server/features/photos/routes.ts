import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import * as z from 'zod';
import { LIMITS, PHOTO_TOO_LARGE } from '../../../src/utils/rules/limits';
import { photoView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { codeOf, invalid, Refusal } from '../../infra/errors';
import { PUBLIC } from '../../infra/http/access';
import type { Api } from '../../infra/http/api';
import { hourly } from '../../infra/http/rateLimits';
import { processPhoto } from './process';
import { readPhoto, savePhoto } from './store';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const DECODERS = 2;
/** For each member, since a waiting upload is held in memory. */
const UPLOADS_AT_ONCE = 16;

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8, fieldSize: 1024 } });
  // A decoded photo can take hundreds of megabytes, so uploads take turns.
  const inTurn = pLimit(DECODERS);
  const uploading: number[] = [];

  api.post('/photos', { config: hourly(2_000), schema: { response: { 201: photoView } } }, async (request, reply) => {
    const { memberId } = request;
    if (uploading.filter(id => id === memberId).length >= UPLOADS_AT_ONCE)
      throw new Refusal(429, `Upload ${UPLOADS_AT_ONCE} photos at a time at most`);
    uploading.push(memberId);
    try {
      const photo = await inTurn(processPhoto, await uploadedBytes(request));
      reply.status(201);
      return await savePhoto(context, memberId, photo);
    } finally {
      uploading.splice(uploading.indexOf(memberId), 1);
    }
  });

  for (const [path, size] of [
    ['/photos/:id', 'image'],
    ['/photos/:id/thumbnail', 'thumbnail'],
  ] as const) {
    api.get(path, { config: PUBLIC, schema: { params: z.object({ id: z.string() }) } }, async ({ params }, reply) => {
      const bytes = await readPhoto(context, params.id, size);
      // Private, so that no shared cache keeps serving a photo that was taken down.
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(bytes);
    });
  }
}

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const tooLarge = new Refusal(413, PHOTO_TOO_LARGE, { photo: PHOTO_TOO_LARGE });
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge;
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') return await part.toBuffer();
  } catch (error) {
    if (codeOf(error) === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
  }
  throw invalid({ photo: 'Send one file in the multipart field “photo”' });
}
