import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { findAd } from '../ads/store';
import { takeAdAction } from '../deals/adChanges';

export function hideAd(outer: Context, id: number): Promise<void> {
  return inTransaction(outer, async context => takeAdAction(context, await findAd(context, id), 'hide'));
}
