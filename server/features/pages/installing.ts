import type { FastifyInstance, FastifyReply } from 'fastify';
import { PUBLIC } from '#server/infra/http/access';
import { iconPath } from '#src/utils/rules/core/site';
import { ICON_SIZES, type OwnIcons } from './ownIcons';
import { DEFAULT_PICTURE } from './previews/preview';

// What a browser needs to install the web app, and to show its push.

export function installationRoutes(app: FastifyInstance, icons: OwnIcons): void {
  app.get('/manifest.webmanifest', { config: PUBLIC }, ({ context: { t, settings } }, reply) =>
    reply
      .type('application/manifest+json')
      .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
      .send({
        id: '/',
        name: settings.siteName,
        description: t('site.purpose'),
        lang: t.language,
        start_url: '/',
        display: 'standalone',
        theme_color: '#5B3DE0',
        background_color: '#F7F7FA',
        icons: ICON_SIZES.flatMap(size =>
          (['any', 'maskable'] as const).map(purpose => ({
            src: iconPath(purpose, size),
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose,
          })),
        ),
      }),
  );

  function sendPicture(reply: FastifyReply, path: string): FastifyReply {
    const own = icons.get(path);
    return own
      ? reply.type('image/png').header('cache-control', 'public, max-age=86400').send(own)
      : reply.sendFile(path, { maxAge: '1d' });
  }
  app.get<{ Params: { file: string } }>('/icons/:file(^[\\w-]+\\.png$)', { config: PUBLIC }, (request, reply) =>
    sendPicture(reply, `/icons/${request.params.file}`),
  );
  app.get(DEFAULT_PICTURE, { config: PUBLIC }, (_request, reply) => sendPicture(reply, DEFAULT_PICTURE));

  // At the root, since a service worker reaches no further than its own folder.
  app.get('/sw.js', { config: PUBLIC }, (_request, reply) =>
    reply.header('vary', 'accept-encoding').sendFile('sw.js', { maxAge: 0 }),
  );
}
