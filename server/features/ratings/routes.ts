import { type Api, idParams } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { offerView } from '#src/utils/rules/offer/offerViews';
import { ratingInput } from '#src/utils/rules/offer/ratingInput';
import { rateDeal } from './rateDeal';

export function ratingRoutes(api: Api): void {
  api.post(
    '/offers/:id/rating',
    { config: WRITE_RATE, schema: { params: idParams, body: ratingInput, response: { 201: offerView } } },
    async ({ context, params, memberId, body }, reply) =>
      reply.status(201).send(await rateDeal(context, params.id, memberId, body)),
  );
}
