import * as z from 'zod';
import { blockView } from '../../../../src/utils/rules/memberViews';
import { cursorField, pageView } from '../../../../src/utils/rules/paging';
import type { Context } from '../../../context';
import { WHILE_SUSPENDED } from '../../../infra/http/access';
import { type Api, idParams, NO_CONTENT } from '../../../infra/http/api';
import { WRITE_RATE } from '../../../infra/http/rateLimits';
import { blockMember, listBlocks, unblockMember } from './blockMember';

const change = { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { params: idParams, response: NO_CONTENT } };

export function blockRoutes(api: Api, context: Context): void {
  api.get(
    '/me/blocks',
    { schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(blockView) } } },
    ({ memberId, query }) => listBlocks(context, memberId, query.cursor),
  );

  api.put('/me/blocks/:id', change, async ({ memberId, params }, reply) => {
    await blockMember(context, memberId, params.id);
    return reply.status(204).send();
  });

  api.delete('/me/blocks/:id', change, async ({ memberId, params }, reply) => {
    await unblockMember(context, memberId, params.id);
    return reply.status(204).send();
  });
}
