import type { Readable } from 'node:stream';
import * as z from 'zod';
import { WHILE_SUSPENDED } from '#server/infra/http/access';
import { NO_CONTENT, type Api } from '#server/infra/http/api';
import { hourly } from '#server/infra/http/rateLimits';
import { LIMITS } from '#src/utils/rules/core/limits';
import { EXPORT_FILE_STEM } from '#src/utils/rules/member/accountInput';
import { deleteAccount } from './deleteAccount';
import { exportMember } from './export/exportMember';
import { zipMember } from './export/zipMember';

const EXPORTS = [
  { path: '/me/export', ending: 'json', type: 'application/json; charset=utf-8', write: exportMember, form: 'object' },
  { path: '/me/export.zip', ending: 'zip', type: 'application/zip', write: zipMember, form: 'string' },
];

export function privacyRoutes(api: Api): void {
  for (const { path, ending, type, write, form } of EXPORTS) {
    const view = z.custom<Readable>().meta({ type: form, description: 'Everything stored about the member' });
    api.get(
      path,
      { config: hourly(LIMITS.exportsPerHour), schema: { response: { 200: view } } },
      async ({ context, memberId }, reply) => {
        const file = await write(context, memberId);
        return reply
          .type(type)
          .header('content-disposition', `attachment; filename="${EXPORT_FILE_STEM}.${ending}"`)
          .send(file);
      },
    );
  }

  api.delete(
    '/me',
    { config: WHILE_SUSPENDED, schema: { response: NO_CONTENT } },
    async ({ context, memberId }, reply) => {
      await deleteAccount(context, memberId);
      return reply.status(204).send();
    },
  );
}
