import { gameRequest } from '../../src/utils/rules/searchInput';
import { gameView, messageView } from '../../src/utils/rules/views';
import type { Context } from '../context';
import { PUBLIC } from '../http/access';
import { type Api, idParams } from '../http/api';
import { RATES } from '../http/rateLimits';
import { readGame } from './games';
import { requestGame } from './requests';

export function catalogueRoutes(api: Api, context: Context): void {
  api.get('/games/:id', { config: PUBLIC, schema: { params: idParams, response: { 200: gameView } } }, ({ params }) =>
    readGame(context.db, params.id),
  );

  api.post(
    '/games/requests',
    { config: RATES.write, schema: { body: gameRequest, response: { 201: messageView } } },
    async ({ memberId, body }, reply) => {
      await requestGame(context, memberId, body.title, body.platformId ?? null);
      return reply.status(201).send({ message: 'Request sent' });
    },
  );
}
