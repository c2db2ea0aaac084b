import type { Context } from '#server/context';
import { mergeGames } from '#server/features/catalogue/merge';
import { CATALOGUE_EDITION, starterGames } from '#server/features/catalogue/starter/starterGames';
import { settlingRequests } from '#server/features/curation/settleRequests';
import { forgetFacts, readFact, writeFact } from '#server/infra/db/facts';
import { joinDuplicates } from './joinDuplicates';
import { rekeyGames, rekeyRequests, rereadTitles } from './rekey';

/** Brings a catalogue to what importing its games today would give. It can be interrupted anywhere, and goes on next time. */
export async function upgradeCatalogue(context: Context): Promise<void> {
  const { db } = context;
  const isFirstRelease = !(await readFact(db, 'catalogueUpgraded'));
  const starters = starterGames();
  if (isFirstRelease) await rereadTitles(db, starters);
  await rekeyGames(db, starters);
  await rekeyRequests(db);
  await forgetFacts(db, 'namesIndexedUpTo');
  await settlingRequests(context, async () => {
    // Starter games come first, since a new one may be the original of a stored port.
    await mergeGames(db, starters, undefined, { onlyFillGaps: true });
    await joinDuplicates(context, starters);
  });
  await writeFact(db, 'catalogueUpgraded', true);
  await writeFact(db, 'catalogueEdition', CATALOGUE_EDITION);
}
