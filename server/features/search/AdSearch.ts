import type { AdQuery } from '#src/utils/rules/search/searchInput';

/** All that decides a search's results: what was asked for, and the filters that the server adds for its viewer. */
export interface AdSearch extends AdQuery {
  /** Their ads are in no page and no count. */
  notSellers: readonly number[];
  postedAfter?: number;
}
