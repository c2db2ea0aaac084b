import type { Context } from '../context';
import { hideAd } from '../features/moderation/takedowns/ads';
import { inTransaction } from '../infra/db/transaction';

/** As the operator's command does. */
export async function hideAsOperator(outer: Context, adId: number): Promise<void> {
  await inTransaction(outer, context => hideAd(context, adId, { moderatorId: null, reason: 'A sample reason' }));
}
