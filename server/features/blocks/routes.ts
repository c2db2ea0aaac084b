import * as z from 'zod';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { type Api, idParams, NO_CONTENT } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { blockView } from '#src/utils/rules/member/memberViews';
import { blockMember, listBlocks, unblockMember } from './blockMember';

const change = { config: { ...WRITE_RATE, ...WHILE_SUSPENDED }, schema: { params: idParams, response: NO_CONTENT } };

export function blockRoutes(api: Api): void {
  api.get(
    '/me/blocks',
    { schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(blockView) } } },
    ({ context, memberId, query }) => listBlocks(context, memberId, query.cursor),
  );

  api.put('/me/blocks/:id', change, async ({ context, memberId, params }, reply) => {
    await blockMember(context, memberId, params.id);
    return reply.status(204).send();
  });

  api.delete('/me/blocks/:id', change, async ({ context, memberId, params }, reply) => {
    await unblockMember(context, memberId, params.id);
    return reply.status(204).send();
  });
}
