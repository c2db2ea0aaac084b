import * as z from 'zod';
import type { Api } from '#server/infra/http/api';
import { swapView } from '#src/utils/rules/ad/marketViews';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { listSwaps } from './listSwaps';

export function swapRoutes(api: Api): void {
  api.get(
    '/me/swaps',
    { schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(swapView) } } },
    ({ context, memberId, query }) => listSwaps(context, memberId, query.cursor),
  );
}
