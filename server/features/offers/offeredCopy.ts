import { isOpen } from '#src/utils/rules/ad/adStates';
import type { OfferInput } from '#src/utils/rules/offer/offerInput';
import type { Phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { isReserved } from '#server/features/ads/offerSql';
import { currentGameId } from '#server/features/catalogue/games';
import { invalid, type Refusal } from '#server/infra/errors';
import { isStillSameItem } from './sameItem';

const refusal = (problem: Phrase): Refusal => invalid({ offeredAdId: problem });

/** The offer with its game's present id, and with the game, platform and condition of the ad that it names. */
export async function withOfferedCopy(context: Context, buyerId: number, sent: OfferInput): Promise<OfferInput> {
  const { db } = context;
  if (sent.type !== 'exchange') return sent;
  if (!sent.offeredAdId)
    return { ...sent, offeredGameId: sent.offeredGameId && (await currentGameId(db, sent.offeredGameId)) };

  const ad = await db
    .selectFrom('ads')
    .select(['status', 'gameId', 'platformId', 'condition', isReserved.as('reserved')])
    .where('id', '=', sent.offeredAdId)
    .where('sellerId', '=', buyerId)
    .executeTakeFirst();
  if (!ad) throw refusal('invalid.ownAd');
  if (!isOpen(ad.status)) throw refusal(`refusal.cannotBeOffered.${ad.status}`);
  if (ad.reserved) throw refusal('refusal.offeredAdReserved');
  // Whatever the buyer gave besides is what they saw, and nobody offers a copy that they did not mean.
  const seen = {
    gameId: sent.offeredGameId ?? ad.gameId,
    platformId: sent.offeredPlatformId ?? ad.platformId,
    condition: sent.offeredCondition ?? ad.condition,
  };
  if (!(await isStillSameItem(context, seen, ad))) throw refusal('refusal.offeredAdChanged');
  return {
    ...sent,
    offeredGameId: await currentGameId(db, ad.gameId),
    offeredPlatformId: ad.platformId,
    offeredCondition: ad.condition,
  };
}
