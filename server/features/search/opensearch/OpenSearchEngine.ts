import type { Context } from '#server/context';
import type { IndexLag, SearchEngine, TextSearch } from '#server/features/search/engine';
import type { GamesAsIds } from '#server/features/search/pickerPage';
import type { RevisedTable } from '#server/infra/db/revisions';
import { Cluster, ClusterFailure } from '#server/infra/opensearch/Cluster';
import { FollowedIndex } from '#server/infra/opensearch/FollowedIndex';
import { Follower } from '#server/infra/opensearch/Follower';
import type { GameQuery } from '#src/utils/rules/search/searchInput';
import { checkAddress, openFeeds, type Feeds } from './feeds';
import { countAds, findAds } from './findAds';
import type { AdText, Indexes, Titles } from './textSeam';
import { openTitles } from './titles/openTitles';

/** For all the calls that one text needs. After that, the search gives 503. */
export const SEARCH_LIMIT_MS = 5_000;
const SEARCH_CONNECTIONS = 8;
const LEARN_MS = 500;

/** Search in OpenSearch. Answers do not wait for the feed, so they can be a moment behind the database. */
export class OpenSearchEngine implements SearchEngine {
  private readonly indexes: Indexes;
  private readonly titles: Titles;
  private readonly followers: Follower[];
  private learning?: NodeJS.Timeout;

  static async open(context: Context, address: string, limitMs: number = SEARCH_LIMIT_MS): Promise<OpenSearchEngine> {
    const searching = await Cluster.at(address, { connections: SEARCH_CONNECTIONS, timeMs: limitMs });
    return new OpenSearchEngine(context, searching, await openFeeds(context, address), limitMs);
  }

  private constructor(
    { db, log }: Context,
    private readonly searching: Cluster,
    readonly writing: Feeds,
    private readonly limitMs: number,
  ) {
    const indexOf = (table: RevisedTable): FollowedIndex =>
      new FollowedIndex(this.searching, writing.feeds[table].generations.serving);
    this.indexes = { ads: indexOf('ads'), games: indexOf('games') };
    this.titles = openTitles(db, this.searching, this.indexes);
    this.followers = Object.values(writing.feeds).map(feed => new Follower(feed, log));
  }

  async start(): Promise<void> {
    await checkAddress(this.searching).catch(async (error: unknown) => {
      await this.stop();
      throw error;
    });
    await this.titles.catchUp();
    // A failure here is the database's, which the feeds report.
    this.learning = setInterval(() => this.titles.catchUp().catch(() => {}), LEARN_MS).unref();
    for (const follower of this.followers) follower.start();
  }

  async stop(): Promise<void> {
    clearInterval(this.learning);
    const stopped = this.followers.map(follower => follower.stop());
    await Promise.all([...stopped, this.searching.close(), this.writing.cluster.close()]);
  }

  async freshen(): Promise<void> {}

  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return work();
  }

  adsAbout(text: string, now: number): TextSearch {
    let deadline: number | undefined;
    let understood: Promise<AdText | null> | undefined;
    const withText = <Result>(use: (understood: AdText | null) => Result | Promise<Result>): Promise<Result> => {
      understood ??= text.trim() === '' ? Promise.resolve(null) : this.titles.understandForAds(text);
      return this.before((deadline ??= Date.now() + this.limitMs), understood.then(use));
    };
    return {
      run: query => withText(meant => findAds(this.indexes.ads, query, meant, now)),
      count: query => withText(meant => countAds(this.indexes.ads, query, meant, now)),
      meaning: () => withText(meant => meant ?? { isUnknown: false }),
      likeliestGame: () => withText(meant => meant?.likeliestGame()),
    };
  }

  findGames(query: GameQuery, ownIds: number[]): Promise<GamesAsIds> {
    return this.before(Date.now() + this.limitMs, this.titles.findGames(query, ownIds));
  }

  lag(): Promise<IndexLag[]> {
    return Promise.all(this.followers.map(async each => ({ index: each.feed.spec.table, ...(await each.lag()) })));
  }

  private before<Result>(deadline: number, work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => reject(new ClusterFailure(0, `no answer within ${this.limitMs} ms`));
      const timer = setTimeout(giveUp, Math.max(1, deadline - Date.now()));
      void work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }
}
