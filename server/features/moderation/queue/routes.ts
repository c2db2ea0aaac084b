import * as z from 'zod';
import { MODERATORS } from '#server/infra/http/access';
import { idParams, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { oneOf } from '#src/utils/rules/core/fields';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { remarkInput, restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import { CASE_STATUSES } from '#src/utils/rules/moderation/moderationTerms';
import {
  caseSummaryView,
  caseView,
  logEntryView,
  reportView,
  summaryView,
  weeksView,
} from '#src/utils/rules/moderation/moderationViews';
import { decideCase } from './decideCase';
import { listCases } from './listCases';
import { findCase, listReports, readCase } from './readCase';
import { listLog } from './readLog';
import { readSummary } from './summary';
import { readWeeks } from './weeks';

const pageQuery = z.object({ cursor: cursorField });
const queueQuery = pageQuery.extend({
  status: oneOf(CASE_STATUSES).default('open'),
});
const oneCase = { params: idParams, response: { 200: caseView } };

export function queueRoutes(api: Api): void {
  api.get(
    '/moderation/reports',
    { config: MODERATORS, schema: { querystring: queueQuery, response: { 200: pageView(caseSummaryView) } } },
    ({ context, memberId, query }) => listCases(context, memberId, query.status, query.cursor),
  );

  api.get('/moderation/reports/:id', { config: MODERATORS, schema: oneCase }, ({ context, params, memberId }) =>
    readCase(context, params.id, memberId),
  );

  api.get(
    '/moderation/reports/:id/reports',
    {
      config: MODERATORS,
      schema: { params: idParams, querystring: pageQuery, response: { 200: pageView(reportView) } },
    },
    async ({ context, params, memberId, query }) =>
      listReports(context, (await findCase(context, params.id, memberId)).id, query.cursor),
  );

  for (const decision of ['hide', 'suspend', 'dismiss'] as const) {
    const body = decision === 'dismiss' ? remarkInput : restrictionInput;
    api.post(
      `/moderation/reports/:id/${decision}`,
      { config: { ...MODERATORS, ...WRITE_RATE }, schema: { ...oneCase, body } },
      async ({ context, params, memberId, body: why }) => {
        await decideCase(context, params.id, decision, { moderatorId: memberId, ...why });
        return readCase(context, params.id, memberId);
      },
    );
  }

  api.get(
    '/moderation/log',
    { config: MODERATORS, schema: { querystring: pageQuery, response: { 200: pageView(logEntryView) } } },
    ({ context, memberId, query }) => listLog(context, memberId, query.cursor),
  );

  api.get(
    '/moderation/summary',
    { config: MODERATORS, schema: { response: { 200: summaryView } } },
    ({ context, memberId }) => readSummary(context, memberId),
  );
  api.get('/moderation/weeks', { config: MODERATORS, schema: { response: { 200: weeksView } } }, ({ context }) =>
    readWeeks(context),
  );
}
