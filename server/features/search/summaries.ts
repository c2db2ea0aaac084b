import { SUMMARY_FIELDS, toGameSummary } from '#server/features/catalogue/games';
import { prepare } from '#server/infra/db/prepare';
import type { Db, Row } from '#server/infra/db/schema';
import { gameSummaryView, type GameSummary } from '#src/utils/rules/game/gameViews';
import type { Translator } from '#src/utils/text/translator';
import type { Bytes, KeptCards } from './engine';
import { keptJson, NO_IDS } from './keptJson';
import { serializerFor } from './serializer';

// Found games come from the database, so an index that is behind never shows one that was merged.

const serializeSummary = serializerFor(gameSummaryView);

function selectGames(db: Db, ids: number[]) {
  return db.selectFrom('games').where('id', 'in', ids).where('mergedInto', 'is', null);
}

export async function gamesInOrder(db: Db, ids: number[]): Promise<Row<'games'>[]> {
  const rows = ids.length > 0 ? await selectGames(db, ids).selectAll().execute() : [];
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function summaryOf(db: Db, t: Translator, id: number): Promise<GameSummary | undefined> {
  return (await gamesInOrder(db, [id])).map(row => toGameSummary(t, row)).at(0);
}

/** Returns a function that gives the JSON of up to a page of games. */
export function summaryWriter(db: Db, kept?: KeptCards): (t: Translator, ids: number[]) => Promise<Bytes[]> {
  const read = prepare(db, selectGames(db, NO_IDS).select(SUMMARY_FIELDS));
  const jsonOf = keptJson(kept, 'games', read, (t, row) => serializeSummary(toGameSummary(t, row)));
  return async (t, ids) => (await jsonOf(t, ids)).filter(each => each !== undefined).map(each => each.json);
}
