// Brings a catalogue of 0.1.0 to what importing its games today would give. It can be interrupted anywhere, and goes on next time.
import type { Context } from '#server/context';
import { mergeBatch } from '#server/features/catalogue/merge';
import { STARTER_GAMES } from '#server/features/catalogue/starterGames';
import { settlingRequests } from '#server/features/curation/settleRequests';
import { writeFact } from '#server/infra/db/facts';
import { inTransaction } from '#server/infra/db/transaction';
import { emptyTally } from '#server/infra/text/tally';
import { joinDuplicates } from './joinDuplicates';
import { rekeyGames, rekeyRequests } from './rekey';

export async function upgradeCatalogue(context: Context): Promise<void> {
  await rekeyGames(context.db);
  await rekeyRequests(context.db);
  await settlingRequests(context, async () => {
    // Starter games come first, since a new one may be the original of a stored port.
    await inTransaction(context, ({ db }) => mergeBatch(db, STARTER_GAMES, emptyTally(), { onlyFillGaps: true }));
    await joinDuplicates(context);
  });
  await writeFact(context.db, 'catalogueUpgraded', true);
}
