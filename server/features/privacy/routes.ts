import type { Readable } from 'node:stream';
import * as z from 'zod';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { type Api, NO_CONTENT } from '#server/infra/http/api';
import { hourly } from '#server/infra/http/rateLimits';
import { LIMITS } from '#src/utils/rules/core/limits';
import { EXPORT_FILE_NAME } from '#src/utils/rules/member/accountInput';
import { deleteAccount } from './deleteAccount';
import { exportMember } from './export/exportMember';

const exportView = z.custom<Readable>().meta({ type: 'object', description: 'Everything stored about the member' });

export function privacyRoutes(api: Api): void {
  api.get(
    '/me/export',
    { config: hourly(LIMITS.exportsPerHour), schema: { response: { 200: exportView } } },
    async ({ context, memberId }, reply) => {
      const json = await exportMember(context, memberId);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`)
        .send(json);
    },
  );

  api.delete(
    '/me',
    { config: WHILE_SUSPENDED, schema: { response: NO_CONTENT } },
    async ({ context, memberId }, reply) => {
      await deleteAccount(context, memberId);
      return reply.status(204).send();
    },
  );
}
