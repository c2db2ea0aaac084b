import type { Context } from '#server/context';
import type { Db } from '#server/infra/db/schema';
import { idsOf } from '#server/infra/jobs/stages';
import { chunksOf, groupBy } from '#server/infra/lists';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import { kmBetween, type Position, toPoint } from '#src/utils/rules/place/distance';
import { findCandidates, type Sizes } from './candidates';
import type { Candidate, Interest, Opening } from './interest';
import { type FoundSwap, NearestSwaps, type Span } from './NearestSwaps';
import { gamesWantedBy, isUpForSwap, readOtherSides, readOwnSides, type Side } from './sides';
import { swapBetween } from './swapMatch';

const SIZES: Sizes = { rowsPerRead: 500, fewRows: 400 };
/** The lists of games in a query stay far below what either database allows. */
const OWN_GAMES_AT_ONCE = 2_000;
/** The first read of whole ads, which is doubled up to the last. A few can fill a page, since each can match many. */
const CANDIDATES_PER_READ = { first: 16, last: 128 };
const PAIRS_PER_TURN = 2_000;

/** A page of a member's matches. The sizes change only how it is found. */
export async function findSwaps(
  context: Context,
  memberId: number,
  cursor?: Cursor,
  sizes: Sizes = SIZES,
): Promise<Page<FoundSwap>> {
  const nearest = new NearestSwaps(cursor);
  for (const interest of await readInterests(context.db, memberId))
    await new Matcher(context, interest, nearest).run(sizes);
  return nearest.page();
}

async function readInterests(db: Db, memberId: number): Promise<Interest[]> {
  const own = db.selectFrom('ads').where(isUpForSwap).where('sellerId', '=', memberId).distinct();
  const offered = (await own.select('gameId').execute()).map(ad => ad.gameId);
  if (offered.length === 0) return [];
  const terms = await own.select(['exchangeGameId', 'lat', 'lng']).execute();
  const wishes = terms.some(ad => ad.exchangeGameId === null)
    ? await db.selectFrom('wishes').select('gameId').where('userId', '=', memberId).execute()
    : [];
  const wanted = new Set([...terms.flatMap(ad => ad.exchangeGameId ?? []), ...wishes.map(wish => wish.gameId)]);
  const positions = [...new Map(terms.map(ad => [placeKey(ad), ad])).values()];
  return [...chunksOf(offered, OWN_GAMES_AT_ONCE)].flatMap(some =>
    [...chunksOf([...wanted], OWN_GAMES_AT_ONCE)].map(games => ({ memberId, offered: some, wanted: games, positions })),
  );
}

const placeKey = ({ lat, lng }: Position): string => `${lat} ${lng}`;

/** Reads whole ads only as far as they can still get on the page, and the member's own only once somebody wants them. */
class Matcher {
  private readonly ownByGame = new Map<number, Side[]>();
  /** A search that changes sides finds some ads again. */
  private readonly paired = new Set<number>();
  private readonly spans = new Map<string, Span>();
  private readonly opening: Opening = {
    reachKm: () => this.nearest.reachKm,
    kmTo: position => this.spanOf(position).nearestKm,
    idsAt: position => this.nearest.idsThatFit(this.spanOf(position)),
  };

  constructor(
    private readonly context: Context,
    private readonly interest: Interest,
    private readonly nearest: NearestSwaps,
  ) {}

  async run(sizes: Sizes): Promise<void> {
    let size = CANDIDATES_PER_READ.first;
    for await (const found of findCandidates(this.context.db, this.interest, sizes, this.opening)) {
      let waiting = found.filter(ad => !this.paired.has(ad.id)).sort(this.likeliestFirst);
      while ((waiting = waiting.filter(this.fits)).length > 0) {
        await this.context.pause();
        await this.pairUp(idsOf(waiting.splice(0, size)));
        size = Math.min(2 * size, CANDIDATES_PER_READ.last);
      }
      await this.context.pause();
    }
  }

  private readonly likeliestFirst = (one: Candidate, other: Candidate): number =>
    this.spanOf(one).nearestKm - this.spanOf(other).nearestKm || other.id - one.id;

  private readonly fits = (ad: Candidate): boolean => {
    const { above, upTo } = this.opening.idsAt(ad);
    return above < ad.id && ad.id <= upTo;
  };

  private spanOf(position: Position): Span {
    let span = this.spans.get(placeKey(position));
    if (span) return span;
    const kms = this.interest.positions.map(own => kmBetween(toPoint(own), toPoint(position)));
    this.spans.set(placeKey(position), (span = { nearestKm: Math.min(...kms), farthestKm: Math.max(...kms) }));
    return span;
  }

  private async pairUp(ids: number[]): Promise<void> {
    const { context, ownByGame } = this;
    const { memberId, offered } = this.interest;
    for (const id of ids) this.paired.add(id);
    const others = await readOtherSides(context.db, memberId, ids, offered);
    const unread = [...new Set(others.flatMap(gamesWantedBy))].filter(
      gameId => !ownByGame.has(gameId) && offered.includes(gameId),
    );
    const read =
      unread.length > 0 ? groupBy(await readOwnSides(context.db, memberId, unread), own => own.ad.gameId) : null;
    for (const gameId of unread) ownByGame.set(gameId, read?.get(gameId) ?? []);

    let pairs = 0;
    for (const other of others.sort((one, next) => this.likeliestFirst(one.ad, next.ad)))
      for (const gameId of this.fits(other.ad) ? new Set(gamesWantedBy(other)) : [])
        for (const own of ownByGame.get(gameId) ?? []) {
          const match = swapBetween(own, other);
          if (match) this.nearest.offer({ ...match, mine: own.ad, theirs: other.ad });
          if (++pairs % PAIRS_PER_TURN === 0) await context.pause();
        }
  }
}
