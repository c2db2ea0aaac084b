import { deletePhotos } from '#server/features/photos/store';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { AD_LIFETIME, AD_TRANSITIONS, type AdAction, canChangeAd } from '#src/utils/rules/ad/adStates';
import { updateAd } from './store';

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
  ad: Pick<Row<'ads'>, 'id' | 'status'>,
  action: AdAction,
  changes: Partial<Row<'ads'>> = {},
): Promise<void> {
  if (!canChangeAd(ad.status, action)) {
    throw conflict(
      ad.status === 'hidden' ? 'This ad was taken down by the marketplace' : `This ad is already ${ad.status}`,
    );
  }
  const status = AD_TRANSITIONS[action].to;
  await updateAd(context, ad.id, {
    ...changes,
    status,
    expiresAt: status === 'active' ? context.now() + AD_LIFETIME : null,
    expiredAt: action === 'expire' ? context.now() : null,
    ...(action === 'sold' && { soldAt: context.now() }),
    ...(action === 'delete' && ERASED),
  });
  if (action === 'delete') await deletePhotos(context, photo => photo('adId', '=', ad.id));
}
