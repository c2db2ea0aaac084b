import { placeQuery } from '../../src/utils/rules/searchInput';
import { pageView, placeView } from '../../src/utils/rules/views';
import type { Context } from '../context';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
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
