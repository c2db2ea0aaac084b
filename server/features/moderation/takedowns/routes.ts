import { findAd } from '#server/features/ads/store';
import type { Ruling } from '#server/features/moderation/log';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { MODERATORS } from '#server/infra/http/access';
import { idParams, type Api } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { messageView } from '#src/utils/rules/core/siteViews';
import { remarkInput, restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import type { Phrase } from '#src/utils/text/phrase';
import { hideAd, restoreAd } from './ads';
import { barGame, unbarGame } from './games';
import { reinstateMember, suspendMember } from './members';
import { setRatingRemoved } from './ratings';

const response = { 200: messageView };

export function takedownRoutes(api: Api): void {
  function decide(
    path: string,
    body: typeof restrictionInput | typeof remarkInput,
    act: (transaction: Transaction, id: number, ruling: Ruling) => Promise<Phrase>,
  ): void {
    api.post(
      `/moderation/${path}`,
      { config: { ...MODERATORS, ...WRITE_RATE }, schema: { params: idParams, body, response } },
      async ({ context, params, memberId, body: why }) => ({
        message: context.t(
          await inTransaction(context, transaction => act(transaction, params.id, { moderatorId: memberId, ...why })),
        ),
      }),
    );
  }

  decide('ads/:id/hide', restrictionInput, async (...call) =>
    (await hideAd(...call)) ? 'answer.adHidden' : 'answer.adAlreadyHidden',
  );
  decide('ads/:id/restore', remarkInput, async (transaction, id, ruling) => {
    const wasHidden = await restoreAd(transaction, id, ruling);
    if ((await findAd(transaction, id)).isHiddenWithSeller) return 'answer.adWaitsForSeller';
    return wasHidden ? 'answer.adRestored' : 'answer.adNotHidden';
  });
  decide('ratings/:id/hide', restrictionInput, async (transaction, id, ruling) =>
    (await setRatingRemoved(transaction, id, true, ruling)) ? 'answer.ratingRemoved' : 'answer.nothingToDo',
  );
  decide('ratings/:id/restore', remarkInput, async (transaction, id, ruling) =>
    (await setRatingRemoved(transaction, id, false, ruling)) ? 'answer.ratingRestored' : 'answer.nothingToDo',
  );
  decide('games/:id/bar', restrictionInput, async (...call) =>
    (await barGame(...call)) ? 'answer.gameBarred' : 'answer.nothingToDo',
  );
  decide('games/:id/unbar', remarkInput, async (...call) =>
    (await unbarGame(...call)) ? 'answer.gameUnbarred' : 'answer.nothingToDo',
  );
  decide('members/:id/suspend', restrictionInput, async (...call) =>
    (await suspendMember(...call)) ? 'answer.memberSuspended' : 'answer.memberAlreadySuspended',
  );
  decide('members/:id/reinstate', remarkInput, async (...call) =>
    (await reinstateMember(...call)) ? 'answer.memberReinstated' : 'answer.memberNotSuspended',
  );
}
