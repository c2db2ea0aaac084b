import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { Translator } from '#src/utils/text/translator';
import { notFound } from '#server/infra/errors';
import { PUBLIC } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { translatorForReader } from '#server/infra/mail/readers';

export function unsubscribePath(token: string): string {
  return `/unsubscribe/${token}`;
}

const HTML = { content: { 'text/html': { schema: z.string() } } };
const options = { config: PUBLIC, schema: { params: z.object({ token: z.string() }), response: { 200: HTML } } };

/** Plain pages, so that they need neither the app nor a sign-in. */
function sendPage(t: Translator, reply: FastifyReply, page: 'question' | 'broken' | 'done'): FastifyReply {
  const [heading, text] = [t(`mail.unsubscribe.${page}.heading`), t(`mail.unsubscribe.${page}.text`)].map(escapeHtml);
  const action =
    page === 'question'
      ? `<form method="post"><button>${escapeHtml(t('mail.unsubscribe.stop'))}</button></form>`
      : `<a href="${PAGE_PATHS.Wishlist}">${escapeHtml(t('mail.unsubscribe.toWishlist'))}</a>`;
  return reply
    .status(page === 'broken' ? 404 : 200)
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    )
    .header('referrer-policy', 'no-referrer').send(`<!doctype html><html lang="${t.language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark"><meta name="robots" content="noindex">
<title>${heading} · ${escapeHtml(reply.request.context.settings.siteName)}</title>
<style>body{font:16px/1.5 system-ui,sans-serif;max-width:420px;margin:15vh auto;padding:0 16px}h1{font-size:26px}
button{font:inherit;font-weight:600;min-height:48px;padding:0 24px;border:0;border-radius:24px;background:#5B3DE0;color:#fff;cursor:pointer}</style>
<main><h1>${heading}</h1><p>${text}</p>${action}</main></html>`);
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
        .select('language')
        .where('unsubscribeToken', '=', params.token)
        .executeTakeFirst();
      if (user) return sendPage(translatorForReader(context, user.language), reply, 'question');
      if (!headers.accept?.includes('text/html')) throw notFound('link');
      return sendPage(context.t, reply, 'broken');
    });

    scope.post(unsubscribePath(':token'), options, async ({ context, params }, reply) => {
      const user = await context.db
        .updateTable('users')
        .set({ emailAlerts: 0 })
        .where('unsubscribeToken', '=', params.token)
        .returning('language')
        .executeTakeFirst();
      if (!user) throw notFound('link');
      return sendPage(translatorForReader(context, user.language), reply, 'done');
    });
  });
}
