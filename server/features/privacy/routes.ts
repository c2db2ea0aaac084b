import type { Context } from '../../context';
import { WHILE_SUSPENDED } from '../../infra/http/access';
import { type Api, NO_CONTENT } from '../../infra/http/api';
import { deleteAccount } from './deleteAccount';

export function privacyRoutes(api: Api, context: Context): void {
  api.delete('/me', { config: WHILE_SUSPENDED, schema: { response: NO_CONTENT } }, async ({ memberId }, reply) => {
    await deleteAccount(context, memberId);
    return reply.status(204).send();
  });
}
