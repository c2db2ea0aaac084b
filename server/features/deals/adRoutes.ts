import { adEdit } from '../../../src/utils/rules/adInput';
import type { Context } from '../../context';
import { type Api, idParams, NO_CONTENT } from '../../infra/http/api';
import { WRITE_RATE } from '../../infra/http/rateLimits';
import { readAd } from '../ads/read';
import { oneAd } from '../ads/routes';
import { changeOwnAd, editAd } from './adChanges';

/** Here and not with the ads, since each of these can end offers. */
export function adChangeRoutes(api: Api, context: Context): void {
  api.put(
    '/ads/:id',
    { config: WRITE_RATE, schema: { ...oneAd, body: adEdit } },
    async ({ params, memberId, body: { updatedAt, ...input } }) => {
      await editAd(context, params.id, memberId, input, updatedAt);
      return readAd(context, params.id, memberId);
    },
  );

  api.delete(
    '/ads/:id',
    { config: WRITE_RATE, schema: { params: idParams, response: NO_CONTENT } },
    async ({ params, memberId }, reply) => {
      await changeOwnAd(context, params.id, memberId, 'delete');
      return reply.status(204).send();
    },
  );

  for (const action of ['pause', 'resume', 'sold'] as const) {
    api.post(`/ads/:id/${action}`, { config: WRITE_RATE, schema: oneAd }, async ({ params, memberId }) => {
      await changeOwnAd(context, params.id, memberId, action);
      return readAd(context, params.id, memberId);
    });
  }
}
