import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { AD_TRANSITIONS, canChangeAd, type AdAction } from '#src/utils/rules/ad/adStates';
import type { Cause } from './cause';
import { changeAd } from './changeAd';

const ERASED: Partial<Row<'ads'>> = {
  photoIds: '',
  hiddenPhotoIds: null,
  hiddenReason: null,
  description: '',
  edition: null,
  placeId: null,
  town: '',
  lat: 0,
  lng: 0,
  idempotencyKey: null,
};

/** Moves an ad along its state table. */
export async function moveAd(
  context: Transaction,
  ad: Row<'ads'>,
  action: AdAction,
  cause: Cause,
  changes: Partial<Row<'ads'>> = {},
): Promise<void> {
  if (!canChangeAd(ad.status, action)) throw conflict(`refusal.adIs.${ad.status}`);
  const stamps = { expire: { expiredAt: context.now() }, sold: { soldAt: context.now() }, delete: ERASED };
  const more = (stamps as Partial<Record<AdAction, object>>)[action];
  await changeAd(context, ad, { ...changes, ...more, status: AD_TRANSITIONS[action].to }, cause);
}
