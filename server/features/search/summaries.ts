import type { Context } from '#server/context';
import { SUMMARY_FIELDS, toGameSummary } from '#server/features/catalogue/games';
import type { GameSummary } from '#src/utils/rules/game/gameViews';

/** In the order of the ids. They come from the database, so an index that is behind never shows a game that was merged. */
export async function summariesOf({ db, t }: Pick<Context, 'db' | 't'>, ids: number[]): Promise<GameSummary[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('games')
    .select(SUMMARY_FIELDS)
    .where('id', 'in', ids)
    .where('mergedInto', 'is', null)
    .execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(row => toGameSummary(t, row));
}
