import { Refusal } from '#server/infra/errors';
import { bearerToken, WHILE_SUSPENDED } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { hourly } from '#server/infra/http/rateLimits';
import { LIMITS } from '#src/utils/rules/core/limits';
import { reportInput } from '#src/utils/rules/moderation/moderationInput';
import { receiptView } from '#src/utils/rules/moderation/moderationViews';
import { fileMemberReport, fileVisitorReport } from './fileReport';

export function reportRoutes(api: Api): void {
  api.post(
    '/reports',
    {
      config: { access: 'optional', ...WHILE_SUSPENDED, ...hourly(LIMITS.reportsPerHour) },
      schema: { body: reportInput, response: { 201: receiptView } },
    },
    async (request, reply) => {
      const { context, memberId, body } = request;
      // A member whose session has ended was shown no field for an address.
      if (!memberId && !body.email && bearerToken(request)) throw new Refusal(401, 'refusal.signIn');
      const receipt = await (memberId ? fileMemberReport(context, memberId, body) : fileVisitorReport(context, body));
      return reply.status(201).send(receipt);
    },
  );
}
