import type { FastifyInstance } from 'fastify';
import { PUBLIC } from '#server/infra/http/access';
import { SITE } from '#src/utils/rules/core/site';

// What a browser needs to install the web app, and to show its push.

const ICON_SIZES = [192, 512];

export function installationRoutes(app: FastifyInstance): void {
  app.get('/manifest.webmanifest', { config: PUBLIC }, ({ context: { t } }, reply) =>
    reply
      .type('application/manifest+json')
      .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
      .send({
        id: '/',
        name: SITE.name,
        description: t('site.purpose'),
        lang: t.language,
        start_url: '/',
        display: 'standalone',
        theme_color: '#5B3DE0',
        background_color: '#F7F7FA',
        icons: ICON_SIZES.flatMap(size =>
          ['any', 'maskable'].map(purpose => ({
            src: `/icons/${purpose}-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose,
          })),
        ),
      }),
  );

  app.get<{ Params: { file: string } }>('/icons/:file(^[\\w-]+\\.png$)', { config: PUBLIC }, (request, reply) =>
    reply.sendFile(`icons/${request.params.file}`, { maxAge: '1d' }),
  );

  // At the root, since a service worker reaches no further than its own folder.
  app.get('/sw.js', { config: PUBLIC }, (_request, reply) =>
    reply.header('vary', 'accept-encoding').sendFile('sw.js', { maxAge: 0 }),
  );
}
