// Brings a catalogue of 0.1.0 to what importing its games today would give. It can be interrupted anywhere, and goes on next time.
import type { Context } from '../context';
import { mergeBatch } from '../features/catalogue/merge';
import { STARTER_GAMES } from '../features/catalogue/starterGames';
import { doOnce } from '../infra/db/facts';
import { emptyTally } from '../infra/text/tally';
import { joinDuplicates } from './joinDuplicates';
import { rekeyGames, rekeyRequests } from './rekey';

export async function upgradeCatalogue(context: Context): Promise<void> {
  await rekeyGames(context.db);
  await rekeyRequests(context.db);
  await joinDuplicates(context);
  await doOnce(context.db, 'catalogueUpgraded', transaction =>
    mergeBatch(transaction, STARTER_GAMES, emptyTally(), { onlyFillGaps: true }),
  );
}
