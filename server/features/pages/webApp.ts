import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '#server/context';
import type { SearchEngine } from '#server/features/search/engine';
import { PUBLIC } from '#server/infra/http/access';
import { idParams } from '#server/infra/http/api';
import { reportFailure } from '#server/infra/http/errorHandler';
import { PAGE_PATHS, pageMeantBy } from '#src/utils/rules/core/pagePaths';
import { installationRoutes } from './installing';
import type { OwnIcons } from './ownIcons';
import { unlisted, type Preview } from './previews/preview';
import { previewOf } from './previews/screens';
import { writePage } from './shell';

const PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    // The operator's banner can live anywhere.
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
  vary: 'accept-language',
  'content-type': 'text/html; charset=utf-8',
};
const RETRY_AFTER_SECONDS = 30;

export async function sendPage(
  context: Context,
  root: string,
  reply: FastifyReply,
  preview: Preview = unlisted(context),
  screen?: string,
): Promise<FastifyReply> {
  const page = await writePage(context, root, preview, screen);
  return reply.headers(PAGE_HEADERS).send(page);
}

export async function serveWebApp(
  app: FastifyInstance,
  root: string,
  engine: SearchEngine,
  icons: OwnIcons,
): Promise<void> {
  await app.register(staticFiles, { root, serve: false, preCompressed: true });

  for (const screen of Object.keys(PAGE_PATHS) as (keyof typeof PAGE_PATHS)[]) {
    app.get<{ Params: { id?: string }; Querystring: Record<string, unknown> }>(
      PAGE_PATHS[screen],
      { config: PUBLIC },
      async (request, reply) => {
        const meant = pageMeantBy(request.url);
        if (meant) return reply.redirect(meant, 301);

        const { context } = request;
        const { id } = idParams.parse({ id: request.params.id ?? '' });
        const query = /\?.*/.exec(request.url)?.[0] ?? '';
        // Whatever the status, the app comes too: a paused ad opens for its seller, and an outage has its own screen.
        const preview = await previewOf(context, engine, screen, id, request.query).catch(
          (error: FastifyError): Preview => {
            if (reportFailure(context, request, error).status === 404) reply.status(404);
            else reply.status(503).header('retry-after', RETRY_AFTER_SECONDS);
            // An outage must not take a page out of a search engine.
            return { ...unlisted(context), isIndexed: reply.statusCode === 503 };
          },
        );
        // Only a game that was merged into another has another path.
        if (preview.path && preview.path !== PAGE_PATHS[screen].replace(':id', String(id)))
          return reply.redirect(preview.path + query, 301);
        return sendPage(context, root, reply, preview, screen);
      },
    );
  }

  installationRoutes(app, icons);

  // A file's name holds a hash of its content, so it can be cached for good.
  app.get<{ Params: { file: string } }>('/assets/:file(^[\\w-][\\w.-]*$)', { config: PUBLIC }, (request, reply) =>
    reply
      .header('vary', 'accept-encoding')
      .sendFile(path.posix.join('assets', request.params.file), { maxAge: '1y', immutable: true }),
  );
}
