import { notFound } from '#server/infra/errors';
import { PUBLIC } from '#server/infra/http/access';
import { type Api, idParams } from '#server/infra/http/api';
import { placeSuggestionsView } from '#src/utils/rules/place/placeSuggestions';
import { placeView } from '#src/utils/rules/place/placeViews';
import { placeQuery } from '#src/utils/rules/search/searchInput';
import { toPlace } from './lookup';
import { searchPlaces } from './search';

export function placeRoutes(api: Api): void {
  api.get(
    '/places',
    { config: PUBLIC, schema: { querystring: placeQuery, response: { 200: placeSuggestionsView } } },
    async ({ context, query }) => {
      const { places, meant } = await searchPlaces(context.db, query.q, query.country);
      return { items: places.map(toPlace), nextCursor: null, meantId: meant ? String(meant.id) : null };
    },
  );

  api.get(
    '/places/:id',
    { config: PUBLIC, schema: { params: idParams, response: { 200: placeView } } },
    async ({ context, params }) => {
      const place = await context.db.selectFrom('places').selectAll().where('id', '=', params.id).executeTakeFirst();
      if (!place) throw notFound('place');
      return toPlace(place);
    },
  );
}
