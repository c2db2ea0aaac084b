import { LIMITS } from '#src/utils/rules/core/limits';
import type { WishChanges, WishInput } from '#src/utils/rules/wish/wishInput';
import { phrase } from '#src/utils/text/phrase';
import type { Context } from '#server/context';
import { chosenGame } from '#server/features/catalogue/games';
import { readProfile } from '#server/features/members/profile';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, invalid, notFound } from '#server/infra/errors';
import { idsOf } from '#server/infra/jobs/stages';

export type WishRow = Omit<Row<'wishes'>, 'isRepeat'>;

const NOWHERE = { nearLat: null, nearLng: null, nearName: null };

/** Newest first. */
export function wishesOf({ db }: Context, userId: number): Promise<WishRow[]> {
  return db
    .selectFrom('wishes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

export async function findWish({ db }: Context, userId: number, id: number): Promise<WishRow> {
  const wish = await db
    .selectFrom('wishes')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!wish) throw notFound('wish');
  return wish;
}

export function addWish(
  outer: Context,
  userId: number,
  { gameId, createdAt, ...changes }: WishInput,
): Promise<WishRow> {
  return inTransaction(outer, async context => {
    const others = await wishesOf(context, userId);
    const blank = {
      userId,
      gameId,
      platformId: null,
      maxPrice: null,
      maxKm: null,
      region: null,
      boxedOnly: 0,
      alertsOn: 1,
      ...NOWHERE,
      createdAt: createdAt ? Math.min(Date.parse(createdAt), context.now()) : context.now(),
    };
    const wish = await changed(context, blank, changes, others);
    if (others.length >= LIMITS.wishlistItems)
      throw conflict(phrase('refusal.wishlistFull', { max: LIMITS.wishlistItems }));
    return context.db.insertInto('wishes').values(wish).returningAll().executeTakeFirstOrThrow();
  });
}

export function changeWish(outer: Context, userId: number, id: number, changes: WishChanges): Promise<WishRow> {
  return inTransaction(outer, async context => {
    const others = (await wishesOf(context, userId)).filter(other => other.id !== id);
    const wish = await changed(context, await findWish(context, userId, id), changes, others);
    return context.db.updateTable('wishes').set(wish).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
  });
}

async function changed(
  context: Transaction,
  wish: Omit<WishRow, 'id'>,
  changes: WishChanges,
  others: WishRow[],
): Promise<Omit<WishRow, 'id'>> {
  const { userId, createdAt } = wish;
  const {
    platformId = wish.platformId,
    maxPrice = wish.maxPrice,
    maxKm = wish.maxKm,
    region = wish.region,
    boxedOnly = wish.boxedOnly,
    alertsOn = wish.alertsOn,
  } = changes;
  const { placeId } = await readProfile(context, userId);
  const { near } = changes;
  const { nearLat, nearLng, nearName } = near
    ? { nearLat: near.lat, nearLng: near.lng, nearName: near.label }
    : near === null
      ? NOWHERE
      : wish;
  if (maxKm !== null && !placeId && nearLat === null) throw invalid({ maxKm: 'refusal.needsPlace' });
  // A platform that the game has lost since does not stand in the way of other changes.
  const newPlatform = platformId === wish.platformId ? null : platformId;
  const { id: gameId } = await chosenGame(context.db, ['gameId', wish.gameId], ['platformId', newPlatform]);
  if (others.some(other => other.gameId === gameId && other.platformId === platformId))
    throw conflict('refusal.alreadyWished');
  return {
    userId,
    gameId,
    platformId,
    maxPrice,
    maxKm,
    region,
    ...(maxKm === null ? NOWHERE : { nearLat, nearLng, nearName }),
    boxedOnly: Number(boxedOnly),
    alertsOn: Number(alertsOn),
    createdAt,
  };
}

export function removeWish(outer: Context, userId: number, id: number): Promise<void> {
  return inTransaction(outer, async context => {
    await findWish(context, userId, id);
    await context.db.deleteFrom('wishes').where('id', '=', id).execute();
  });
}

/** Points items at the game that theirs was merged into. */
export async function moveWishes({ db }: Transaction, wishes: WishRow[], intoId: number): Promise<void> {
  const members = wishes.map(wish => wish.userId);
  const kept = await db
    .selectFrom('wishes')
    .selectAll()
    .where('userId', 'in', members)
    .where('gameId', '=', intoId)
    .execute();
  // Whoever wanted both entries keeps the item that they have for the one that stays.
  const doubles = wishes.filter(wish =>
    kept.some(other => other.userId === wish.userId && other.platformId === wish.platformId),
  );
  await db
    .deleteFrom('wishes')
    .where('id', 'in', [0, ...doubles.map(wish => wish.id)])
    .execute();
  await db.updateTable('wishes').set({ gameId: intoId }).where('id', 'in', idsOf(wishes)).execute();
}
