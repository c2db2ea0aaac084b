import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { PAGE_PATHS } from '../../../src/utils/rules/pagePaths';
import { PUBLIC } from '../../infra/http/access';

const PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // Catalogue art lives wherever the imported catalogue says.
    "img-src 'self' https: http: data: blob:",
    "connect-src 'self' blob:",
    'frame-src https://www.youtube-nocookie.com',
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'strict-origin-when-cross-origin',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-cache',
};

export function sendPage(reply: FastifyReply): FastifyReply {
  return reply.headers(PAGE_HEADERS).sendFile('index.html', { cacheControl: false });
}

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, { root, serve: false, preCompressed: true });
  for (const page of Object.values(PAGE_PATHS)) app.get(page, { config: PUBLIC }, (_request, reply) => sendPage(reply));

  // A file's name holds a hash of its content, so it can be cached for good.
  app.get<{ Params: { file: string } }>('/assets/:file(^[\\w-][\\w.-]*$)', { config: PUBLIC }, (request, reply) =>
    reply
      .header('vary', 'accept-encoding')
      .sendFile(path.posix.join('assets', request.params.file), { maxAge: '1y', immutable: true }),
  );
}
