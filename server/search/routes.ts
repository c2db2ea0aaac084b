import { adQuery, gameQuery } from '../../src/utils/rules/searchInput';
import { cardView, gameSummaryView, pageView } from '../../src/utils/rules/views';
import type { Context } from '../context';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import { openSearch } from './Search';

export async function searchRoutes(api: Api, context: Context): Promise<void> {
  const search = await openSearch(context);
  api.get(
    '/ads/search',
    { config: PUBLIC, schema: { querystring: adQuery, response: { 200: pageView(cardView) } } },
    ({ query }) => search.ads(query),
  );
  api.get(
    '/games/search',
    { config: PUBLIC, schema: { querystring: gameQuery, response: { 200: pageView(gameSummaryView) } } },
    ({ query }) => search.games(query),
  );
}
