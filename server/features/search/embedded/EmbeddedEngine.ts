import type { Context } from '#server/context';
import type { IndexLag, KeptCards, Meaning, SearchEngine, TextSearch } from '#server/features/search/engine';
import type { GamesAsIds } from '#server/features/search/pickerPage';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import type { GameQuery } from '#src/utils/rules/search/searchInput';
import { PLATFORM_SHIFT } from './AdIndex';
import { textCriteria, understandForAds, type TextCriteria } from './adText';
import { countAds, findAds } from './findAds';
import { findGames } from './findGames';
import type { FoundGames } from './GameRanks';
import { Mirror } from './Mirror';

const FOLLOW_MS = 250;

interface Matched {
  meaning: Meaning;
  found: FoundGames | null;
  criteria: TextCriteria | null;
  version: number;
}

/** Search in this process's memory. */
export class EmbeddedEngine implements SearchEngine {
  readonly keptCards: KeptCards;
  private readonly mirror: Mirror;
  private following?: NodeJS.Timeout;
  /** All texts share the arrays of matches, so only the latest one's are good. */
  private latest: Matched | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: Context) {
    const mirror = (this.mirror = new Mirror(context.db));
    this.keptCards = {
      version: () => mirror.version,
      cards: mirror.cards,
      pointOf: id => mirror.ads.grid.spots.at(mirror.ads.columns.spot[id]),
    };
  }

  async start(): Promise<void> {
    await this.mirror.load();
    // Without this, the first search after a large import would wait for all of it.
    this.following = setInterval(
      () => this.freshen().catch((error: Error) => this.context.log(`Search is behind: ${error.message}`)),
      FOLLOW_MS,
    ).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.following);
  }

  freshen(): Promise<void> {
    return this.mirror.catchUp();
  }

  /** One after another, or texts would keep overwriting each other's matches. None of them waits for anything. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return (this.lastTurn = this.lastTurn.then(work, work));
  }

  adsAbout(text: string, now: number): TextSearch {
    const { ads, games } = this.mirror;
    let first: Matched | undefined;
    let last: Matched | undefined;
    const matched = (): Matched => {
      if (last !== this.latest || last.version !== this.mirror.version)
        last = this.match(first?.meaning.corrected ?? text);
      first ??= last;
      return last;
    };
    return {
      async run(query) {
        const { meaning, criteria } = matched();
        const found = meaning.isUnknown ? [] : findAds(ads, query, criteria, now);
        const { traits } = ads.columns;
        return found.map(({ key, id }) => ({ key, id, platformId: PLATFORM_IDS[traits[id] >> PLATFORM_SHIFT] }));
      },
      async count(query) {
        const { meaning, criteria } = matched();
        return meaning.isUnknown ? 0 : countAds(ads, query, criteria, now);
      },
      meaning: async () => (first ?? matched()).meaning,
      async likeliestGame() {
        const { found } = matched();
        if (found?.reading.aboutTitle && found.ids.length > 0) return games.best(found);
      },
    };
  }

  async findGames(query: GameQuery, ownIds: number[]): Promise<GamesAsIds> {
    this.latest = null;
    return findGames(this.mirror.games, query, ownIds);
  }

  /** No answer is ever behind. */
  async lag(): Promise<IndexLag[]> {
    return (['ads', 'games'] as const).map(index => ({ index, changes: 0, seconds: 0 }));
  }

  private match(text: string): Matched {
    const { ads, games, version } = this.mirror;
    if (text.trim() === '') return { meaning: { isUnknown: false }, found: null, criteria: null, version };
    const { reading, found, corrected } = understandForAds(ads, games, text);
    const criteria = found && textCriteria(ads, games, found);
    return (this.latest = { meaning: { reading, corrected, isUnknown: !found }, found, criteria, version });
  }
}
