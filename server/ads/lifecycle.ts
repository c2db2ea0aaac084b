import { AD_TRANSITIONS, type AdAction, canChangeAd } from '../../src/utils/rules/adStates';
import { type Context, inTransaction } from '../context';
import type { Row } from '../db/schema';
import { conflict } from '../errors';
import { declinePendingOffers } from '../offers/closing';
import { findAd, findOwnAd, updateAd } from './store';

const WHY_OFFERS_END: Partial<Record<AdAction, string>> = {
  sold: 'The game has been sold.',
  delete: 'The seller deleted the ad.',
  hide: 'The ad was taken down.',
};

const ERASED: Partial<Record<AdAction, Partial<Row<'ads'>>>> = {
  hide: { photoIds: '' },
  delete: {
    photoIds: '',
    description: '',
    edition: null,
    placeId: null,
    town: '',
    lat: 0,
    lng: 0,
    idempotencyKey: null,
  },
};

/** Call it inside a transaction. */
export async function takeAdAction(
  context: Context,
  ad: Pick<Row<'ads'>, 'id' | 'status'>,
  action: AdAction,
): Promise<void> {
  if (!canChangeAd(ad.status, action)) {
    throw conflict(
      ad.status === 'hidden' ? 'This ad was taken down by the marketplace' : `This ad is already ${ad.status}`,
    );
  }
  const erased = ERASED[action];
  await updateAd(context, ad.id, { ...erased, status: AD_TRANSITIONS[action].to });
  if (erased) await context.db.deleteFrom('photos').where('adId', '=', ad.id).execute();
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

export function hideAd(outer: Context, id: number): Promise<void> {
  return inTransaction(outer, async context => takeAdAction(context, await findAd(context, id), 'hide'));
}
