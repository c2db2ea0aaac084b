import type { SEARCHED_GAME_FIELDS } from '#server/features/search/gameRows';
import { describeRow } from '#server/features/search/gameRows';
import { standingOf } from '#server/features/search/typed/closeness';
import { hasAnyOf, Likeliest, wantsOf } from '#server/features/search/typed/fitting';
import type { Reading } from '#server/features/search/typed/reading';
import { Speller } from '#server/features/search/typed/Speller';
import type { Terms } from '#server/features/search/typed/terms';
import { understand, type Understood } from '#server/features/search/typed/understand';
import { WordIndex } from '#server/features/search/WordIndex';
import { splitList, type Row } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { GameRanks, type FoundGames } from './GameRanks';

export interface IndexedGame {
  title: string;
  otherNames: string;
  releaseYear: number | null;
  platforms: PlatformId[];
}

export interface Searcher {
  seesProvisional: (id: number) => boolean;
  /** For each edition that has some of the typed words, their bits. */
  editionMasks?: (reading: Reading) => number[];
}

export class GameIndex {
  /** By id. A game that was merged into another has no entry. */
  readonly games: (IndexedGame | undefined)[] = [];
  private readonly speller = new Speller();
  private readonly names = new WordIndex(this.speller);
  readonly ranks = new GameRanks(id => this.game(id).title);
  readonly provisionalIds = new Set<number>();
  /** Most games share their list of platforms with many others. */
  private readonly platformLists = new Map<string, PlatformId[]>();

  put(row: Pick<Row<'games'>, (typeof SEARCHED_GAME_FIELDS)[number]>): void {
    const { id, title, otherNames, releaseYear } = row;
    const earlier = this.games[id] && describeRow(this.games[id]).terms;
    this.provisionalIds.delete(id);
    if (row.mergedInto !== null) {
      this.names.change(id, earlier);
      this.ranks.remove(id);
      this.games[id] = undefined;
      return;
    }
    const { terms, shape, series } = describeRow(row);
    const platforms = this.platformLists.get(row.platforms) ?? splitList<PlatformId>(row.platforms);
    this.platformLists.set(row.platforms, platforms);
    this.names.change(id, earlier, terms);
    this.ranks.put(id, shape, standingOf(title, row.popularity, platforms.length), series);
    this.games[id] = { title, otherNames, releaseYear, platforms };
    if (row.isProvisional) this.provisionalIds.add(id);
  }

  /** A game that a search has just found. */
  game(id: number): IndexedGame {
    const game = this.games[id];
    if (!game) throw new Error(`Game ${id} is not in the index`);
    return game;
  }

  search(text: string, searcher: Searcher): Understood<FoundGames> {
    return understand(text, {
      vocabulary: this.names,
      speller: this.speller,
      find: reading => this.find(reading, searcher),
      termsOfBest: (found): Terms =>
        found.ids.length > 0 ? describeRow(this.game(this.best(found))).terms : new Map(),
    });
  }

  /** The likeliest of at least one. */
  best(found: FoundGames): number {
    const best = new Likeliest(found.reading);
    for (const id of found.ids) best.offer(id, this.ranks.rank(found, id), this.game(id).platforms);
    return best.id;
  }

  private find(reading: Reading, { seesProvisional, editionMasks }: Searcher): FoundGames | null {
    if (reading.needed === 0) return null;
    const matches = this.names.match(reading.meanings);
    const { masks } = matches;
    const wants = wantsOf(reading, editionMasks?.(reading) ?? []);
    const ids: number[] = [];
    for (const id of matches.ids)
      if (hasAnyOf(masks[id], wants) && (!this.provisionalIds.has(id) || seesProvisional(id))) ids.push(id);
    return ids.length > 0 || wants.includes(0) ? { reading, matches, ids } : null;
  }
}
