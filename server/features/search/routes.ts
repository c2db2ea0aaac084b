import type { FastifyReply } from 'fastify';
import type { Context } from '#server/context';
import { currentGameId } from '#server/features/catalogue/games';
import { gamesListedBy } from '#server/features/catalogue/requests';
import { blockedIdsReader } from '#server/features/members/blocks';
import type { Api } from '#server/infra/http/api';
import { translatorOf } from '#server/infra/http/language';
import { hourly } from '#server/infra/http/rateLimits';
import { LIMITS } from '#src/utils/rules/core/limits';
import { pastedList } from '#src/utils/rules/list/listInput';
import { resolvedListView } from '#src/utils/rules/list/listViews';
import { adQuery, gameQuery, type AdQuery } from '#src/utils/rules/search/searchInput';
import { adPageView, foundCountView, gamePageView } from '#src/utils/rules/search/searchViews';
import type { AdSearch } from './AdSearch';
import { cardWriter } from './cardWriter';
import type { Bytes, SearchEngine } from './engine';
import { toBytes } from './keptJson';
import { resolveList } from './pasted/resolveList';
import { countFound, searchAds } from './searchAds';
import { summaryWriter } from './summaries';

const JSON_TYPE = 'application/json; charset=utf-8';

export async function searchRoutes(api: Api, { db, now, settings }: Context, engine: SearchEngine): Promise<void> {
  const writeCards = cardWriter(db, engine.keptCards);
  const writeSummaries = summaryWriter(db, engine.keptCards);
  const blockedBy = blockedIdsReader(db);
  await engine.start();
  api.addHook('onClose', () => engine.stop());

  async function searchOf({ query, memberId }: { query: AdQuery; memberId: number }): Promise<AdSearch> {
    query.gameId &&= await currentGameId(db, query.gameId);
    const notSellers = memberId ? await blockedBy(memberId) : [];
    await engine.freshen('ads');
    // Assigned, since spreading objects is slow enough to show on this path.
    return Object.assign(query, { notSellers });
  }

  api.get(
    '/ads/search',
    { config: { access: 'optional' }, schema: { querystring: adQuery, response: { 200: adPageView } } },
    async (request, reply) => {
      const means = { engine, writeCards, db, t: translatorOf(request, settings), now: now() };
      const { items, rest } = await searchAds(means, await searchOf(request));
      sendJsonPage(reply, items, rest);
    },
  );
  api.get(
    '/ads/count',
    { config: { access: 'optional' }, schema: { querystring: adQuery, response: { 200: foundCountView } } },
    async request => countFound(engine, await searchOf(request), now()),
  );

  api.post(
    '/games/resolve',
    {
      config: hourly(300),
      bodyLimit: 6 * LIMITS.pastedLength,
      schema: { body: pastedList, response: { 200: resolvedListView } },
    },
    ({ context, body }) => resolveList(context, engine, body.text, body.limit),
  );
  api.get(
    '/games/search',
    { config: { access: 'optional' }, schema: { querystring: gameQuery, response: { 200: gamePageView } } },
    async (request, reply) => {
      const { query, memberId } = request;
      const ownIds = memberId ? await gamesListedBy(db, memberId) : [];
      await engine.freshen('games');
      const { items, ...rest } = await engine.findGames(query, ownIds);
      sendJsonPage(reply, await writeSummaries(translatorOf(request, settings), items), rest);
    },
  );
}

/** Cards are serialised by their schema one at a time and kept, so this only puts a page together. */
function sendJsonPage(reply: FastifyReply, items: Bytes[], rest: { nextCursor: string | null }): void {
  const page = `{"items":[${items.join()}],${toBytes(JSON.stringify(rest).slice(1))}`;
  void reply.type(JSON_TYPE).send(Buffer.from(page, 'latin1'));
}
