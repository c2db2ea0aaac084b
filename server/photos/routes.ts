import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import * as z from 'zod';
import { LIMITS, PHOTO_TOO_LARGE } from '../../src/utils/rules/limits';
import { photoView } from '../../src/utils/rules/views';
import type { Context } from '../context';
import { codeOf, invalid, Refusal } from '../errors';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import { RATES } from '../http/rateLimits';
import { processPhoto } from './process';
import { readPhoto, savePhoto } from './store';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const DECODERS = 2;

export async function photoRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8, fieldSize: 1024 } });
  // A decoded photo can take hundreds of megabytes, so uploads take turns.
  const inTurn = pLimit(DECODERS);

  api.post('/photos', { config: RATES.upload, schema: { response: { 201: photoView } } }, async (request, reply) => {
    const bytes = await uploadedBytes(request);
    return reply.status(201).send(await savePhoto(context, request.memberId, await inTurn(processPhoto, bytes)));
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
