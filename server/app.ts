import Fastify, { type FastifyInstance, type RouteOptions } from 'fastify';
import * as z from 'zod';
import { metaView } from '../src/utils/rules/views';
import type { Context } from './context';
import { demoRoutes } from './demo/routes';
import { adRoutes } from './features/ads/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { adChangeRoutes } from './features/deals/adRoutes';
import { offerRoutes } from './features/deals/routes';
import { memberRoutes } from './features/members/routes';
import { memberOfToken } from './features/members/sessions';
import { sendPage, serveWebApp } from './features/pages/webApp';
import { photoRoutes } from './features/photos/routes';
import { placeRoutes } from './features/places/routes';
import { privacyRoutes } from './features/privacy/routes';
import { searchRoutes } from './features/search/routes';
import { Refusal } from './infra/errors';
import { guardRoutes, PUBLIC } from './infra/http/access';
import { withZod } from './infra/http/api';
import { errorHandler } from './infra/http/errorHandler';
import { limitRates } from './infra/http/rateLimits';

const BODY_BYTES = 64 * 1024;

interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  onRoute?: (route: RouteOptions) => void;
}

export async function buildApp(context: Context, { webRoot, onRoute }: AppOptions = {}): Promise<FastifyInstance> {
  const { demo, mailgun, trustProxy } = context.settings;
  const onError = errorHandler(context);
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    frameworkErrors: onError,
  });
  const api = withZod(app);

  app.setErrorHandler(onError);
  app.setNotFoundHandler((request, reply) => {
    if (webRoot && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return sendPage(reply.status(404));
    throw new Refusal(404, 'There is no such route');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  guardRoutes(app, token => memberOfToken(context, token));
  await limitRates(app);

  api.get('/health', { config: PUBLIC, schema: { response: { 200: z.object({ status: z.string() }) } } }, async () => ({
    status: 'ok',
  }));
  api.get('/meta', { config: PUBLIC, schema: { response: { 200: metaView } } }, async () => ({
    demo,
    mailInTerminal: !mailgun,
  }));
  memberRoutes(api, context);
  placeRoutes(api, context);
  catalogueRoutes(api, context);
  adRoutes(api, context);
  adChangeRoutes(api, context);
  offerRoutes(api, context);
  privacyRoutes(api, context);
  await searchRoutes(api, context);
  await photoRoutes(api, context);
  if (demo) demoRoutes(api, context);
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
