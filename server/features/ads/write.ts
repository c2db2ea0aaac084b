import type { Context } from '#server/context';
import { chosenGame, currentGameId, toGameSummary } from '#server/features/catalogue/games';
import { requireProfile } from '#server/features/members/profile';
import { attachPhotos, deletePhotos } from '#server/features/photos/store';
import { townKey } from '#server/features/places/keys';
import { placeById, resolvePlace } from '#server/features/places/lookup';
import { newRevision } from '#server/infra/db/revisions';
import { joinList, type Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { type AdInput, photoErrors } from '#src/utils/rules/ad/adInput';
import { AD_LIFETIME, isOpen } from '#src/utils/rules/ad/adStates';
import { refuseRepeat } from './repeats';
import { hasRoomFor, nextVersion, TOO_MANY_COPIES, updateAd } from './store';

export interface WrittenAd {
  id: number;
  /** What its seller typed. A provisional game's title is a member's words too. */
  words: string[];
}

type CheckedAd = Awaited<ReturnType<typeof checkNewAd>>;

/** Only reads, so publishes on PostgreSQL do this side by side. */
export async function checkNewAd(context: Transaction, sellerId: number, input: AdInput) {
  const { terms, words } = await checkedTerms(context, input, await requireProfile(context, sellerId));
  await refuseRepeat(context, { ...terms, sellerId });
  await checkRoom(context, sellerId, terms.gameId);
  return { sellerId, terms, words, photos: input.photos };
}

export async function insertAd(
  context: Transaction,
  { sellerId, terms, words, photos }: CheckedAd,
  idempotencyKey?: string,
): Promise<WrittenAd> {
  const { db, now } = context;
  const createdAt = now();
  const { id } = await db
    .insertInto('ads')
    .values({
      ...terms,
      sellerId,
      idempotencyKey,
      status: 'active',
      createdAt,
      updatedAt: createdAt,
      expiresAt: createdAt + AD_LIFETIME,
      revision: newRevision('ads'),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attachPhotos(context, { id, sellerId }, photos);
  return { id, words };
}

export async function rewriteAd(context: Transaction, ad: Row<'ads'>, input: AdInput): Promise<WrittenAd> {
  if (!isOpen(ad.status) || ad.placeId === null) throw conflict(`This ad is ${ad.status}, so it cannot be edited`);
  const { terms, words } = await checkedTerms(context, input, ad.placeId, ad);
  await refuseRepeat(context, { ...terms, sellerId: ad.sellerId });
  if (ad.status === 'active' && terms.gameId !== (await currentGameId(context.db, ad.gameId)))
    await checkRoom(context, ad.sellerId, terms.gameId);
  await updateAd(context, ad.id, { ...terms, updatedAt: nextVersion(context, ad) });
  await deletePhotos(context, photo => photo('adId', '=', ad.id).and('id', 'not in', ['', ...input.photos]));
  await attachPhotos(context, ad, input.photos);
  return { id: ad.id, words };
}

async function checkRoom(context: Context, sellerId: number, gameId: number): Promise<void> {
  if (!(await hasRoomFor(context, { sellerId, gameId }))) throw invalid({ gameId: TOO_MANY_COPIES });
}

/** The input as columns, once the catalogue and the places agree with it. */
async function checkedTerms(context: Context, input: AdInput, usualPlaceId: number, before?: Row<'ads'>) {
  const { photos, inPerson, codEnabled, ...terms } = input;
  const game = await chosenGame(context.db, ['gameId', input.gameId], ['platformId', input.platformId]);
  const errors = photoErrors(toGameSummary(game), photos.length);
  if (errors.photos) throw invalid(errors);
  const wanted = await wantedGame(context, input, before);
  const { id: placeId, town, lat, lng } = await placeOfAd(context, input, usualPlaceId);
  const columns = {
    ...terms,
    ...wanted,
    gameId: game.id,
    inPerson: Number(inPerson),
    codEnabled: Number(codEnabled),
    photoIds: joinList(photos),
    placeId,
    town,
    lat,
    lng,
  };
  return { terms: columns, words: [input.description, input.edition ?? '', game.isProvisional ? game.title : ''] };
}

async function wantedGame(
  { db }: Context,
  { exchangeGameId, exchangePlatformId }: AdInput,
  before?: Row<'ads'>,
): Promise<Pick<Row<'ads'>, 'exchangeGameId' | 'exchangePlatformId'>> {
  if (!exchangeGameId) return { exchangeGameId: null, exchangePlatformId: null };
  const { id } = await chosenGame(
    db,
    ['exchangeGameId', exchangeGameId],
    ['exchangePlatformId', exchangePlatformId ?? null],
  );
  if (exchangePlatformId !== undefined) return { exchangeGameId: id, exchangePlatformId };
  // An older client does not know the field.
  const isUnchanged = before?.exchangeGameId && (await currentGameId(db, before.exchangeGameId)) === id;
  return { exchangeGameId: id, exchangePlatformId: isUnchanged ? before.exchangePlatformId : null };
}

async function placeOfAd({ db }: Context, { placeId, town }: AdInput, usualPlaceId: number): Promise<Row<'places'>> {
  const place = await placeById(db, placeId ?? usualPlaceId);
  // "Berlin" from a member in Berlin Kreuzberg names the same place, and the postcode is the more exact.
  if (placeId || !town || `${townKey(place.town)} `.startsWith(`${townKey(town)} `)) return place;
  return resolvePlace(db, 'town', town, { usualCountry: place.country });
}
