import { igdbClient } from '#server/features/catalogue/igdb/igdbClient';
import { syncIgdb } from '#server/features/catalogue/igdb/igdbSync';
import { parseGames } from '#server/features/catalogue/lists/csv';
import { mergeGames } from '#server/features/catalogue/merge';
import { UserError } from '#server/infra/errors';
import { tallyText } from '#server/infra/text/tally';
import { count, printError, progressPrinter } from '#server/infra/text/terminal';
import { readTextFile } from '#server/infra/text/textFile';
import type { Settings } from '#server/settings';
import { changeCatalogue } from './changeCatalogue';

export async function importGamesFile(settings: Settings, file: string): Promise<void> {
  printError(`Reading ${file}`);
  const { games, rows, notices } = parseGames(await readTextFile(file));
  notices.forEach(printError);
  await changeCatalogue(settings, false, async ({ db }) => {
    const tally = await mergeGames(db, games, progressPrinter('titles'));
    return `${count(rows)} rows, ${count(tally.added + tally.updated + tally.unchanged)} games: ${tallyText(tally)}`;
  });
}

export async function importGamesFromIgdb(settings: Settings): Promise<void> {
  const { igdb } = settings;
  if (!igdb) throw new UserError('Set IGDB_CLIENT_ID and IGDB_CLIENT_SECRET to import from IGDB');
  await changeCatalogue(settings, false, async context => {
    const tally = await syncIgdb(context, igdbClient(igdb, context.log), progressPrinter('games read from IGDB'));
    return `IGDB: ${tallyText(tally)}`;
  });
}
