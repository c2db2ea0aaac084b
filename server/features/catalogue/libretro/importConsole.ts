import type { Context } from '#server/context';
import { indexNewNames } from '#server/features/catalogue/gamesNamed';
import { mergeGames } from '#server/features/catalogue/merge';
import { UserError } from '#server/infra/errors';
import { addTo, tallyText, type Tally } from '#server/infra/text/tally';
import { count } from '#server/infra/text/terminal';
import type { Console } from './consoles';
import { parseDat, type DatEntry } from './datFile';
import { libretroRecords } from './libretroRecords';

/** Small, since the weekly import runs while members trade. */
const TITLES_PER_BATCH = 50;

/** Gives a file of libretro-database by its path, or null if there is none. */
export type ReadList = (path: string) => Promise<string | null>;

/** It only fills gaps, since every other source knows more of a game. Returns false if the console has no list. */
export async function importConsole(
  context: Context,
  console: Console,
  readList: ReadList,
  withPictures: boolean,
  total: Tally,
): Promise<boolean> {
  async function entriesIn(folder: string): Promise<DatEntry[] | null> {
    const path = `metadat/${folder}/${console.name}.dat`;
    const text = await readList(path);
    try {
      return text === null ? null : parseDat(text);
    } catch (error) {
      throw new UserError(`${path} was not imported: ${(error as Error).message}`);
    }
  }

  const entries = await entriesIn(console.folder);
  if (!entries) return false;
  const picturesUrl = withPictures ? context.settings.openSources.libretroPictures : undefined;
  const records = libretroRecords(console, entries, (await entriesIn('releaseyear')) ?? [], picturesUrl);
  await indexNewNames(context);
  const tally = await mergeGames(context.db, records, undefined, {
    onlyFillGaps: true,
    titlesPerBatch: TITLES_PER_BATCH,
  });
  context.log(`${console.name}: ${count(entries.length)} rows, games: ${tallyText(tally)}`);
  addTo(total, tally);
  return true;
}
