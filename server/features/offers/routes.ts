import * as z from 'zod';
import { idParams, type Api } from '#server/infra/http/api';
import { hourly, WRITE_RATE } from '#server/infra/http/rateLimits';
import { idField, oneOf } from '#src/utils/rules/core/fields';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { answerInput, counterInput, offerInput } from '#src/utils/rules/offer/offerInput';
import { OFFER_ACTIONS, OFFER_BOXES } from '#src/utils/rules/offer/offerStates';
import { offerView } from '#src/utils/rules/offer/offerViews';
import { answerOffer, counterOffer } from './answerOffer';
import { listOffers } from './offerBoxes';
import { readOffer } from './read';
import { sendOffer } from './write';

const offersQuery = z.object({
  box: oneOf(OFFER_BOXES).default('received'),
  view: oneOf(['all', 'negotiations']).default('all'),
  adId: idField('invalid.adId').optional(),
  cursor: cursorField,
});

export function offerRoutes(api: Api): void {
  api.get(
    '/me/offers',
    { schema: { querystring: offersQuery, response: { 200: pageView(offerView) } } },
    ({ context, memberId, query }) => listOffers(context, memberId, query),
  );

  api.get(
    '/offers/:id',
    { schema: { params: idParams, response: { 200: offerView } } },
    ({ context, params, memberId }) => readOffer(context, params.id, memberId),
  );

  api.post(
    '/ads/:id/offers',
    { config: hourly(300), schema: { params: idParams, body: offerInput, response: { 201: offerView } } },
    async ({ context, params, memberId, body }, reply) =>
      reply.status(201).send(await sendOffer(context, params.id, memberId, body)),
  );

  api.post(
    '/offers/:id/counter',
    { config: WRITE_RATE, schema: { params: idParams, body: counterInput, response: { 201: offerView } } },
    async ({ context, params, memberId, body }, reply) =>
      reply.status(201).send(await counterOffer(context, params.id, memberId, body)),
  );

  for (const action of OFFER_ACTIONS.filter(each => each !== 'counter')) {
    api.post(
      `/offers/:id/${action}`,
      { config: WRITE_RATE, schema: { params: idParams, body: answerInput, response: { 200: offerView } } },
      ({ context, params, memberId, body }) => answerOffer(context, params.id, memberId, action, body.from),
    );
  }
}
