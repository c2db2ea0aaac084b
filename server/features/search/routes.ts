import type { FastifyReply } from 'fastify';
import { type Page, pageView } from '../../../src/utils/rules/paging';
import { adQuery, gameQuery } from '../../../src/utils/rules/searchInput';
import { cardView, gameSummaryView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { splitPage } from '../../infra/db/paging';
import { PUBLIC } from '../../infra/http/access';
import type { Api } from '../../infra/http/api';
import { cardWriter } from './cardWriter';
import { findAds } from './findAds';
import { Mirror } from './Mirror';

const FOLLOW_MS = 250;
const JSON_TYPE = 'application/json; charset=utf-8';

/** Items are serialised by their schemas one at a time and kept, so these routes only put pages together. */
export async function searchRoutes(api: Api, { db, now, log }: Context): Promise<void> {
  const mirror = new Mirror(db);
  const writeCards = cardWriter(db, mirror);
  await mirror.load();
  // Without this, the first search after a large import would wait for all of it.
  const following = setInterval(
    () => mirror.catchUp().catch((error: Error) => log(`Search is behind: ${error.message}`)),
    FOLLOW_MS,
  ).unref();
  api.addHook('onClose', async () => clearInterval(following));

  api.get(
    '/ads/search',
    { config: PUBLIC, schema: { querystring: adQuery, response: { 200: pageView(cardView) } } },
    async ({ query }, reply) => {
      await mirror.catchUp();
      const { items, nextCursor } = splitPage(findAds(mirror.ads, mirror.games, query, now()), entry => entry);
      const cards = await writeCards(
        items.map(({ id }) => id),
        query.position,
      );
      sendJsonPage(reply, { items: cards, nextCursor });
    },
  );

  api.get(
    '/games/search',
    { config: PUBLIC, schema: { querystring: gameQuery, response: { 200: pageView(gameSummaryView) } } },
    async ({ query }, reply) => {
      await mirror.catchUp();
      sendJsonPage(reply, mirror.games.search(query));
    },
  );
}

function sendJsonPage(reply: FastifyReply, { items, nextCursor }: Page<string>): void {
  void reply.type(JSON_TYPE).send(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
