import { findGame, updateGame } from '#server/features/catalogue/games';
import { forgetPictures } from '#server/features/catalogue/pictures/kept';
import { slotKey, slotsOf, withoutRemoved } from '#server/features/catalogue/pictures/slots';
import { logAction, type Ruling } from '#server/features/moderation/log';
import { joinList, splitList } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { notFound } from '#server/infra/errors';

/** No import brings it back. Returns false, and does nothing, if the game no longer has it. */
export async function removePicture(context: Transaction, id: number, key: string, ruling: Ruling): Promise<boolean> {
  const game = await findGame(context.db, id);
  if (!game) throw notFound('game');
  const urls = slotsOf(game).flatMap(slot => (slotKey(slot) === key ? slot.urls : []));
  if (urls.length === 0) return false;
  const removed = [...new Set([...splitList(game.removedUrls), ...urls])];
  await updateGame(context.db, game.id, { ...withoutRemoved(game, removed), removedUrls: joinList(removed) });
  await forgetPictures(context, urls);
  await logAction(context, 'removePicture', ruling, { gameId: game.id });
  return true;
}
