import type { SearchEngine } from '#server/features/search/engine';
import { idParams, NO_CONTENT, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { pageView } from '#src/utils/rules/core/paging';
import { savedSearchView, searchToSave } from '#src/utils/rules/search/savedSearch';
import { watchedView } from '#src/utils/rules/wish/wishViews';
import { markSearchSeen, readingOf, removeSearch, saveSearch, searchesOf, toSavedSearches } from './savedSearches';
import { unwatchAd, watchAd, watchedBy } from './watches';

const anItem = { config: WRITE_RATE, schema: { params: idParams, response: NO_CONTENT } };

/** Saved searches and watched ads. */
export function savedRoutes(api: Api, engine: SearchEngine): void {
  api.get(
    '/me/searches',
    { schema: { response: { 200: pageView(savedSearchView) } } },
    async ({ context, memberId }) => ({
      items: await toSavedSearches(context, engine, memberId, await searchesOf(context, memberId)),
      nextCursor: null,
    }),
  );
  api.post(
    '/me/searches',
    { config: WRITE_RATE, schema: { body: searchToSave, response: { 201: savedSearchView } } },
    async ({ context, memberId, body }, reply) => {
      const row = await saveSearch(context, memberId, body, await readingOf(engine, body.q, context.now()));
      const [item] = await toSavedSearches(context, engine, memberId, [row]);
      return reply.status(201).send(item);
    },
  );
  api.get('/me/watched', { schema: { response: { 200: pageView(watchedView) } } }, async ({ context, memberId }) => ({
    items: await watchedBy(context, memberId),
    nextCursor: null,
  }));
  for (const [method, path, change] of [
    ['post', '/me/searches/:id/seen', markSearchSeen],
    ['delete', '/me/searches/:id', removeSearch],
    ['put', '/me/watched/:id', watchAd],
    ['delete', '/me/watched/:id', unwatchAd],
  ] as const)
    api[method](path, anItem, async ({ context, memberId, params }, reply) => {
      await change(context, memberId, params.id);
      return reply.status(204).send();
    });
}
