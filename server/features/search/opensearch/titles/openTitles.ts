import type { Indexes, Titles } from '#server/features/search/opensearch/textSeam';
import type { Db } from '#server/infra/db/schema';
import type { Cluster } from '#server/infra/opensearch/Cluster';
import { adClauses } from './adClauses';
import { editionsFor, gamesWithAds } from './adLookups';
import { askingOf } from './ask';
import { CandidateReader } from './CandidateReader';
import { DictionaryFollower } from './DictionaryFollower';
import { pickGames } from './pickGames';
import { likeliestOf, understandRemotely, type Sources } from './understandRemotely';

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

    findGames: async (query, ownIds) => pickGames(await sources(), query, ownIds),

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
          if (found?.reading.aboutTitle && found.games.length > 0) return likeliestOf(found, dictionary);
        },
      };
    },
  };
}
