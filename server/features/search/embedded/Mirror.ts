import { setImmediate as nextTurn } from 'node:timers/promises';
import { INDEXED_AD_FIELDS } from '#server/features/search/adKeys';
import { SEARCHED_GAME_FIELDS } from '#server/features/search/gameRows';
import { prepare, type Prepared } from '#server/infra/db/prepare';
import { selectNewestRevision, type RevisedTable } from '#server/infra/db/revisions';
import type { Db } from '#server/infra/db/schema';
import { AdIndex } from './AdIndex';
import { CardCache } from './CardCache';
import { GameIndex } from './GameIndex';

/** Few enough that other requests hardly wait while they are taken in. */
const ROWS_PER_READ: Record<RevisedTable, number> = { ads: 200, games: 50 };

type Revisions = Record<RevisedTable, number | null>;

/** Search's copy of the ads and games. It reads the database's newer revisions before each answer, so none is stale. */
export class Mirror {
  readonly ads = new AdIndex();
  readonly games = new GameIndex();
  /** Room for about 50,000 and 15,000. */
  readonly cards = { ads: new CardCache(16e6), games: new CardCache(2e6) };
  private readonly seen: Record<RevisedTable, number> = { ads: 0, games: 0 };
  private looking: Promise<Revisions[]> | null = null;
  private taking: Promise<void> | null = null;
  private readonly readNewest: Prepared<Revisions>;

  constructor(private readonly db: Db) {
    this.readNewest = prepare(
      db,
      db.selectNoFrom([selectNewestRevision(db, 'ads').as('ads'), selectNewestRevision(db, 'games').as('games')]),
    );
  }

  /** Changes whenever anything is taken in. */
  get version(): number {
    return this.seen.ads + this.seen.games;
  }

  /** The first load. Sizing the columns once and sorting now spares memory, and the first searchers a wait. */
  async load(): Promise<void> {
    const { lastId } = await this.db
      .selectFrom('ads')
      .select(ad => ad.fn.max<number | null>('id').as('lastId'))
      .executeTakeFirstOrThrow();
    this.ads.columns.makeRoomFor(lastId ?? 0);
    await this.catchUp();
    for (const list of [this.ads.byAge, this.ads.byPrice]) list.inOrder();
  }

  async catchUp(): Promise<void> {
    const [newest] = await this.newestRevisions();
    while (this.seen.games < (newest.games ?? 0) || this.seen.ads < (newest.ads ?? 0)) {
      this.taking ??= this.take(this.seen.games < (newest.games ?? 0) ? 'games' : 'ads').finally(
        () => (this.taking = null),
      );
      await this.taking;
    }
  }

  /** The requests of one turn share one look at the database, made after the last of them has arrived. */
  private newestRevisions(): Promise<Revisions[]> {
    return (this.looking ??= nextTurn().then(() => {
      this.looking = null;
      return this.readNewest();
    }));
  }

  /** Callers share the read and the pause after it, so a turn has one full read however many of them wait. */
  private async take(table: RevisedTable): Promise<void> {
    const taken = await (table === 'games' ? this.takeGames() : this.takeAds());
    if (taken === ROWS_PER_READ[table]) await nextTurn();
  }

  private async takeGames(): Promise<number> {
    const rows = await this.db
      .selectFrom('games')
      .select(SEARCHED_GAME_FIELDS)
      .where('revision', '>', this.seen.games)
      .orderBy('revision')
      .limit(ROWS_PER_READ.games)
      .execute();
    for (const row of rows) {
      this.games.put(row);
      this.cards.games.forget(row.id);
      this.seen.games = row.revision;
    }
    this.cards.ads.clear();
    return rows.length;
  }

  private async takeAds(): Promise<number> {
    const rows = await this.db
      .selectFrom('ads')
      .select(INDEXED_AD_FIELDS)
      .where('revision', '>', this.seen.ads)
      .orderBy('revision')
      .limit(ROWS_PER_READ.ads)
      .execute();
    for (const row of rows) {
      this.ads.put(row);
      this.cards.ads.forget(row.id);
      this.seen.ads = row.revision;
    }
    return rows.length;
  }
}
