// Catalogue entries and their ads, made without the picker, so that a test does not depend on how search ranks.
import type { Context } from '#server/context';
import { NO_DETAILS } from '#server/features/catalogue/games';
import { titleKey } from '#server/features/catalogue/record';
import { nextRevision } from '#server/infra/db/revisions';
import type { Member } from './client';
import { jpeg } from './fixtures';

/** Stores a game even if an import would join it to another, and returns it as the API gives it. */
export async function storeGame({ db }: Context, title: string, platforms: string, columns: object = {}) {
  const { id } = await db
    .insertInto('games')
    .values({
      title,
      titleKey: titleKey(title),
      platforms,
      ...NO_DETAILS,
      revision: await nextRevision(db, 'games'),
      ...columns,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id: String(id), title, platforms: platforms.split(' ') };
}

export function adFor(game, changes: object = {}) {
  const terms = { condition: 'good', priceMode: 'fixed', price: 25, inPerson: true };
  return { gameId: game.id, platformId: game.platforms[0], ...terms, ...changes };
}

export function swapOf(game, changes: object = {}) {
  const item = { offeredGameId: game.id, offeredPlatformId: game.platforms[0], offeredCondition: 'good' };
  return { type: 'exchange', ...item, ...changes };
}

/** Publishes an ad for a title, as "List it anyway" does. */
export async function listAnyway(member: Member, title: string, platformId: string, changes: object = {}) {
  const game = await member.ok('POST', '/games', { title, platformId });
  const photo = await member.upload(await jpeg(16, 16));
  return member.ok('POST', '/ads', adFor(game, { platformId, photos: [photo.id], ...changes }));
}
