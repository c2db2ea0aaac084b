import { AD_STATUSES, isOpen } from '../../../src/utils/rules/adStates';
import type { AdCount } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { steppedJob, workInSteps } from '../../infra/jobs/steps';
import { requireProfile } from '../members/profile';
import { placeById } from '../places/lookup';
import { ADS_PER_STEP, nextVersion, updateAd } from './store';

function openAdsAt({ db }: Context, sellerId: number, placeId: number) {
  return db
    .selectFrom('ads')
    .where('sellerId', '=', sellerId)
    .where('status', 'in', AD_STATUSES.filter(isOpen))
    .where('placeId', '=', placeId);
}

export function countAdsAt(context: Context, sellerId: number, placeId: number): Promise<AdCount> {
  return openAdsAt(context, sellerId, placeId)
    .select(ad => ad.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

interface Move {
  sellerId: number;
  fromPlaceId: number;
  toPlaceId: number;
}

export const moveAdsToPlace = steppedJob<Move>('move ads to a place', async (context, move) => {
  const { id: placeId, town, lat, lng } = await placeById(context.db, move.toPlaceId);
  const ads = await openAdsAt(context, move.sellerId, move.fromPlaceId)
    .select(['id', 'updatedAt'])
    .limit(ADS_PER_STEP)
    .execute();
  for (const ad of ads)
    await updateAd(context, ad.id, { placeId, town, lat, lng, updatedAt: nextVersion(context, ad) });
  return ads.length === ADS_PER_STEP ? move : null;
});

/** Moves the member's open ads at one place to the place in their profile. Ads that they put elsewhere stay. */
export function followSeller(outer: Context, sellerId: number, fromPlaceId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const toPlaceId = await requireProfile(context, sellerId);
    if (toPlaceId !== fromPlaceId) await workInSteps(context, moveAdsToPlace, { sellerId, fromPlaceId, toPlaceId });
  });
}
