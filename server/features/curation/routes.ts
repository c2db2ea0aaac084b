import * as z from 'zod';
import { indexNewNames } from '#server/features/catalogue/gamesNamed';
import { inTransaction } from '#server/infra/db/transaction';
import { MODERATORS } from '#server/infra/http/access';
import type { Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { cursorField, pageView } from '#src/utils/rules/core/paging';
import { messageView } from '#src/utils/rules/core/siteViews';
import { gameConfirmation, gameMerge, gameRejection } from '#src/utils/rules/moderation/moderationInput';
import { gameLineView } from '#src/utils/rules/moderation/moderationViews';
import { confirmGame, mergeGame, rejectGame } from './decide';
import { listGameLines } from './list';

export function gameQueueRoutes(api: Api): void {
  const config = { ...MODERATORS, ...WRITE_RATE };
  const response = { 200: messageView };

  api.get(
    '/moderation/games',
    {
      config: MODERATORS,
      schema: { querystring: z.object({ cursor: cursorField }), response: { 200: pageView(gameLineView) } },
    },
    ({ context, query }) => listGameLines(context, query.cursor),
  );

  api.post(
    '/moderation/games/confirm',
    { config, schema: { body: gameConfirmation, response } },
    async ({ context, memberId: moderatorId, body: { key, reason, ...entry } }) => {
      await indexNewNames(context);
      const done = await inTransaction(context, transaction =>
        confirmGame(transaction, key, entry, { moderatorId, reason }),
      );
      return { message: context.t(done) };
    },
  );

  api.post(
    '/moderation/games/merge',
    { config, schema: { body: gameMerge, response } },
    async ({ context, memberId: moderatorId, body: { key, reason, ...into } }) => {
      await inTransaction(context, transaction => mergeGame(transaction, key, into, { moderatorId, reason }));
      return { message: context.t('answer.gamesMerged') };
    },
  );

  api.post(
    '/moderation/games/reject',
    { config, schema: { body: gameRejection, response } },
    async ({ context, memberId: moderatorId, body: { key, ...why } }) => {
      await inTransaction(context, transaction => rejectGame(transaction, key, { moderatorId, ...why }));
      return { message: context.t('answer.titleRejected') };
    },
  );
}
