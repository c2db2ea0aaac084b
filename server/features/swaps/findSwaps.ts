import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '#server/infra/db/schema';
import { chunksOf, groupBy } from '#server/infra/lists';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { candidateIds, type Sizes } from './candidates';
import { type FoundSwap, NearestSwaps } from './NearestSwaps';
import { gamesWantedBy, isUpForSwap, readOtherSides, readOwnSides, type Side } from './sides';
import { swapBetween } from './swapMatch';

const SIZES: Sizes = { rowsPerRead: 500, fewRows: 400 };
const CANDIDATES_PER_READ = 100;
const PAIRS_PER_TURN = 2_000;

/** A page of a member's matches. The sizes change only how it is found. */
export async function findSwaps(
  db: Db,
  memberId: number,
  cursor?: Cursor,
  sizes: Sizes = SIZES,
): Promise<Page<FoundSwap>> {
  const nearest = new NearestSwaps(cursor);
  const own = db.selectFrom('ads').select('id').where(isUpForSwap).where('sellerId', '=', memberId);
  const ownIds = (await own.execute()).map(({ id }) => id);
  for (const ids of chunksOf(ownIds, sizes.rowsPerRead)) {
    await matchSides(db, memberId, await readOwnSides(db, memberId, ids), nearest, sizes);
    await nextTurn();
  }
  return nearest.page();
}

async function matchSides(db: Db, memberId: number, own: Side[], nearest: NearestSwaps, sizes: Sizes): Promise<void> {
  const wanted = new Set<number>();
  for (const side of own) for (const gameId of gamesWantedBy(side)) wanted.add(gameId);
  if (wanted.size === 0) return;
  const ownByGame = groupBy(own, ({ ad }) => ad.gameId);
  const offered = [...ownByGame.keys()];
  const interest = { offered, wanted: [...wanted], positions: own.map(({ ad }) => ad) };

  for await (const found of candidateIds(db, interest, sizes, () => nearest.reachKm)) {
    await nextTurn();
    for (const ids of chunksOf(found, CANDIDATES_PER_READ)) {
      await pairUp(ownByGame, await readOtherSides(db, memberId, ids, offered), nearest);
      await nextTurn();
    }
  }
}

async function pairUp(ownByGame: Map<number, Side[]>, others: Side[], nearest: NearestSwaps): Promise<void> {
  let pairs = 0;
  for (const other of others)
    for (const gameId of new Set(gamesWantedBy(other)))
      for (const own of ownByGame.get(gameId) ?? []) {
        const match = swapBetween(own, other);
        if (match) nearest.offer({ ...match, mine: own.ad, theirs: other.ad });
        if (++pairs % PAIRS_PER_TURN === 0) await nextTurn();
      }
}
