import { findGame, updateGame } from '#server/features/catalogue/games';
import { inWords, logAction, type Ruling } from '#server/features/moderation/log';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, notFound } from '#server/infra/errors';
import { steppedJob, workInSteps } from '#server/infra/jobs/steps';
import { translatorForReader } from '#server/infra/mail/readers';
import { AD_STATUSES, isOpen } from '#src/utils/rules/ad/adStates';
import { takeDownAdsFor } from './ads';

// A barred game stays in the catalogue, and cannot be listed or offered.

export const enforceBar = steppedJob<{ gameId: number; ruling: Ruling }>(
  'enforce a bar',
  ({ gameId, ruling }) => [takeDownAdsFor(gameId, ruling, AD_STATUSES.filter(isOpen))],
  { isWanted: async ({ db }, { gameId }) => Boolean((await findGame(db, gameId))?.barredReason) },
);

async function requireGame({ db }: Transaction, id: number): Promise<Row<'games'>> {
  const game = await findGame(db, id);
  if (!game) throw notFound('game');
  return game;
}

/** Returns false, and does nothing, if the game was already barred. */
export async function barGame(context: Transaction, id: number, ruling: Ruling): Promise<boolean> {
  const { id: gameId, barredReason, isProvisional } = await requireGame(context, id);
  if (isProvisional) throw conflict('refusal.barProvisional');
  if (barredReason !== null) return false;
  await updateGame(context.db, gameId, { barredReason: inWords(translatorForReader(context, null), ruling).reason });
  await logAction(context, 'barGame', ruling, { gameId });
  await workInSteps(context, enforceBar, { gameId, ruling });
  return true;
}

/** Its ads stay hidden until each is restored. Returns false, and does nothing, if the game was not barred. */
export async function unbarGame(context: Transaction, id: number, ruling: Ruling): Promise<boolean> {
  const { id: gameId, barredReason } = await requireGame(context, id);
  if (barredReason === null) return false;
  await updateGame(context.db, gameId, { barredReason: null });
  await logAction(context, 'unbarGame', ruling, { gameId });
  return true;
}
