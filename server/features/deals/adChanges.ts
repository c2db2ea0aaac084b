// Changes to an ad, with what they do to its offers.
import type { AdInput } from '../../../src/utils/rules/adInput';
import type { AdAction } from '../../../src/utils/rules/adStates';
import type { Context } from '../../context';
import type { Row } from '../../infra/db/schema';
import { inTransaction, type Transaction } from '../../infra/db/transaction';
import { moveAd } from '../ads/lifecycle';
import { findOwnAd } from '../ads/store';
import { rewriteAd } from '../ads/write';
import { declinePendingOffers } from './declineOffers';

const WHY_OFFERS_END: Partial<Record<AdAction, string>> = {
  sold: 'The game has been sold.',
  delete: 'The seller deleted the ad.',
  hide: 'The ad was taken down.',
};

export async function takeAdAction(
  context: Transaction,
  ad: Pick<Row<'ads'>, 'id' | 'status'>,
  action: AdAction,
): Promise<void> {
  await moveAd(context, ad, action);
  const reason = WHY_OFFERS_END[action];
  if (reason) await declinePendingOffers(context, ad.id, reason);
}

export function changeOwnAd(
  outer: Context,
  id: number,
  memberId: number,
  action: Exclude<AdAction, 'hide'>,
): Promise<void> {
  return inTransaction(outer, async context => takeAdAction(context, await findOwnAd(context, id, memberId), action));
}

export function editAd(outer: Context, id: number, sellerId: number, input: AdInput): Promise<void> {
  return inTransaction(outer, async context => {
    if (await rewriteAd(context, await findOwnAd(context, id, sellerId), input))
      await declinePendingOffers(context, id, 'The seller changed the ad’s game, platform or condition.');
  });
}
