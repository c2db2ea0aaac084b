// What the operator's commands do, once their arguments are parsed.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS } from '../src/utils/rules/platforms';
import { hideAd } from './ads/lifecycle';
import { parseGames } from './catalogue/csv';
import { igdbClient } from './catalogue/igdbClient';
import { syncIgdb } from './catalogue/igdbSync';
import { mergeGames } from './catalogue/merge';
import { listRequests } from './catalogue/requests';
import type { Context } from './context';
import { backUp } from './db/backup';
import { seedAds } from './demo/seed';
import { UserError } from './errors';
import { tallyText } from './imports/tally';
import { readTextFile } from './imports/textFile';
import { openMarketplace } from './marketplace';
import { downloadPostcodes } from './places/download';
import { parsePostcodes } from './places/geonames';
import { importPostcodes } from './places/merge';
import type { Settings } from './settings';
import { count, print, printError, progressPrinter } from './terminal';

async function withMarketplace(
  settings: Settings,
  mustExist: boolean,
  work: (context: Context) => Promise<string>,
): Promise<void> {
  const context = await openMarketplace(settings, { mustExist });
  try {
    print(await work(context));
  } finally {
    await context.db.destroy();
  }
}

export async function importGamesFile(settings: Settings, file: string): Promise<void> {
  printError(`Reading ${file}`);
  const { games, rows, notices } = parseGames(await readTextFile(file));
  notices.forEach(printError);
  await withMarketplace(settings, false, async ({ db }) => {
    const tally = await mergeGames(db, games, progressPrinter('games'));
    return `${count(rows)} rows, ${count(games.length)} games: ${tallyText(tally)}`;
  });
}

export async function importGamesFromIgdb(settings: Settings): Promise<void> {
  const { igdb } = settings;
  if (!igdb) throw new UserError('Set IGDB_CLIENT_ID and IGDB_CLIENT_SECRET to import from IGDB');
  await withMarketplace(settings, false, async context => {
    const tally = await syncIgdb(context, igdbClient(igdb, context.log), progressPrinter('games read from IGDB'));
    return `IGDB: ${tallyText(tally)}`;
  });
}

export async function importPlaces(settings: Settings, source: string): Promise<void> {
  const isCountry = /^[a-z]{2}$/i.test(source) && !existsSync(source);
  printError(isCountry ? `Downloading ${source.toUpperCase()} from GeoNames` : `Reading ${source}`);
  const rows = parsePostcodes(
    isCountry ? await downloadPostcodes(settings.geonamesUrl, source.toUpperCase()) : await readTextFile(source),
  );
  await withMarketplace(settings, false, async ({ db }) => {
    const tally = await importPostcodes(db, rows, progressPrinter('places'));
    return `${count(rows.length)} rows, postcodes: ${tallyText(tally)}`;
  });
}

export function seed(settings: Settings, ads: number): Promise<void> {
  return withMarketplace(settings, false, async context => {
    await seedAds(context, ads, progressPrinter('ads'));
    return `Added ${count(ads)} sample ads`;
  });
}

export function showRequests(settings: Settings): Promise<void> {
  return withMarketplace(settings, true, async ({ db }) => {
    const lines = (await listRequests(db)).map(({ members, title, platformId }) =>
      [members, title, platformId ? PLATFORMS[platformId].name : 'any'].join('\t'),
    );
    return lines.length > 0 ? ['Members\tTitle\tPlatform', ...lines].join('\n') : 'No member has asked for a game';
  });
}

export function hide(settings: Settings, adId: number): Promise<void> {
  return withMarketplace(settings, true, async context => {
    await hideAd(context, adId);
    return `Ad ${adId} is taken down, and its photos are deleted`;
  });
}

export function backup(settings: Settings, folder: string): Promise<void> {
  return withMarketplace(settings, true, async ({ db }) => {
    await backUp(db, path.resolve(folder));
    return `Copied to ${path.resolve(folder)}. To restore, use that folder as DATA_DIR`;
  });
}
