import { PUBLIC } from '#server/infra/http/access';
import { idParams, type Api } from '#server/infra/http/api';
import { hourly, WRITE_RATE } from '#server/infra/http/rateLimits';
import { messageView } from '#src/utils/rules/core/siteViews';
import { newGame } from '#src/utils/rules/game/gameInput';
import { gameView } from '#src/utils/rules/game/gameViews';
import { gameRequest } from '#src/utils/rules/search/searchInput';
import { readGame } from './games';
import { correctTitle, gameToList } from './provisionalGames';
import { requestGame } from './requests';

export function catalogueRoutes(api: Api): void {
  api.get(
    '/games/:id',
    { config: PUBLIC, schema: { params: idParams, response: { 200: gameView } } },
    ({ context, params }) => readGame(context, params.id),
  );

  api.post(
    '/games',
    { config: hourly(500), schema: { body: newGame, response: { 200: gameView, 201: gameView } } },
    async ({ context, memberId, body }, reply) => {
      const { id, created } = await gameToList(context, memberId, body.title, body.platformId);
      return reply.status(created ? 201 : 200).send(await readGame(context, id));
    },
  );

  api.put(
    '/games/:id',
    { config: hourly(100), schema: { params: idParams, body: newGame, response: { 200: gameView } } },
    async ({ context, memberId, params, body }) =>
      readGame(context, await correctTitle(context, memberId, params.id, body.title, body.platformId)),
  );
  api.post(
    '/games/requests',
    { config: WRITE_RATE, schema: { body: gameRequest, response: { 201: messageView } } },
    async ({ context, memberId, body }, reply) => {
      await requestGame(context, memberId, body.title, body.platformId ?? null);
      return reply.status(201).send({ message: context.t('answer.requestSent') });
    },
  );
}
