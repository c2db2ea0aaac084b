import type { Context } from '#server/context';
import { readOffer } from '#server/features/offers/read';
import { confirmDeal, disputeDeal } from '#server/features/selling/confirmDeal';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { idParams, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { addressInput, meetingInput, shipmentInput } from '#src/utils/rules/offer/handoverInput';
import { offerView, type Offer } from '#src/utils/rules/offer/offerViews';
import { setAddress, setMeeting, setShipment } from './arrange';

const oneDeal = { params: idParams, response: { 200: offerView } };

interface Call<Body> {
  context: Context;
  params: { id: number };
  memberId: number;
  body: Body;
}

/** Every step answers with the offer as it then is. */
function taking<Body>(step: (context: Transaction, id: number, memberId: number, body: Body) => Promise<void>) {
  return ({ context, params: { id }, memberId, body }: Call<Body>): Promise<Offer> =>
    inTransaction(context, async transaction => {
      await step(transaction, id, memberId, body);
      return readOffer(transaction, id, memberId);
    });
}

export function handoverRoutes(api: Api): void {
  const config = WRITE_RATE;
  api.put('/offers/:id/meeting', { config, schema: { ...oneDeal, body: meetingInput } }, taking(setMeeting));
  api.put('/offers/:id/address', { config, schema: { ...oneDeal, body: addressInput } }, taking(setAddress));
  api.post('/offers/:id/shipment', { config, schema: { ...oneDeal, body: shipmentInput } }, taking(setShipment));
  api.post('/offers/:id/confirm', { config, schema: oneDeal }, taking(confirmDeal));
  api.post('/offers/:id/dispute', { config: { ...config, ...WHILE_SUSPENDED }, schema: oneDeal }, taking(disputeDeal));
}
