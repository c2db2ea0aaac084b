import type { Context } from '#server/context';
import { indexNewNames } from '#server/features/catalogue/gamesNamed';
import { CONSOLES } from '#server/features/catalogue/libretro/consoles';
import { importConsole, type ReadList } from '#server/features/catalogue/libretro/importConsole';
import { mergeBatch } from '#server/features/catalogue/merge';
import { pacedFetch, summaryOf, userAgent, type Pace } from '#server/features/catalogue/pacedFetch';
import { writeFact } from '#server/infra/db/facts';
import { inTransaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';
import { chunksOf } from '#server/infra/lists';
import { emptyTally, tallyText } from '#server/infra/text/tally';
import { progressPrinter } from '#server/infra/text/terminal';
import { LANGUAGES } from '#src/utils/text/translator';
import { readOpenState, type OpenState } from './openState';
import { byFame, Wikidata } from './wikidata';
import { toRecord, type WikidataRecord } from './wikidataRecord';
import { Wikipedia } from './wikipedia';

const ITEMS_AT_ONCE = 150;

/** One request at a time, and for Wikipedia under 200 a minute. Wikidata gives a query a minute. */
const USUAL_PACE: Pace = { gapMs: 300, firstRetryMs: 1_000, timeoutMs: 70_000 };

interface Pass {
  context: Context;
  state: OpenState;
  pace: Pace;
  results: string[];
  failures: string[];
}

/** Reads Wikidata with Wikipedia, and then libretro-database. A source that fails is named, and the others go on. */
export async function importOpen(
  context: Context,
  withPictures: boolean,
  pace: Pace = USUAL_PACE,
): Promise<Pick<Pass, 'results' | 'failures'>> {
  const stored = await readOpenState(context.db);
  // What was read without pictures must be read again to get them.
  const state = stored?.withPictures === withPictures ? stored : { withPictures };
  const pass: Pass = { context, state, pace, results: [], failures: [] };
  await writeFact(context.db, 'openCatalogue', state);
  await unlessDown(pass, () => readWikidata(pass));
  await unlessDown(pass, () => readLibretro(pass));
  if (pass.failures.length === 0)
    await writeFact(context.db, 'openCatalogue', { withPictures, finishedAt: context.now() });
  return pass;
}

/** Returns whether the work was done. */
async function unlessDown({ failures }: Pass, work: () => Promise<void>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    failures.push(error.message);
    return false;
  }
}

async function readWikidata(pass: Pass): Promise<void> {
  const { context, state, pace } = pass;
  const { settings, log } = context;
  const wikidata = new Wikidata(settings.openSources.wikidata, pacedFetch(pace, log), userAgent(settings));
  const wikipedia = new Wikipedia(settings.openSources.wikipedia, pacedFetch(pace, log), userAgent(settings));
  const all = await wikidata.listGames(progressPrinter('consoles listed by Wikidata'));
  const { lastItem } = state;
  const left = lastItem ? all.filter(item => byFame(item, lastItem) > 0) : all;
  if (lastItem) log(`Going on after Wikidata’s ${lastItem.id}`);

  await indexNewNames(context);
  const [tally, progress] = [emptyTally(), progressPrinter('games read from Wikidata')];
  let [done, hasWikipedia] = [all.length - left.length, true];
  for (const items of chunksOf(left, ITEMS_AT_ONCE)) {
    const facts = await wikidata.factsAbout(items);
    const records = items.flatMap(item => toRecord(item, facts.get(item.id) ?? []) ?? []);
    hasWikipedia &&= await unlessDown(pass, () => addArticles(wikipedia, records, state.withPictures));
    // Without their articles, the next run must read these again.
    if (hasWikipedia) state.lastItem = items.at(-1);
    await inTransaction(context, async ({ db }) => {
      await mergeBatch(db, records, tally);
      await writeFact(db, 'openCatalogue', state);
    });
    progress((done += items.length), all.length);
  }
  pass.results.push(`Wikidata: ${tallyText(tally)}`);
}

async function addArticles(wikipedia: Wikipedia, records: WikidataRecord[], withPictures: boolean): Promise<void> {
  for (const language of LANGUAGES) {
    // Of our wikis, only the English one may show covers. The others have a logo.
    const articles = await wikipedia.articles(
      language,
      records.flatMap(record => record.articleTitles[language] ?? []),
      withPictures && language === 'en',
    );
    for (const record of records) {
      const { paragraph, url, pictureUrl } = articles.get(record.articleTitles[language] ?? '') ?? {};
      if (paragraph) record.texts = { ...record.texts, [language]: { text: paragraph, articleUrl: url } };
      if (pictureUrl) record.covers = { any: [pictureUrl] };
    }
  }
}

async function readLibretro({ context, state, pace, results }: Pass): Promise<void> {
  const { settings, log } = context;
  const send = pacedFetch(pace, log);
  const readList: ReadList = async path => {
    const answer = await send('libretro-database', `${settings.openSources.libretro}/${encodeURI(path)}`, {
      headers: { 'user-agent': userAgent(settings) },
    });
    if (answer.status === 404) return null;
    if (answer.status !== 200) throw new UserError(`libretro-database refused ${path}: ${summaryOf(answer)}`);
    return answer.body;
  };
  const tally = emptyTally();
  state.consolesDone ??= [];
  for (const each of CONSOLES) {
    if (state.consolesDone.includes(each.platformId)) continue;
    if (!(await importConsole(context, each, readList, state.withPictures, tally))) continue;
    state.consolesDone.push(each.platformId);
    await writeFact(context.db, 'openCatalogue', state);
  }
  if (state.consolesDone.length === 0) throw new UserError('There is no list of games at LIBRETRO_URL');
  results.push(`libretro-database: ${tallyText(tally)}`);
}
