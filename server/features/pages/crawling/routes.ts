import { Readable } from 'node:stream';
import * as z from 'zod';
import { absolute } from '#server/features/pages/previews/preview';
import { notFound } from '#server/infra/errors';
import { PUBLIC } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { hourly } from '#server/infra/http/rateLimits';
import { saying } from '#src/utils/rules/core/fields';
import { SECTIONS, type SectionName } from './sections';
import { LAST_PART, SITEMAP_PATH, sitemapPart, wholeSitemap, type Part } from './sitemap';

const CACHED = { 'cache-control': 'public, max-age=600' };
const TEXT = { 200: { content: { 'text/plain': { schema: z.string() } } } };
const XML = { 200: { content: { 'application/xml': { schema: z.custom<Readable>().meta({ type: 'string' }) } } } };

const NO_PART = saying('refusal.notFound.sitemap');
// In the query, since a sitemap may list only what lies in or under its own folder.
const partField = z
  .string(NO_PART)
  .regex(new RegExp(`^(${Object.keys(SECTIONS).join('|')})-\\d+$`), NO_PART)
  .transform((text): Part => ({ section: text.split('-')[0] as SectionName, number: Number(text.split('-')[1]) }))
  .refine(({ number }) => number <= LAST_PART, NO_PART);

export function crawlingRoutes(api: Api): void {
  // Nothing is barred: a crawler must open a private page to see its `noindex`, and call the API to draw a public one.
  api.get('/robots.txt', { config: PUBLIC, schema: { response: TEXT } }, async ({ context }, reply) => {
    const sitemap = absolute(context.settings, SITEMAP_PATH);
    return reply
      .headers(CACHED)
      .type('text/plain; charset=utf-8')
      .send(`User-agent: *\nAllow: /\n${sitemap ? `\nSitemap: ${sitemap}\n` : ''}`);
  });

  api.get(
    SITEMAP_PATH,
    {
      config: { ...PUBLIC, ...hourly(1_000) },
      schema: { querystring: z.object({ part: partField.optional() }), response: XML },
    },
    async ({ context, query: { part } }, reply) => {
      // A sitemap can hold only whole addresses.
      if (!context.settings.publicUrl) throw notFound('sitemap');
      const pieces = await (part ? sitemapPart(context, part) : wholeSitemap(context));
      return reply
        .headers(CACHED)
        .type('application/xml; charset=utf-8')
        .send(Readable.from(pieces, { objectMode: false }));
    },
  );
}
