import * as z from 'zod';
import { swapView } from '../../../src/utils/rules/marketViews';
import { cursorField, pageView } from '../../../src/utils/rules/paging';
import type { Context } from '../../context';
import type { Api } from '../../infra/http/api';
import { listSwaps } from './listSwaps';

export function swapRoutes(api: Api, context: Context): void {
  api.get(
    '/me/swaps',
    { schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(swapView) } } },
    ({ memberId, query }) => listSwaps(context, memberId, query.cursor),
  );
}
