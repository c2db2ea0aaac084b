import type { Page } from '../../../src/utils/rules/paging';
import { adQuery, gameQuery } from '../../../src/utils/rules/searchInput';
import type { Context } from '../../context';
import { splitPage } from '../../infra/db/paging';
import { PUBLIC } from '../../infra/http/access';
import type { Api } from '../../infra/http/api';
import { cardWriter } from './cardWriter';
import { findAds } from './findAds';
import { Mirror } from './Mirror';

const JSON_TYPE = 'application/json; charset=utf-8';

/** Items are serialised by their schemas one at a time and kept, so these routes only put pages together. */
export async function searchRoutes(api: Api, { db, now }: Context): Promise<void> {
  const mirror = new Mirror(db);
  const writeCards = cardWriter(db, mirror);
  await mirror.load();

  api.get('/ads/search', { config: PUBLIC, schema: { querystring: adQuery } }, async ({ query }, reply) => {
    await mirror.catchUp();
    const { items, nextCursor } = splitPage(findAds(mirror.ads, mirror.games, query, now()), entry => entry);
    const cards = await writeCards(
      items.map(({ id }) => id),
      query.position,
    );
    reply.type(JSON_TYPE);
    return pageJson({ items: cards, nextCursor });
  });

  api.get('/games/search', { config: PUBLIC, schema: { querystring: gameQuery } }, async ({ query }, reply) => {
    await mirror.catchUp();
    reply.type(JSON_TYPE);
    return pageJson(mirror.games.search(query));
  });
}

function pageJson({ items, nextCursor }: Page<string>): string {
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
