import { z } from 'zod';
import { findGame } from '#server/features/catalogue/games';
import { withoutMissing } from '#server/features/catalogue/pictures/kept';
import { slotKey, slotLink, slotsOf } from '#server/features/catalogue/pictures/slots';
import { inTransaction } from '#server/infra/db/transaction';
import { notFound } from '#server/infra/errors';
import { MODERATORS } from '#server/infra/http/access';
import { idParams, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { messageView } from '#src/utils/rules/core/siteViews';
import { gamePictureView } from '#src/utils/rules/game/gameViews';
import { gameSplit, remarkInput } from '#src/utils/rules/moderation/moderationInput';
import { removePicture } from './removePicture';
import { splitGame } from './splitGame';

const config = { ...MODERATORS, ...WRITE_RATE };

/** What a moderator can put right in a game that the catalogue has. */
export function gameCorrectionRoutes(api: Api): void {
  api.get(
    '/moderation/games/:id/pictures',
    {
      config: MODERATORS,
      schema: { params: idParams, response: { 200: z.object({ items: z.array(gamePictureView) }) } },
    },
    async ({ context, params }) => {
      const game = await findGame(context.db, params.id);
      if (!game) throw notFound('game');
      const slots = await withoutMissing(context, slotsOf(game));
      return { items: slots.map(slot => ({ ...slot, key: slotKey(slot), url: slotLink(game.id, slot) })) };
    },
  );
  api.post(
    '/moderation/games/:id/pictures/:key/remove',
    {
      config,
      schema: { params: idParams.extend({ key: z.string() }), body: remarkInput, response: { 200: messageView } },
    },
    async ({ context, params, memberId: moderatorId, body }) => {
      const wasThere = await inTransaction(context, transaction =>
        removePicture(transaction, params.id, params.key, { moderatorId, ...body }),
      );
      return { message: context.t(wasThere ? 'answer.pictureRemoved' : 'answer.nothingToDo') };
    },
  );
  api.post(
    '/moderation/games/:id/split',
    {
      config,
      schema: { params: idParams, body: gameSplit, response: { 200: messageView.extend({ gameId: z.string() }) } },
    },
    async ({ context, params, memberId: moderatorId, body }) => {
      const id = await inTransaction(context, transaction =>
        splitGame(transaction, params.id, body, { moderatorId, reason: body.reason }),
      );
      return { message: context.t('answer.gameSplit'), gameId: String(id) };
    },
  );
}
