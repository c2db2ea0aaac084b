import Fastify, { type FastifyBaseLogger, type FastifyInstance, type RouteOptions } from 'fastify';
import type { Logger } from 'pino';
import * as z from 'zod';
import { version } from '#server/infra/version';
import { pageMeantBy } from '#src/utils/rules/core/pagePaths';
import { iconPath } from '#src/utils/rules/core/site';
import { metaView } from '#src/utils/rules/core/siteViews';
import type { Context } from './context';
import { adRoutes } from './features/ads/routes';
import { blockRoutes } from './features/blocks/routes';
import { pictureRoutes } from './features/catalogue/pictures/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { Presence } from './features/conversations/Presence';
import { conversationRoutes } from './features/conversations/routes';
import { gameCorrectionRoutes } from './features/curation/correctionRoutes';
import { gameQueueRoutes } from './features/curation/routes';
import { handoverRoutes } from './features/handovers/routes';
import { memberRoutes } from './features/members/routes';
import { callerReader, readCaller } from './features/members/sessions';
import { queueRoutes } from './features/moderation/queue/routes';
import { takedownRoutes } from './features/moderation/takedowns/routes';
import { notificationRoutes } from './features/notifications/routes';
import { Streams } from './features/notifications/Streams';
import { offerRoutes } from './features/offers/routes';
import { crawlingRoutes } from './features/pages/crawling/routes';
import { loadLegalPages } from './features/pages/legal/pages';
import { legalRoutes } from './features/pages/legal/routes';
import { ownBanner } from './features/pages/ownBanner';
import type { OwnIcons } from './features/pages/ownIcons';
import { sendPage, serveWebApp } from './features/pages/webApp';
import { Decoders } from './features/photos/Decoders';
import { photoRoutes } from './features/photos/routes';
import { placeRoutes } from './features/places/routes';
import { priceRoutes } from './features/prices/routes';
import { privacyRoutes } from './features/privacy/routes';
import { profileRoutes } from './features/profiles/routes';
import { ratingRoutes } from './features/ratings/routes';
import { reportRoutes } from './features/reports/routes';
import type { SearchEngine } from './features/search/engine';
import { engineFor } from './features/search/engineFor';
import { searchRoutes } from './features/search/routes';
import { sellingRoutes } from './features/selling/routes';
import { swapRoutes } from './features/swaps/routes';
import { wishlistRoutes } from './features/wishlist/routes';
import { savedRoutes } from './features/wishlist/savedRoutes';
import { unsubscribeRoutes } from './features/wishlist/unsubscribe';
import { isAnswering } from './infra/db/health';
import { Refusal } from './infra/errors';
import { guardRoutes, PUBLIC } from './infra/http/access';
import { withZod } from './infra/http/api';
import { errorHandler } from './infra/http/errorHandler';
import { RequestLog } from './infra/http/logs';
import { serveOpenApi } from './infra/http/openApi';
import { limitRates } from './infra/http/rateLimits';
import { RecentActivity } from './infra/http/RecentActivity';
import { provideContext } from './infra/http/requestContext';
import type { Metrics } from './infra/metrics/Metrics';
import { vapidKeys } from './infra/push/webPush';
import { hasMailService } from './settings';

const BODY_BYTES = 64 * 1024;

interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  icons?: OwnIcons;
  logger?: Logger;
  metrics?: Metrics;
  onRoute?: (route: RouteOptions) => void;
  /** In place of the one that the settings name. */
  searchEngine?: SearchEngine;
}

export async function buildApp(
  context: Context,
  { webRoot, icons = new Map(), logger, metrics, onRoute, searchEngine }: AppOptions = {},
): Promise<FastifyInstance> {
  const { demo, fcm, siteName, siteIcon, publicUrl, trustProxy, defaultLanguage } = context.settings;
  const legalPages = loadLegalPages(context.settings);
  const search = searchEngine ?? (await engineFor(context));
  const onError = errorHandler(context);
  const app: FastifyInstance = Fastify({
    loggerInstance: logger as FastifyBaseLogger | undefined,
    logController: new RequestLog(),
    // Each request has one line, so none needs a logger of its own.
    childLoggerFactory: parent => parent,
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    frameworkErrors: onError,
  });
  const api = withZod(app);

  app.setErrorHandler(onError);
  app.setNotFoundHandler((request, reply) => {
    if (webRoot && request.method === 'GET') {
      const meant = pageMeantBy(request.url);
      if (meant) return reply.redirect(meant, 301);
      if (request.headers.accept?.includes('text/html')) return sendPage(request.context, webRoot, reply.status(404));
    }
    throw new Refusal(404, 'refusal.noRoute');
  });
  const isSecure = publicUrl?.toLowerCase().startsWith('https:');
  app.addHook('onRequest', (_request, reply, done) => {
    if (isSecure) reply.header('strict-transport-security', 'max-age=31536000');
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  if (metrics) app.addHook('onResponse', async (request, reply) => metrics.countRequest(request, reply));
  if (onRoute) app.addHook('onRoute', onRoute);
  provideContext(app, context, readCaller);
  guardRoutes(app, callerReader(context));
  const activity = await RecentActivity.open(context);
  const streams = new Streams(context);
  const push = { webKey: (await vapidKeys(context.db)).publicKey, hasFcm: fcm !== null };
  await limitRates(app, context, activity);
  await serveOpenApi(app, { title: siteName, version });

  api.get('/health', { config: PUBLIC, schema: { response: { 200: z.object({ status: z.string() }) } } }, async () => {
    if (!(await isAnswering(context.db))) throw new Refusal(503, 'refusal.unhealthy');
    return { status: 'ok' };
  });
  api.get('/meta', { config: PUBLIC, schema: { response: { 200: metaView } } }, async request => ({
    demo,
    defaultLanguage,
    push,
    siteName,
    iconUrl: siteIcon && iconPath('any', 192),
    mailInTerminal: !hasMailService(context.settings),
    banner: ownBanner(request.context),
    termsVersion: legalPages.terms[defaultLanguage].version,
  }));
  legalRoutes(api, legalPages);
  crawlingRoutes(api);
  memberRoutes(api, legalPages.terms[defaultLanguage].version);
  placeRoutes(api);
  catalogueRoutes(api);
  priceRoutes(api);
  adRoutes(api);
  sellingRoutes(api);
  takedownRoutes(api);
  offerRoutes(api);
  conversationRoutes(api, new Presence(context, activity, streams));
  notificationRoutes(api, streams);
  wishlistRoutes(api);
  savedRoutes(api, search);
  await unsubscribeRoutes(api);
  swapRoutes(api);
  ratingRoutes(api);
  reportRoutes(api);
  queueRoutes(api);
  profileRoutes(api);
  handoverRoutes(api);
  blockRoutes(api);
  gameQueueRoutes(api);
  gameCorrectionRoutes(api);
  privacyRoutes(api);
  await searchRoutes(api, context, search);
  const decoders = new Decoders();
  app.addHook('onClose', () => decoders.close());
  await photoRoutes(api, context.settings.dataDir, decoders);
  pictureRoutes(api, context, file => decoders.cataloguePicture(file));
  // Loaded only here, since drawing brings the image library into this process.
  if (demo) (await import('#server/demo/routes')).demoRoutes(api, context);
  if (webRoot) await serveWebApp(app, webRoot, search, icons);
  return app;
}
