import type { Context } from '#server/context';
import { toGameSummary } from '#server/features/catalogue/games';
import { gamesByKeys, indexNewNames } from '#server/features/catalogue/gamesNamed';
import { titleKey } from '#server/features/catalogue/record';
import type { SearchEngine } from '#server/features/search/engine';
import { gamesInOrder } from '#server/features/search/summaries';
import { LIMITS } from '#src/utils/rules/core/limits';
import { toEuros } from '#src/utils/rules/core/money';
import type { ListItem, ResolvedList } from '#src/utils/rules/list/listViews';
import type { Translator } from '#src/utils/text/translator';
import { findBySearch, findExactly, type Finding, type SearchGames } from './findTitle';
import { listRows, type ListRow } from './listRows';
import { Remarks } from './Remarks';

const MOST_CHOICES = 4;
/** More copies than this in one line are likelier a misreading. */
const MOST_COPIES = 20;
/** Lines that name no game take time too. */
const LINES_FOR_A_ROW = 2;

/** Turns a pasted list into copies. It changes nothing. */
export async function resolveList(
  context: Context,
  engine: SearchEngine,
  pasted: string,
  limit: number,
): Promise<ResolvedList> {
  const text = pasted.replace(/^\ufeff/, '').replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const rows: ListRow[] = [];
  for (const row of listRows(text)) {
    if (rows.push(row) > LINES_FOR_A_ROW * LIMITS.gamesOnShelf) break;
    if (rows.length % 50 === 0) await context.pause();
  }
  await indexNewNames(context);
  await engine.freshen('games');
  const named = await gamesByKeys(
    context.db,
    rows.flatMap(row => row.readings.map(reading => titleKey(reading.title))),
  );
  const search = searchWith(context, engine);

  const list: ResolvedList = { items: [], skipped: [], rest: '' };
  const textRows = new Set(rows.filter(row => readsAsText(row) && !findExactly(row.readings, named)));
  const remarks = new Remarks(rows.slice(rows.findLastIndex(row => !textRows.has(row)) + 1));
  const isPriced = rows.filter(hasPrice).length >= MOST_LINES * (rows.length - textRows.size);
  let header: ListRow | undefined;
  for (const [index, row] of rows.entries()) {
    if (row.isHeader) header = row;
    const readings = row.readings.map(reading => remarks.withPlatform(reading));
    const finding =
      findExactly(readings, named) ?? (textRows.has(row) ? undefined : await findBySearch(readings, search));
    const items =
      finding && namesAGame(finding, row, isPriced)
        ? toItems(context.t, row, { ...finding, reading: remarks.withTerms(finding.reading) })
        : [];
    const hasRoom = list.items.length === 0 || list.items.length + items.length <= limit;
    if (!hasRoom || index === LINES_FOR_A_ROW * LIMITS.gamesOnShelf)
      return {
        ...list,
        rest: [...[header, ...remarks.rows].flatMap(above => above?.text ?? []), text.slice(row.offset)].join('\n'),
      };
    if (items.length === 0) remarks.note(row, list.items.length === 0);
    else if (finding?.games.length === 0) remarks.noteUnknown(row);
    list.items.push(...items);
    const isPlatformHeading = row.remark?.isBare && row.remark.platforms && !row.text.includes('(');
    if (items.length === 0 && !row.isHeader && !isPlatformHeading) list.skipped.push(row.text);
  }
  return list;
}

function searchWith({ db, pause }: Context, engine: SearchEngine): SearchGames {
  return async (text, platform) => {
    await pause();
    const { items, corrected } = await engine.findGames({ q: text.slice(0, LIMITS.queryLength), platform }, []);
    return { games: await gamesInOrder(db, items), corrected };
  };
}

const MOST_WORDS_OF_UNKNOWN_TITLE = 7;

/** If this share of the games' lines has a price, a line without one stands out. */
const MOST_LINES = 0.7;

function readsAsText({ looksLikeProse, remark, readings }: ListRow): boolean {
  return looksLikeProse || remark?.isHeading || remark?.isBare || readings.length === 0;
}

const hasPrice = (row: ListRow): boolean => row.readings.some(reading => reading.cents !== null);

/** A line that fits no game for sure is still a row, unless it reads like a sentence, or lacks the price that the others have. */
function namesAGame({ games, reading, isSure }: Finding, row: ListRow, isPriced: boolean): boolean {
  if (isSure || reading.cents !== null) return true;
  if (row.remark) return false;
  const words = reading.title.split(' ').length;
  const standsOut = isPriced && row.readings.every(each => !each.platforms && !each.condition);
  if (games.length > 0) return !standsOut || words <= MOST_WORDS_OF_UNKNOWN_TITLE;
  return !standsOut && words <= MOST_WORDS_OF_UNKNOWN_TITLE && !/[.!]$|[.!] /.test(reading.title);
}

function toItems(t: Translator, { text }: ListRow, { reading, games, isSure, edition }: Finding): ListItem[] {
  const { title, platforms: said, cents, copies = 1 } = reading;
  const choices = games.slice(0, MOST_CHOICES).map(game => toGameSummary(t, game));
  const game = isSure ? choices[0] : null;
  const possible = game ? (said ?? game.platforms).filter(id => game.platforms.includes(id)) : (said ?? []);
  const isPlain = possible.length === 1 || (game && said && possible[0] === said[0]);
  const isPrice = cents !== null && cents >= LIMITS.minPriceCents && cents <= LIMITS.maxPriceCents;
  const isCount = copies >= 1 && copies <= MOST_COPIES;
  const sure = isSure && !reading.isDoubtful && isCount && (cents === null || isPrice);
  const item: ListItem = {
    ...{ line: text, title, game, sure },
    platformId: isPlain ? possible[0] : null,
    price: isPrice ? toEuros(cents) : null,
    priceMode: reading.isNegotiable ? 'offers' : 'fixed',
    condition: reading.condition ?? null,
    edition: edition?.slice(0, LIMITS.editionLength) ?? null,
    region: reading.region ?? null,
    hasManual: reading.hasManual ?? null,
    choices: sure ? [] : game ? [game] : choices,
  };
  return Array<ListItem>(isCount ? copies : 1).fill(item);
}
