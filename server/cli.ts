#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { version } from '#server/infra/version';
import { codeOf, Outage, storageFailure, UserError } from './infra/errors';
import { printError } from './infra/text/terminal';
import { readSettings, type Settings } from './settings';

const MAX_SEED_ADS = 10_000_000;
const PICTURES = 'also show covers and screenshots, which belong to their publishers';

interface GameSources {
  igdb?: boolean;
  open?: boolean;
  libretro?: string;
  pictures?: boolean;
}

function wholeNumber(max: number): (text: string) => number {
  return text => {
    const value = Number(text.replace(/[,._ ](?=\d{3})/g, ''));
    if (!Number.isInteger(value) || value < 1 || value > max)
      throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
    return value;
  };
}

const program = new Command('game-classifieds')
  .description('A marketplace for used console games. Settings come from the environment: see docs/running.md.')
  .version(version)
  .option('--demo', 'use the demo’s own data folder, DATA_DIR/demo')
  .configureHelp({ showGlobalOptions: true });

const settings = (): Settings => readSettings(process.env, program.opts());

// Each command is loaded on demand, so that the server holds no importer in memory and a command no server.
program
  .command('serve')
  .description('run the API and the web app')
  .action(async () => (await import('#server/serve')).serve(settings()));

program
  .command('setup')
  .description('import a country’s postcodes and the open catalogue; it can be repeated')
  .requiredOption('--country <code>', 'such as DE')
  .option('--pictures', PICTURES)
  .action(async ({ country, pictures = false }: { country: string; pictures?: boolean }) =>
    (await import('#server/commands/setup')).setup(settings(), country, pictures),
  );

program
  .command('check')
  .description('try each configured service, and list what is missing before opening')
  .action(async () => (await import('#server/commands/check')).check(settings()));

const importing = program.command('import').description('add to the catalogue or the postcodes, or move a marketplace');
importing
  .command('games')
  .description('import a CSV file, the open catalogue or a copy of libretro-database, or sync from IGDB')
  .argument('[file]', 'CSV with title, platform, and optionally year, cover, screenshots, videos, description')
  .option('--igdb', 'sync from IGDB')
  .option('--open', 'read Wikidata, Wikipedia and libretro-database, which need no key')
  .option('--libretro <dir>', 'read a copy of libretro-database, with whichever consoles it has')
  .option('--pictures', PICTURES)
  .action(async (file: string | undefined, { igdb, open, libretro, pictures = false }: GameSources) => {
    if ([file, igdb, open, libretro].filter(Boolean).length !== 1)
      throw new UserError('Give either a CSV file or --igdb, --open or --libretro');
    if (pictures && !open && !libretro) throw new UserError('--pictures goes with --open or --libretro');
    const commands = await import('#server/commands/importGames');
    if (file) await commands.importGamesFile(settings(), file);
    else if (libretro) await commands.importGamesFromLibretro(settings(), libretro, pictures);
    else await (open ? commands.importOpenCatalogue(settings(), pictures) : commands.importGamesFromIgdb(settings()));
  });
importing
  .command('places')
  .description('import postcodes')
  .argument('<source>', 'a GeoNames postcode file, or a country code such as DE to download it')
  .action(async (source: string) => (await import('#server/commands/importPlaces')).importPlaces(settings(), source));
importing
  .command('folder')
  .description('copy an embedded marketplace into the empty database at DATABASE_URL, with its photos')
  .argument('<dir>', 'its data folder, which stays as it is; stop its server first')
  .action(async (folder: string) => (await import('#server/commands/importFolder')).importFolder(settings(), folder));
importing
  .command('photos')
  .description('copy only the photos of a data folder, into the bucket at S3_URL or else into DATA_DIR')
  .argument('<dir>', 'the data folder, which stays as it is; stop its server first')
  .action(async (folder: string) => (await import('#server/commands/importPhotos')).importPhotos(settings(), folder));

program
  .command('seed')
  .description('add sample ads to a folder that has no real members')
  .requiredOption('--ads <count>', 'how many', wholeNumber(MAX_SEED_ADS))
  .action(async ({ ads }: { ads: number }) => (await import('#server/commands/seed')).seed(settings(), ads));

program
  .command('requests')
  .description('list the titles that members asked to have added, with the ids of provisional games')
  .action(async () => (await import('#server/commands/requests')).showRequests(settings()));

program
  .command('games')
  .description('list the catalogue’s games that have this in their title, with their ids')
  .argument('<title...>')
  .action(async (words: string[]) => (await import('#server/commands/games')).showGames(settings(), words.join(' ')));

program
  .command('merge')
  .description('join two entries, with their ads and offers; “games” and “requests” show the ids')
  .argument('<from-game-id>', 'the entry that goes; its id will lead to the other', wholeNumber(2 ** 31))
  .argument('<into-game-id>', 'the entry that stays', wholeNumber(2 ** 31))
  .action(async (fromId: number, intoId: number) =>
    (await import('#server/commands/merge')).merge(settings(), fromId, intoId),
  );

program
  .command('split')
  .description('undo a wrong join: move some platforms, with their ads and wishes, to an entry of their own')
  .argument('<game-id>', '“games” shows the ids', wholeNumber(2 ** 31))
  .argument('<platform...>')
  .option('--year <year>', 'the new entry’s year', wholeNumber(2100))
  .action(async (id: number, platforms: string[], { year }: { year?: number }) =>
    (await import('#server/commands/split')).split(settings(), id, platforms, year),
  );

program
  .command('hide')
  .description('take an ad down and tell its seller; a moderator can restore it')
  .argument('<ad-id>', 'the number at the end of the ad’s address', wholeNumber(2 ** 31))
  .option('--reason <text>', 'what the seller is told', 'The ad breaks the marketplace’s terms.')
  .action(async (adId: number, { reason }: { reason: string }) =>
    (await import('#server/commands/hide')).hide(settings(), adId, reason),
  );

program
  .command('reindex')
  .description('rebuild the OpenSearch indexes while the old ones serve')
  .action(async () => (await import('#server/commands/reindex')).reindex(settings()));

const moderator = program.command('moderator').description('give or take the role of moderator');
moderator
  .command('add')
  .description('make a member a moderator, even before their first sign-in')
  .argument('<email>')
  .action(async (email: string) => (await import('#server/commands/moderator')).add(settings(), email));
moderator
  .command('remove')
  .description('make a moderator a plain member again')
  .argument('<email>')
  .action(async (email: string) => (await import('#server/commands/moderator')).remove(settings(), email));

program
  .command('backup')
  .description('copy the marketplace, running or not, into a new folder; for PostgreSQL, use pg_dump')
  .argument('<dir>')
  .action(async (folder: string) => (await import('#server/commands/backup')).backup(settings(), folder));

program.parseAsync().catch((error: Error) => {
  const isExplained = error instanceof UserError || codeOf(error) !== '';
  printError(storageFailure(error)?.message ?? (isExplained ? error.message : String(error.stack)));
  if (error instanceof Outage) printError(error.detail);
  process.exitCode = 1;
});
