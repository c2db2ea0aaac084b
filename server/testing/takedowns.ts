import type { Context } from '#server/context';
import { hideAd } from '#server/features/moderation/takedowns/ads';
import { inTransaction } from '#server/infra/db/transaction';

/** As the operator's command does. */
export async function hideAsOperator(outer: Context, adId: number): Promise<void> {
  await inTransaction(outer, context => hideAd(context, adId, { moderatorId: null, reason: 'A sample reason' }));
}
