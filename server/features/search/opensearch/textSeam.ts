import type { Meaning, TextSearch } from '#server/features/search/engine';
import type { GamesAsIds } from '#server/features/search/pickerPage';
import type { Clause, FollowedIndex } from '#server/infra/opensearch/FollowedIndex';
import type { GameQuery } from '#src/utils/rules/search/searchInput';

export interface Indexes {
  ads: FollowedIndex;
  games: FollowedIndex;
}

/** A typed text in the terms of the ads index. */
export interface AdText extends Meaning, Pick<TextSearch, 'likeliestGame'> {
  /** By closeness, the ads that fit that well, or null for none. An ad in several counts as the closest. */
  clauses: (Clause | null)[];
}

/** All that search does with words. */
export interface Titles {
  /** Takes in the catalogue's new words. Each search does so itself, but should not have to wait for many. */
  catchUp: () => Promise<void>;
  /** For a text that is not blank. */
  understandForAds: (text: string) => Promise<AdText>;
  findGames: (query: GameQuery, ownIds: number[]) => Promise<GamesAsIds>;
}
