import type { Context } from '#server/context';
import { openAdsAt } from '#server/features/ads/store';
import { placeColumns } from '#server/features/ads/termColumns';
import { requireProfile } from '#server/features/members/profile';
import { placeById } from '#server/features/places/lookup';
import { inTransaction } from '#server/infra/db/transaction';
import { eachRow } from '#server/infra/jobs/stages';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { BY_SELLER, changeAd } from './changeAd';

interface Move {
  sellerId: number;
  fromPlaceId: number;
  toPlaceId: number;
}

export const moveAdsToPlace = steppedJob<Move>('move ads to a place', ({ sellerId, fromPlaceId, toPlaceId }) => [
  eachRow({
    rows: context => openAdsAt(context, sellerId, fromPlaceId).selectAll(),
    act: async (context, ad) => changeAd(context, ad, placeColumns(await placeById(context.db, toPlaceId)), BY_SELLER),
  }),
]);

/** Moves the member's open ads at one place to the place in their profile. Ads that they put elsewhere stay. */
export function followSeller(outer: Context, sellerId: number, fromPlaceId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const toPlaceId = await requireProfile(context, sellerId);
    if (toPlaceId !== fromPlaceId) await workInSteps(context, moveAdsToPlace, { sellerId, fromPlaceId, toPlaceId });
  });
}
