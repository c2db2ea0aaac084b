import { summaryJson } from '#server/features/search/gameRows';
import type { Indexes, Titles } from '#server/features/search/opensearch/textSeam';
import type { Db } from '#server/infra/db/schema';
import type { Cluster } from '#server/infra/opensearch/Cluster';
import { adClauses } from './adClauses';
import { editionsFor, gamesWithAds } from './adLookups';
import { askingOf } from './ask';
import { CandidateReader } from './CandidateReader';
import { DictionaryFollower } from './DictionaryFollower';
import { pickGames } from './pickGames';
import { likeliestOf, type Sources, understandRemotely } from './understandRemotely';

export function openTitles(db: Db, cluster: Cluster, indexes: Indexes): Titles {
  const follower = new DictionaryFollower(db);
  const { dictionary } = follower;
  const reader = new CandidateReader();
  const sources = async (): Promise<Sources> => {
    await follower.catchUp();
    return { ask: askingOf(cluster, indexes), dictionary, reader };
  };

  return {
    catchUp: () => follower.catchUp(),

    async findGames(query, ownIds) {
      const { items, ...rest } = await pickGames(await sources(), query, ownIds);
      return { items: await summariesOf(db, items), ...rest };
    },

    async understandForAds(text) {
      const at = await sources();
      const { reading, found, corrected } = await understandRemotely(at, text, {
        // A provisional game counts while it has ads.
        seenAmong: ids => gamesWithAds(at.ask, ids),
        editionsFor: read => editionsFor(at.ask, read),
      });
      return {
        reading,
        corrected,
        isUnknown: !found,
        clauses: found ? adClauses(found) : [],
        async likeliestGame() {
          if (!found?.reading.aboutTitle || found.games.length === 0) return undefined;
          const json = (await summariesOf(db, [likeliestOf(found, dictionary)])).at(0);
          return json && JSON.parse(json);
        },
      };
    },
  };
}

/** From the database, as cards are, so that an index that is behind never shows a game that was merged or erased. */
async function summariesOf(db: Db, ids: number[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('games')
    .select(['id', 'title', 'platforms', 'releaseYear', 'coverUrl', 'isProvisional'])
    .where('id', 'in', ids)
    .where('mergedInto', 'is', null)
    .execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(summaryJson);
}
