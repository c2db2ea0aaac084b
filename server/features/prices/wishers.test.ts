import fc from 'fast-check';
import { moveWishes } from '#server/features/wishlist/wishes';
import { inTransaction } from '#server/infra/db/transaction';
import { signUpMany } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { countWishers } from './wishers';

const market = marketForEachTest();
const PLATFORMS = ['switch', 'wiiu'] as const;
const GAMES = [1, 2];

test('whichever way items come, change and go, each free member counts once', async () => {
  const [members, mo] = [await signUpMany(market, 'Player', 3), await signUpModerator(market)];
  const { context } = market;
  const { db } = context;
  const suspended = new Set();
  let wishes = [];
  const isTaken = ({ userId, gameId, platformId }) =>
    wishes.some(wish => wish.userId === userId && wish.gameId === gameId && wish.platformId === platformId);
  const changes = {
    add: wish =>
      isTaken(wish) ||
      db
        .insertInto('wishes')
        .values({ ...wish, alertsOn: 0, createdAt: 0 })
        .execute(),
    change: ({ platformId }, old) =>
      !old ||
      isTaken({ ...old, platformId }) ||
      db.updateTable('wishes').set({ platformId }).where('id', '=', old.id).execute(),
    remove: (_wish, old) => old && db.deleteFrom('wishes').where('id', '=', old.id).execute(),
    async merge({ gameId }) {
      const wishes = await db.selectFrom('wishes').selectAll().where('gameId', '=', gameId).execute();
      if (wishes.length > 0) await inTransaction(context, each => moveWishes(each, wishes, 3 - gameId));
    },
    forget: ({ userId }) => db.deleteFrom('wishes').where('userId', '=', userId).execute(),
    suspendOrFree({ userId }) {
      const action = suspended.delete(userId) ? 'reinstate' : suspended.add(userId) && 'suspend';
      return mo.ok('POST', `/moderation/members/${userId}/${action}`, { reason: 'A sample reason' });
    },
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(changes), ...Array(5).fill('add')),
    fc.record({
      userId: fc.constantFrom(...members.map(member => Number(member.user.id))),
      gameId: fc.constantFrom(...GAMES),
      platformId: fc.constantFrom(null, ...PLATFORMS),
    }),
    fc.nat(999),
  );

  let mostRepeats = 0;
  for (const [change, wish, pick] of fc.sample(step, { seed: 4, numRuns: 400 })) {
    await changes[change](wish, wishes[pick % wishes.length]);
    wishes = await db.selectFrom('wishes').selectAll().orderBy('id').execute();
    for (const gameId of GAMES) {
      const free = wishes.filter(each => each.gameId === gameId && !suspended.has(each.userId));
      const people = some => new Set(some.map(each => each.userId)).size;
      const { total, on } = await countWishers(db, gameId);
      expect([total, ...PLATFORMS.map(on)]).toEqual([
        people(free),
        ...PLATFORMS.map(platform => people(free.filter(each => (each.platformId ?? platform) === platform))),
      ]);
      mostRepeats = Math.max(mostRepeats, free.length - total);
    }
  }
  expect(mostRepeats).toBeGreaterThan(2);
});
