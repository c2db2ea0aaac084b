import * as z from 'zod';
import { adInput } from '../../src/utils/rules/adInput';
import { MY_AD_TABS } from '../../src/utils/rules/adStates';
import { cursorField } from '../../src/utils/rules/searchInput';
import { adView, myCardView, pageView } from '../../src/utils/rules/views';
import type { Context } from '../context';
import { type Api, idParams } from '../http/api';
import { RATES } from '../http/rateLimits';
import { changeOwnAd } from './lifecycle';
import { listMyAds, readAd } from './read';
import { editAd, publishAd } from './write';

const publishHeaders = z.looseObject({
  'idempotency-key': z.string().max(200, 'Use 200 characters at most').optional(),
});
const myAdsQuery = z.object({
  status: z.enum(MY_AD_TABS, `Use one of: ${MY_AD_TABS.join(', ')}`).default('active'),
  cursor: cursorField,
});

export function adRoutes(api: Api, context: Context): void {
  const oneAd = { params: idParams, response: { 200: adView } };

  api.get(
    '/me/ads',
    { schema: { querystring: myAdsQuery, response: { 200: pageView(myCardView) } } },
    ({ memberId, query }) => listMyAds(context, memberId, query.status, query.cursor),
  );

  api.get('/ads/:id', { config: { access: 'optional' }, schema: oneAd }, ({ params, memberId }) =>
    readAd(context, params.id, memberId),
  );

  api.post(
    '/ads',
    { config: RATES.write, schema: { headers: publishHeaders, body: adInput, response: { 200: adView, 201: adView } } },
    async ({ memberId, body, headers }, reply) => {
      const { id, created } = await publishAd(context, memberId, body, headers['idempotency-key'] || undefined);
      return reply.status(created ? 201 : 200).send(await readAd(context, id, memberId));
    },
  );

  api.put(
    '/ads/:id',
    { config: RATES.write, schema: { ...oneAd, body: adInput } },
    async ({ params, memberId, body }) => {
      await editAd(context, params.id, memberId, body);
      return readAd(context, params.id, memberId);
    },
  );

  api.delete('/ads/:id', { config: RATES.write, schema: { params: idParams } }, async ({ params, memberId }, reply) => {
    await changeOwnAd(context, params.id, memberId, 'delete');
    return reply.status(204).send();
  });

  for (const action of ['pause', 'resume', 'sold'] as const) {
    api.post(`/ads/:id/${action}`, { config: RATES.write, schema: oneAd }, async ({ params, memberId }) => {
      await changeOwnAd(context, params.id, memberId, action);
      return readAd(context, params.id, memberId);
    });
  }
}
