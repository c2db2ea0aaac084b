import { pageView } from '../../../src/utils/rules/paging';
import { placeQuery } from '../../../src/utils/rules/searchInput';
import { placeView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { PUBLIC } from '../../infra/http/access';
import type { Api } from '../../infra/http/api';
import { searchPlaces, toPlace } from './lookup';

export function placeRoutes(api: Api, { db }: Context): void {
  api.get(
    '/places',
    { config: PUBLIC, schema: { querystring: placeQuery, response: { 200: pageView(placeView) } } },
    async ({ query }) => ({
      items: (await searchPlaces(db, query.q, query.country)).map(toPlace),
      nextCursor: null,
    }),
  );
}
