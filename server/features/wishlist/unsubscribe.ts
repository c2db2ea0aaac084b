import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { notFound } from '#server/infra/errors';
import { PUBLIC } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';

export function unsubscribePath(token: string): string {
  return `/unsubscribe/${token}`;
}

const HTML = { content: { 'text/html': { schema: z.string() } } };
const options = { config: PUBLIC, schema: { params: z.object({ token: z.string() }), response: { 200: HTML } } };
const TO_WISHLIST = `<a href="${PAGE_PATHS.Wishlist}">Open your wishlist</a>`;

/** Plain pages, so that they need neither the app nor a sign-in. */
function sendPage(reply: FastifyReply, heading: string, body: string, status: number = 200): FastifyReply {
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    )
    .header('referrer-policy', 'no-referrer').send(`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark"><meta name="robots" content="noindex">
<title>${heading} · Game Classifieds</title>
<style>body{font:16px/1.5 system-ui,sans-serif;max-width:420px;margin:15vh auto;padding:0 16px}h1{font-size:26px}
button{font:inherit;font-weight:600;min-height:48px;padding:0 24px;border:0;border-radius:24px;background:#5B3DE0;color:#fff;cursor:pointer}</style>
<main><h1>${heading}</h1>${body}</main></html>`);
}

/** One-click unsubscribe, as in RFC 8058. A GET changes nothing, since mail scanners follow links. */
export async function unsubscribeRoutes(api: Api): Promise<void> {
  await api.register(async (scope: Api) => {
    // Mail providers send either kind of form, and what it says does not matter.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    scope.get(unsubscribePath(':token'), options, async ({ context, params, headers }, reply) => {
      const user = await context.db
        .selectFrom('users')
        .select('id')
        .where('unsubscribeToken', '=', params.token)
        .executeTakeFirst();
      if (user) {
        const form = '<form method="post"><button>Stop the e-mails</button></form>';
        return sendPage(
          reply,
          'Stop wishlist alerts?',
          `<p>Your wishlist stays, and so do e-mails about your offers.</p>${form}`,
        );
      }
      if (!headers.accept?.includes('text/html')) throw notFound('link');
      const why = 'It is incomplete, or its account was deleted. Alerts can also be turned off in the app.';
      return sendPage(reply, 'This link does not work', `<p>${why}</p>${TO_WISHLIST}`, 404);
    });

    scope.post(unsubscribePath(':token'), options, async ({ context, params }, reply) => {
      const update = context.db
        .updateTable('users')
        .set({ emailAlerts: 0 })
        .where('unsubscribeToken', '=', params.token);
      if ((await update.executeTakeFirst()).numUpdatedRows === 0n) throw notFound('link');
      return sendPage(reply, 'Wishlist alerts are off', `<p>You can turn them on again at any time.</p>${TO_WISHLIST}`);
    });
  });
}
