import { findAd } from '#server/features/ads/store';
import type { Ruling } from '#server/features/moderation/log';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { MODERATORS } from '#server/infra/http/access';
import { type Api, idParams } from '#server/infra/http/api';
import { WRITE_RATE } from '#server/infra/http/rateLimits';
import { messageView } from '#src/utils/rules/core/siteViews';
import { remarkInput, restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import { hideAd, restoreAd } from './ads';
import { reinstateMember, suspendMember } from './members';

const response = { 200: messageView };

export function takedownRoutes(api: Api): void {
  function decide(
    path: string,
    body: typeof restrictionInput | typeof remarkInput,
    act: (transaction: Transaction, id: number, ruling: Ruling) => Promise<string>,
  ): void {
    api.post(
      `/moderation/${path}`,
      { config: { ...MODERATORS, ...WRITE_RATE }, schema: { params: idParams, body, response } },
      async ({ context, params, memberId, body: { reason } }) => ({
        message: await inTransaction(context, transaction =>
          act(transaction, params.id, { moderatorId: memberId, reason }),
        ),
      }),
    );
  }

  decide('ads/:id/hide', restrictionInput, async (...call) =>
    (await hideAd(...call)) ? 'The ad is hidden' : 'The ad was already hidden',
  );
  decide('ads/:id/restore', remarkInput, async (transaction, id, ruling) => {
    const wasHidden = await restoreAd(transaction, id, ruling);
    if ((await findAd(transaction, id)).isHiddenWithSeller) return 'The ad comes back once its seller is reinstated';
    return wasHidden ? 'The ad is restored' : 'The ad is not hidden';
  });
  decide('members/:id/suspend', restrictionInput, async (...call) =>
    (await suspendMember(...call)) ? 'The member is suspended' : 'The member was already suspended',
  );
  decide('members/:id/reinstate', remarkInput, async (...call) =>
    (await reinstateMember(...call)) ? 'The member is reinstated' : 'The member is not suspended',
  );
}
