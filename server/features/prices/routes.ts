import * as z from 'zod';
import { idParams, type Api } from '#server/infra/http/api';
import { marketView } from '#src/utils/rules/ad/marketViews';
import { platformField, saying } from '#src/utils/rules/core/fields';
import { readMarket } from './readMarket';

const marketQuery = z.object({
  platform: platformField.optional(),
  withoutOwn: z.stringbool(saying('invalid.boolean')).optional(),
});

export function priceRoutes(api: Api): void {
  api.get(
    '/games/:id/market',
    {
      config: { access: 'optional' },
      schema: { params: idParams, querystring: marketQuery, response: { 200: marketView } },
    },
    ({ context, params, memberId, query: { platform, withoutOwn } }) =>
      readMarket(context, params.id, { platform, withoutSeller: withoutOwn ? memberId : undefined }),
  );
}
