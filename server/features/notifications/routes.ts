import * as z from 'zod';
import { digest } from '#server/features/members/sessions';
import { bearerToken, WHILE_SUSPENDED } from '#server/infra/http/access';
import { NO_CONTENT, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { saying } from '#src/utils/rules/core/fields';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { pushInput } from '#src/utils/rules/member/pushInput';
import { activityView, LIVE_PATH, WISH_LISTS } from '#src/utils/rules/offer/activityViews';
import { listActivity } from './activity';
import { setPushDevice } from './pushDevices';
import { markListSeen } from './seen';
import type { Streams } from './Streams';

const STREAM_HEADERS = {
  'content-type': 'text/event-stream',
  // These two keep proxies from holding events back.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  'x-content-type-options': 'nosniff',
};
const EVENTS = {
  200: { content: { 'text/event-stream': { schema: z.string().describe('An event for each new activity') } } },
};
const resumption = z.looseObject({
  'last-event-id': z
    .string()
    .regex(/^\d{0,15}$/, saying('invalid.value'))
    .optional(),
});

export function notificationRoutes(api: Api, streams: Streams): void {
  api.addHook('preClose', async () => streams.close());

  api.get(
    LIVE_PATH,
    { exposeHeadRoute: false, schema: { headers: resumption, response: EVENTS } },
    async (request, reply) => {
      const { context, memberId, headers } = request;
      const afterId = headers['last-event-id'] ? Number(headers['last-event-id']) : undefined;
      const who = { memberId, tokenHash: digest(bearerToken(request)) };
      await streams.open(context, who, afterId, () => reply.hijack().raw.writeHead(200, STREAM_HEADERS));
      request.visit?.leave();
    },
  );

  api.get(
    '/me/activity',
    { schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(activityView) } } },
    ({ context, memberId, query }) => listActivity(context, memberId, query.cursor),
  );

  const config = { ...WRITE_RATE, ...WHILE_SUSPENDED };
  for (const list of WISH_LISTS)
    api.post(`/me/${list}/seen`, { config, schema: { response: NO_CONTENT } }, async ({ context, memberId }, reply) => {
      await markListSeen(context, memberId, list);
      return reply.status(204).send();
    });

  api.put('/me/push', { config, schema: { body: pushInput, response: NO_CONTENT } }, async (request, reply) => {
    await setPushDevice(request.context, digest(bearerToken(request)), request.body);
    return reply.status(204).send();
  });

  api.delete('/me/push', { config, schema: { response: NO_CONTENT } }, async (request, reply) => {
    await setPushDevice(request.context, digest(bearerToken(request)), null);
    return reply.status(204).send();
  });
}
