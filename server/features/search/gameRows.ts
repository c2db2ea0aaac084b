import { splitLines, type Row } from '#server/infra/db/schema';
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

export function describeRow(
  game: Pick<Row<'games'>, 'title' | 'otherNames' | 'releaseYear'>,
): ReturnType<typeof describeGame> {
  return describeGame({ ...game, otherNames: splitLines(game.otherNames) });
}
