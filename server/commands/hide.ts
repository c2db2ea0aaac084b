import { hideAd } from '#server/features/moderation/takedowns/ads';
import { inTransaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';
import type { Settings } from '#server/settings';
import { restrictionInput } from '#src/utils/rules/moderation/moderationInput';
import { firstProblemIn } from './firstProblemIn';
import { withMarketplace } from './withMarketplace';

export function hide(settings: Settings, adId: number, reason: string): Promise<void> {
  const { data, error } = restrictionInput.safeParse({ reason });
  if (error) throw new UserError(`--reason: ${firstProblemIn(error)}`);
  return withMarketplace(settings, true, async outer =>
    (await inTransaction(outer, context => hideAd(context, adId, { moderatorId: null, ...data })))
      ? `Ad ${adId} is taken down, and its seller will be told why. A moderator can restore it`
      : `Ad ${adId} was already taken down`,
  );
}
