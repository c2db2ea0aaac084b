import { restrictionInput } from '../../src/utils/rules/moderationInput';
import { hideAd } from '../features/moderation/takedowns/ads';
import { inTransaction } from '../infra/db/transaction';
import { UserError } from '../infra/errors';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function hide(settings: Settings, adId: number, reason: string): Promise<void> {
  const { data, error } = restrictionInput.safeParse({ reason });
  if (error) throw new UserError(`--reason: ${error.issues[0].message}`);
  return withMarketplace(settings, true, async outer =>
    (await inTransaction(outer, context => hideAd(context, adId, { moderatorId: null, ...data })))
      ? `Ad ${adId} is taken down, and its seller will be told why. A moderator can restore it`
      : `Ad ${adId} was already taken down`,
  );
}
