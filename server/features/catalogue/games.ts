import type { Updateable } from 'kysely';
import type { Context } from '#server/context';
import { insertRevised, updateRevised } from '#server/infra/db/revisions';
import { readMap, splitList, type Db, type Row, type Tables } from '#server/infra/db/schema';
import { invalid, notFound } from '#server/infra/errors';
import type { Game, GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { phrase } from '#src/utils/text/phrase';
import type { Translator } from '#src/utils/text/translator';
import { withoutMissing } from './pictures/kept';
import { coverLink, screenshotsOf, slotLink } from './pictures/slots';
import { titleKey, type LocalTitles, type Texts } from './record';

export type Elsewhere = Record<PlatformId, number>;

/** The columns for `titleIn`. */
export const TITLE = ['games.title', 'games.localTitles'] as const;

/** In the reader's language, where the catalogue has it. */
export function titleIn({ language }: Translator, game: Pick<Row<'games'>, 'title' | 'localTitles'>): string {
  return readMap<LocalTitles>(game.localTitles)[language] ?? game.title;
}

/** For a subject or a push, where no member's own words may stand. */
export function checkedTitle(
  t: Translator,
  game: Pick<Row<'games'>, 'title' | 'localTitles' | 'isProvisional'>,
): string {
  return game.isProvisional ? t('mail.aGame') : titleIn(t, game);
}

export const SUMMARY_FIELDS = [
  'id',
  'title',
  'localTitles',
  'platforms',
  'releaseYear',
  'coverUrl',
  'covers',
  'isProvisional',
] as const;
export type SummaryRow = Pick<Row<'games'>, (typeof SUMMARY_FIELDS)[number]>;

export function toGameSummary(t: Translator, row: SummaryRow): GameSummary {
  return {
    id: String(row.id),
    title: titleIn(t, row),
    platforms: splitList(row.platforms),
    releaseYear: row.releaseYear,
    coverUrl: coverLink(row.id, row),
    ...(row.isProvisional ? { provisional: true } : {}),
  };
}

/** The entry that an id stands for: itself, or the one that it was joined to. */
export async function findGame(db: Db, id: number): Promise<Row<'games'> | undefined> {
  const row = await db.selectFrom('games').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.mergedInto) return findGame(db, row.mergedInto);
  // An erased title keeps its row for the offers that name it.
  return row?.isProvisional && row.platforms === '' ? undefined : row;
}

export async function currentGameId(db: Db, id: number): Promise<number> {
  return (await findGame(db, id))?.id ?? id;
}

/** The same for a copy on one platform, which a split may have given to another entry. */
async function findGameOn(db: Db, id: number, platformId: PlatformId | null): Promise<Row<'games'> | undefined> {
  const game = await findGame(db, id);
  const holderId =
    game && platformId && !isOnPlatform(game, platformId) && readMap<Elsewhere>(game.elsewhere)[platformId];
  return holderId ? findGameOn(db, holderId, platformId) : game;
}

/** Whether a copy is of one game under both ids, as it is while rows are on their way after a join or a split. */
export async function areOneGame(db: Db, id: number, otherId: number, platformId: PlatformId): Promise<boolean> {
  if (id === otherId) return true;
  const [one, other] = [await findGameOn(db, id, platformId), await findGameOn(db, otherId, platformId)];
  return one !== undefined && one.id === other?.id;
}

export function isOnPlatform(game: Pick<Row<'games'>, 'platforms'>, platformId: PlatformId): boolean {
  return splitList(game.platforms).includes(platformId);
}

export async function readGame(context: Pick<Context, 'db' | 'now' | 't'>, id: number): Promise<Game> {
  const row = await findGame(context.db, id);
  if (!row) throw notFound('game');
  const { text, articleUrl = null } = descriptionIn(context.t, row);
  return {
    ...toGameSummary(context.t, row),
    screenshotUrls: (await withoutMissing(context, screenshotsOf(row))).map(slot => slotLink(row.id, slot)),
    videoUrls: splitList(row.videoUrls),
    description: text,
    articleUrl,
    fromIgdb: row.igdbId !== null,
    ageRatings: splitList(row.ageRatings),
    barredReason: row.barredReason,
  };
}

/** The reader's language comes first. IGDB and lists count as English, and there they are the richer source. */
export function descriptionIn(
  { language }: Translator,
  row: Pick<Row<'games'>, 'description' | 'texts'>,
): { text: string; articleUrl?: string } {
  const texts: Texts = { ...readMap(row.texts), ...(row.description && { en: { text: row.description } }) };
  return texts[language] ?? texts.en ?? Object.values(texts)[0] ?? { text: '' };
}

/** Refuses, under the given field names, a game that is not in the catalogue or a platform that it is not on. */
export async function chosenGame(
  db: Db,
  [gameField, gameId]: [string, number],
  [platformField, platformId]: [string, PlatformId | null],
): Promise<Row<'games'>> {
  const game = await findGameOn(db, gameId, platformId);
  if (!game || game.isRejected) throw invalid({ [gameField]: 'invalid.catalogueGame' });
  if (platformId && !isOnPlatform(game, platformId)) throw invalid({ [platformField]: 'refusal.wrongPlatform' });
  return game;
}

export function refuseIfBarred({ barredReason }: Pick<Row<'games'>, 'barredReason'>, field: string): void {
  if (barredReason !== null) throw invalid({ [field]: phrase('invalid.gameBarred', { reason: barredReason }) });
}

export function updateGame(db: Db, id: number, changes: Updateable<Tables['games']>): Promise<void> {
  return updateRevised(db, 'games', id, changes);
}

export async function insertGame(
  db: Db,
  game: Pick<Row<'games'>, 'title' | 'platforms'> & Partial<Omit<Row<'games'>, 'id' | 'revision'>>,
): Promise<number> {
  return (await insertRevised(db, 'games', { ...NO_DETAILS, ...game, titleKey: titleKey(game.title) })).id;
}

export function gamesJoinedTo(db: Db, id: number): Promise<Pick<Row<'games'>, 'id' | 'isProvisional'>[]> {
  return db.selectFrom('games').select(['id', 'isProvisional']).where('mergedInto', '=', id).execute();
}

/** The columns of a game of which nothing is known yet. */
export const NO_DETAILS = {
  igdbId: null,
  sourceIds: '',
  platformYears: '',
  elsewhere: '',
  localTitles: '',
  texts: '',
  covers: '',
  shots: '',
  removedUrls: '',
  ageRatings: '',
  coverUrl: null,
  screenshotUrls: '',
  videoUrls: '',
  description: '',
  otherNames: '',
  popularity: 0,
  isProvisional: 0,
  isRejected: 0,
  barredReason: null,
  mergedInto: null,
};
