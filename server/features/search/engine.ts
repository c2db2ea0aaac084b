import type { RevisedTable } from '#server/infra/db/revisions';
import type { Cursor } from '#src/utils/rules/core/paging';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Point } from '#src/utils/rules/place/distance';
import type { GameQuery } from '#src/utils/rules/search/searchInput';
import type { Language } from '#src/utils/text/catalogues';
import type { AdSearch } from './AdSearch';
import type { GamesAsIds } from './pickerPage';
import type { Reading } from './typed/reading';

/** An ad and its sort key. */
export interface FoundAd extends Cursor {
  platformId: PlatformId;
}

/** What a text was taken to mean. An empty text has no reading. */
export interface Meaning {
  reading?: Reading;
  /** The text that was read in place of a misspelt one. */
  corrected?: string;
  /** No game, edition or platform has such a name. */
  isUnknown: boolean;
}

/** One text, to run with any filters. */
export interface TextSearch {
  /** One page of ads, and one more if there is one. */
  run: (query: AdSearch) => Promise<FoundAd[]>;
  /** Up to one more than `MOST_COUNTED`. */
  count: (query: AdSearch) => Promise<number>;
  meaning: () => Promise<Meaning>;
  /** The game that the text most likely means, if it is about a title. */
  likeliestGame: () => Promise<number | undefined>;
}

/** UTF-8 with one byte in each character. Such strings are joined and sent by copying, and cost less to make than buffers. */
export type Bytes = string;

/** Serialised cards of ads and games, kept by an engine that hears of every change before it answers. */
export interface KeptCards {
  /** Changes whenever the engine takes anything in. */
  version: () => number;
  cards: Record<
    RevisedTable,
    {
      get: (id: number, language: Language) => Bytes | undefined;
      set: (id: number, language: Language, json: Bytes) => void;
    }
  >;
  pointOf: (id: number) => Point;
}

export interface IndexLag {
  index: RevisedTable;
  /** How many writes the index has not taken in. */
  changes: number;
  /** For how long it has been behind. */
  seconds: number;
}

export interface SearchEngine {
  /** Starts to follow the database. Fails if the engine cannot be reached. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Awaited before each search for these, so that an engine which can afford it takes in the latest writes. */
  freshen: (table: RevisedTable) => Promise<void>;
  /** Runs work that awaits nothing but this engine's searches, in the way that suits the engine. */
  inTurn: <Result>(work: () => Promise<Result>) => Promise<Result>;
  adsAbout: (text: string, now: number) => TextSearch;
  /** Of the provisional games it finds only the member's own. */
  findGames: (query: GameQuery, ownIds: number[]) => Promise<GamesAsIds>;
  lag: () => Promise<IndexLag[]>;
  keptCards?: KeptCards;
}
