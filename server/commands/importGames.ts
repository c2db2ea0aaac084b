import { existsSync } from 'node:fs';
import path from 'node:path';
import { igdbClient } from '#server/features/catalogue/igdb/igdbClient';
import { syncIgdb } from '#server/features/catalogue/igdb/igdbSync';
import { CONSOLES } from '#server/features/catalogue/libretro/consoles';
import { importConsole, type ReadList } from '#server/features/catalogue/libretro/importConsole';
import { parseGames } from '#server/features/catalogue/lists/csv';
import { mergeGames } from '#server/features/catalogue/merge';
import { importOpen } from '#server/features/catalogue/open/importOpen';
import { UserError } from '#server/infra/errors';
import { emptyTally, tallyText } from '#server/infra/text/tally';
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

export async function importGamesFromLibretro(
  settings: Settings,
  folder: string,
  withPictures: boolean,
): Promise<void> {
  const root = path.basename(path.resolve(folder)) === 'metadat' ? path.join(folder, '..') : folder;
  if (!CONSOLES.some(({ folder: kind, name }) => existsSync(path.join(root, 'metadat', kind, `${name}.dat`))))
    throw new UserError(`${folder} has no list for any of our consoles in metadat/no-intro or metadat/redump`);
  const readList: ReadList = async file =>
    existsSync(path.join(root, file)) ? readTextFile(path.join(root, file)) : null;
  await changeCatalogue(settings, false, async context => {
    const tally = emptyTally();
    for (const each of CONSOLES) await importConsole(context, each, readList, withPictures, tally);
    return `libretro-database: ${tallyText(tally)}`;
  });
}

export async function importOpenCatalogue(settings: Settings, withPictures: boolean): Promise<void> {
  if (!settings.publicUrl && !settings.operator.email)
    printError('Wikimedia may refuse a program that names no contact. Set OPERATOR_EMAIL or PUBLIC_URL to give one');
  await changeCatalogue(settings, false, async context => {
    const { results, failures } = await importOpen(context, withPictures);
    failures.forEach(printError);
    if (failures.length > 0) process.exitCode = 1;
    return [
      ...results,
      failures.length > 0 ? 'Not every source was read' : 'The server refreshes the catalogue weekly',
    ].join('\n');
  });
}
