import { Migrator } from 'kysely';
import { UserError } from '#server/infra/errors';
import * as initial from './migrations/001-initial';
import * as jobsAndFiles from './migrations/002-jobs-and-files';
import * as acceptedAt from './migrations/003-accepted-at';
import * as gameNames from './migrations/004-game-names';
import * as provisionalGames from './migrations/005-provisional-games';
import * as placeRanks from './migrations/006-place-ranks';
import * as wishlists from './migrations/007-wishlists';
import * as adExpiry from './migrations/008-ad-expiry';
import * as countersAndRatings from './migrations/009-counters-and-ratings';
import * as conversations from './migrations/010-conversations';
import * as moderation from './migrations/011-moderation';
import * as recentActivity from './migrations/012-recent-activity';
import * as swapsAndPrices from './migrations/013-swaps-and-prices';
import * as requestCounts from './migrations/014-request-counts';
import * as signInLinks from './migrations/015-sign-in-links';
import * as rowSecurity from './migrations/016-row-security';
import * as languages from './migrations/017-languages';
import * as remedies from './migrations/018-remedies';
import * as activity from './migrations/019-activity';
import * as wholeDeals from './migrations/020-whole-deals';
import * as openCatalogue from './migrations/021-open-catalogue';
import * as copyFacts from './migrations/022-copy-facts';
import * as savedSearches from './migrations/023-saved-searches';
import type { Db } from './schema';

export const MIGRATIONS = {
  '001-initial': initial,
  '002-jobs-and-files': jobsAndFiles,
  '003-accepted-at': acceptedAt,
  '004-game-names': gameNames,
  '005-provisional-games': provisionalGames,
  '006-place-ranks': placeRanks,
  '007-wishlists': wishlists,
  '008-ad-expiry': adExpiry,
  '009-counters-and-ratings': countersAndRatings,
  '010-conversations': conversations,
  '011-moderation': moderation,
  '012-recent-activity': recentActivity,
  '013-swaps-and-prices': swapsAndPrices,
  '014-request-counts': requestCounts,
  '015-sign-in-links': signInLinks,
  '016-row-security': rowSecurity,
  '017-languages': languages,
  '018-remedies': remedies,
  '019-activity': activity,
  '020-whole-deals': wholeDeals,
  '021-open-catalogue': openCatalogue,
  '022-copy-facts': copyFacts,
  '023-saved-searches': savedSearches,
};

/** Brings a database to the newest schema, or closes it. */
export async function migrate(db: Db): Promise<Db> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  if (String(error).includes('corrupted migrations'))
    throw new UserError('This data was written by a newer version of game-classifieds');
  throw error;
}
