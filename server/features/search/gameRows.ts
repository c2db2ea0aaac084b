import { toGameSummary } from '#server/features/catalogue/games';
import { type Row, splitLines } from '#server/infra/db/schema';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { serializerFor } from './serializer';
import { describeGame } from './typed/terms';

/** What either engine needs to find and rank a game. */
export const SEARCHED_GAME_FIELDS = [
  'id',
  'revision',
  'title',
  'otherNames',
  'platforms',
  'releaseYear',
  'popularity',
  'isProvisional',
  'mergedInto',
] as const;

const serializeSummary = serializerFor(gameSummaryView);

export function describeRow(
  game: Pick<Row<'games'>, 'title' | 'otherNames' | 'releaseYear'>,
): ReturnType<typeof describeGame> {
  return describeGame({ ...game, otherNames: splitLines(game.otherNames) });
}

export function summaryJson(row: Parameters<typeof toGameSummary>[0]): string {
  return serializeSummary(toGameSummary(row));
}
