import type { FastifyReply } from 'fastify';
import { adQuery, gameQuery } from '../../../src/utils/rules/searchInput';
import { type AdPage, adPageView, type GamePage, gamePageView } from '../../../src/utils/rules/searchViews';
import type { Context } from '../../context';
import { splitPage } from '../../infra/db/paging';
import type { Api } from '../../infra/http/api';
import { currentGameId } from '../catalogue/games';
import { gamesListedBy } from '../catalogue/requests';
import { blockedIdsReader } from '../members/blocks';
import { cardWriter } from './cardWriter';
import { findGames } from './findGames';
import { Mirror } from './Mirror';
import { searchAds } from './searchAds';

const FOLLOW_MS = 250;
const JSON_TYPE = 'application/json; charset=utf-8';

/** Items are serialised by their schemas one at a time and kept, so these routes only put pages together. */
export async function searchRoutes(api: Api, { db, now, log }: Context): Promise<void> {
  const mirror = new Mirror(db);
  const writeCards = cardWriter(db, mirror);
  const blockedBy = blockedIdsReader(db);
  await mirror.load();
  // Without this, the first search after a large import would wait for all of it.
  const following = setInterval(
    () => mirror.catchUp().catch((error: Error) => log(`Search is behind: ${error.message}`)),
    FOLLOW_MS,
  ).unref();
  api.addHook('onClose', async () => clearInterval(following));

  api.get(
    '/ads/search',
    { config: { access: 'optional' }, schema: { querystring: adQuery, response: { 200: adPageView } } },
    async ({ query, memberId }, reply) => {
      query.gameId &&= await currentGameId(db, query.gameId);
      const notSellers = memberId ? await blockedBy(memberId) : [];
      await mirror.catchUp();
      const { found, corrected, miss } = searchAds(mirror, { ...query, notSellers }, now());
      const { items, nextCursor } = splitPage(found, entry => entry);
      const cards = await writeCards(
        items.map(({ id }) => id),
        query.position,
      );
      sendJsonPage(reply, cards, { nextCursor, corrected, miss });
    },
  );

  api.get(
    '/games/search',
    { config: { access: 'optional' }, schema: { querystring: gameQuery, response: { 200: gamePageView } } },
    async ({ query, memberId }, reply) => {
      const ownIds = memberId ? await gamesListedBy(db, memberId) : [];
      await mirror.catchUp();
      const { items, ...rest } = findGames(mirror.games, query, ownIds);
      sendJsonPage(reply, items, rest);
    },
  );
}

function sendJsonPage(
  reply: FastifyReply,
  items: string[],
  rest: Omit<AdPage | GamePage, 'items'> & Pick<AdPage, 'miss'>,
): void {
  void reply.type(JSON_TYPE).send(`{"items":[${items.join()}],${JSON.stringify(rest).slice(1)}`);
}
