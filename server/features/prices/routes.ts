import * as z from 'zod';
import { PUBLIC } from '#server/infra/http/access';
import { type Api, idParams } from '#server/infra/http/api';
import { marketView } from '#src/utils/rules/ad/marketViews';
import { platformField } from '#src/utils/rules/core/fields';
import { readMarket } from './readMarket';

const marketQuery = z.object({ platform: platformField.optional() });

export function priceRoutes(api: Api): void {
  api.get(
    '/games/:id/market',
    { config: PUBLIC, schema: { params: idParams, querystring: marketQuery, response: { 200: marketView } } },
    ({ context, params, query }) => readMarket(context, params.id, query.platform),
  );
}
