import { ratingInput } from '../../../../src/utils/rules/ratingInput';
import { offerView } from '../../../../src/utils/rules/views';
import type { Context } from '../../../context';
import { type Api, idParams } from '../../../infra/http/api';
import { WRITE_RATE } from '../../../infra/http/rateLimits';
import { rateDeal } from './rateDeal';

export function ratingRoutes(api: Api, context: Context): void {
  api.post(
    '/offers/:id/rating',
    { config: WRITE_RATE, schema: { params: idParams, body: ratingInput, response: { 201: offerView } } },
    async ({ params, memberId, body }, reply) =>
      reply.status(201).send(await rateDeal(context, params.id, memberId, body)),
  );
}
