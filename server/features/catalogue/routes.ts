import { gameRequest } from '../../../src/utils/rules/searchInput';
import { gameView, messageView } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { PUBLIC } from '../../infra/http/access';
import { type Api, idParams } from '../../infra/http/api';
import { WRITE_RATE } from '../../infra/http/rateLimits';
import { readGame } from './games';
import { requestGame } from './requests';

export function catalogueRoutes(api: Api, context: Context): void {
  api.get('/games/:id', { config: PUBLIC, schema: { params: idParams, response: { 200: gameView } } }, ({ params }) =>
    readGame(context.db, params.id),
  );

  api.post(
    '/games/requests',
    { config: WRITE_RATE, schema: { body: gameRequest, response: { 201: messageView } } },
    async ({ memberId, body }, reply) => {
      await requestGame(context, memberId, body.title, body.platformId ?? null);
      return reply.status(201).send({ message: 'Request sent' });
    },
  );
}
