import * as z from 'zod';
import { platformField } from '../../../src/utils/rules/fields';
import { marketView } from '../../../src/utils/rules/marketViews';
import type { Context } from '../../context';
import { PUBLIC } from '../../infra/http/access';
import { type Api, idParams } from '../../infra/http/api';
import { readMarket } from './readMarket';

const marketQuery = z.object({ platform: platformField.optional() });

export function priceRoutes(api: Api, context: Context): void {
  api.get(
    '/games/:id/market',
    { config: PUBLIC, schema: { params: idParams, querystring: marketQuery, response: { 200: marketView } } },
    ({ params, query }) => readMarket(context, params.id, query.platform),
  );
}
