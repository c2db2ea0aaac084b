import { findAd } from '#server/features/ads/store';
import { findGame, updateGame } from '#server/features/catalogue/games';
import { isSuspended } from '#server/features/members/suspension';
import { addressedTo, type Ruling } from '#server/features/moderation/log';
import { closeCasesOn } from '#server/features/reports/closeCases';
import { BY_MARKETPLACE, changeAd } from '#server/features/selling/changeAd';
import { bringBack, putAway } from '#server/features/selling/hiding';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { eachRow, type Stage } from '#server/infra/jobs/stages';
import type { AdStatus } from '#src/utils/rules/ad/adStates';
import { logAndTell } from './takedownMail';

/** Hiding and restoring their own ad would let a moderator clear the reports on it. */
async function findOthersAd(context: Transaction, adId: number, { moderatorId }: Ruling): Promise<Row<'ads'>> {
  const ad = await findAd(context, adId);
  if (ad.sellerId === moderatorId) throw conflict('refusal.decideOwnAd');
  return ad;
}

/** Returns false, and does nothing, if the ad was already hidden for itself. */
export async function hideAd(context: Transaction, adId: number, ruling: Ruling): Promise<boolean> {
  return takeDown(context, await findOthersAd(context, adId, ruling), ruling);
}

/** The same as the consequence of another decision, which a moderator's own ad does not escape. */
export async function takeDown(context: Transaction, ad: Row<'ads'>, decided: Ruling): Promise<boolean> {
  const { id: adId } = ad;
  if (ad.status === 'hidden' && !ad.isHiddenWithSeller) return false;
  const ruling = await addressedTo(context, ad.sellerId, decided);
  const why = { hiddenReason: ruling.reason, isHiddenWithSeller: 0 };
  if (ad.status !== 'hidden') await putAway(context, ad, BY_MARKETPLACE, why);
  // One that a suspension took down no longer comes back with its seller, and its time to object starts anew.
  else await changeAd(context, ad, { ...why, hiddenAt: context.now() }, BY_MARKETPLACE);
  await logAndTell(context, 'hide', ruling, { memberId: ad.sellerId, adId });
  await closeCasesOn(context, 'ad', adId);
  return true;
}

/** Returns false, and does nothing, unless the ad was hidden for itself. A suspended seller's ad waits for them. */
export async function restoreAd(context: Transaction, adId: number, ruling: Ruling): Promise<boolean> {
  const ad = await findOthersAd(context, adId, ruling);
  if (ad.status !== 'hidden' || ad.isHiddenWithSeller) return false;
  const game = await findGame(context.db, ad.gameId);
  if (game?.barredReason) throw conflict('refusal.restoreBarred');
  // Its title is to be decided anew, and so returns to the queue.
  if (game?.isRejected) await updateGame(context.db, game.id, { isRejected: 0 });
  if (await isSuspended(context, ad.sellerId))
    await changeAd(context, ad, { hiddenReason: null, isHiddenWithSeller: 1 }, BY_MARKETPLACE);
  else await bringBack(context, ad);
  await logAndTell(context, 'restore', ruling, { memberId: ad.sellerId, adId });
  return true;
}

/** Takes down a game's ads, and those that would otherwise come back with their suspended seller. */
export function takeDownAdsFor(gameId: number, ruling: Ruling, statuses: readonly AdStatus[]): Stage {
  return eachRow({
    rows: ({ db }) =>
      db
        .selectFrom('ads')
        .selectAll()
        .where('gameId', '=', gameId)
        .where(ad => ad('status', 'in', statuses).or(ad('status', '=', 'hidden').and('isHiddenWithSeller', '=', 1))),
    act: (context, ad) => takeDown(context, ad, ruling),
  });
}
