import { hash, randomBytes } from 'node:crypto';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '#server/context';
import type { Tables } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { invalid, notFound, Refusal } from '#server/infra/errors';
import type { Caller } from '#server/infra/http/access';
import { queueJobs, removeJob } from '#server/infra/jobs/queue';
import { allRows, idsOf, type Filter, type Stage } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';
import type { Photo } from '#src/utils/rules/ad/cardViews';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { phrase } from '#src/utils/text/phrase';
import { erasePhotoFiles, photoKey, putPhotoFiles, removePhotoFiles, type PhotoFiles, type PhotoSize } from './files';

/** Long enough for a draft to be picked up again. */
export const UNATTACHED_LIFETIME = 30 * DAY;
const MAX_UNATTACHED = 500;

const isLoose = (photo: ExpressionBuilder<Tables, 'photos'>) =>
  photo('adId', 'is', null).and('conversationId', 'is', null);

export function photoLinks(id: string): Photo {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}/thumbnail` };
}

export async function savePhoto(context: Context, ownerId: number, files: PhotoFiles): Promise<Photo> {
  const id = randomBytes(16).toString('base64url');
  // Queued before the files and removed with the row's arrival, so that a crash in between leaves none behind.
  const [cleanUp] = await inTransaction(context, transaction =>
    queueJobs(transaction, erasePhotoFiles, [{ payload: [id], delayMs: HOUR }]),
  );
  const contentHash = hash('sha256', files.thumbnail, 'base64url');
  try {
    await putPhotoFiles(context.photoStore, id, files);
    await inTransaction(context, async transaction => {
      await checkRoom(transaction, ownerId);
      await transaction.db
        .insertInto('photos')
        .values({ id, ownerId, contentHash, createdAt: context.now() })
        .execute();
      await removeJob(transaction, cleanUp);
    });
  } catch (error) {
    // After an outage the row may be there all the same. The queued job knows, and also makes up for a failure here.
    if (error instanceof Refusal && error.status < 500) await removePhotoFiles(context.photoStore, id).catch(() => {});
    throw error;
  }
  return photoLinks(id);
}

async function checkRoom(context: Context, ownerId: number): Promise<void> {
  const { stored, attached } = await context.db
    .selectFrom('photos')
    .select(({ fn }) => [
      fn.countAll<number>().as('stored'),
      fn.count<number>(fn.coalesce('adId', 'conversationId')).as('attached'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (stored >= LIMITS.photosPerMember)
    throw new Refusal(429, phrase('refusal.tooManyStoredPhotos', { max: LIMITS.photosPerMember }));
  if (stored - attached >= MAX_UNATTACHED)
    throw new Refusal(429, phrase('refusal.tooManyLoosePhotos', { max: MAX_UNATTACHED }));
}

/** The row decides whether a photo exists: its files outlive it for a moment, or for as long as they are evidence. */
export async function readPhoto(
  { db, photoStore, log }: Context,
  id: string,
  size: PhotoSize,
  readCaller: () => Promise<Caller | null>,
): Promise<{ bytes: Buffer; isPublic: boolean }> {
  const readRow = () =>
    db
      .selectFrom('photos')
      .leftJoin('conversations', 'conversations.id', 'photos.conversationId')
      .select(['isHidden', 'conversationId', 'sellerId', 'buyerId'])
      .where('photos.id', '=', id)
      .executeTakeFirst();
  const row = await readRow();
  const isPublic = row?.isHidden === 0 && row.conversationId === null;
  const isHeld = () =>
    db.selectFrom('heldPhotos').select('caseId').where('photoId', '=', id).limit(1).executeTakeFirst();
  const caller = isPublic ? null : await readCaller();
  const isParty = caller && [row?.sellerId, row?.buyerId].includes(caller.id);
  // A moderator sees a conversation's photo only once it has been reported.
  const isServed = isPublic || isParty || (caller?.isModerator && (row?.isHidden || (await isHeld())));
  const bytes = isServed && (await photoStore.get(photoKey(id, size)));
  // Unless it was deleted just now, another machine has the file, or it is lost.
  if (bytes === null && (await readRow())) log(`${photoKey(id, size)} is missing from the photo store`);
  if (!bytes) throw notFound('photo');
  return { bytes, isPublic };
}

export async function setPhotosHidden({ db }: Transaction, adId: number, isHidden: boolean): Promise<void> {
  await db
    .updateTable('photos')
    .set({ isHidden: Number(isHidden) })
    .where('adId', '=', adId)
    .execute();
}

/** The same for the same pictures, whoever uploaded them and in whatever order. */
export async function contentHashes({ db }: Context, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const photos = await db.selectFrom('photos').select(['id', 'contentHash']).where('id', 'in', ids).execute();
  return photos.map(photo => photo.contentHash ?? photo.id).sort();
}

/** Deletes the photos that pass the filter, and has their files removed. */
export function deletePhotos(filter: Filter<'photos'>): Stage {
  return allRows({
    rows: ({ db }) => db.selectFrom('photos').select('id').where(filter),
    async act(context, photos) {
      await context.db.deleteFrom('photos').where('id', 'in', idsOf(photos)).execute();
      await queueJobs(context, erasePhotoFiles, [{ payload: idsOf(photos) }]);
    },
  });
}

export async function attachPhotos(
  { db }: Transaction,
  ad: { id: number; sellerId: number },
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const attached = await db
    .updateTable('photos')
    .set({ adId: ad.id })
    .where('id', 'in', ids)
    .where('ownerId', '=', ad.sellerId)
    .where('conversationId', 'is', null)
    .where(photo => photo('adId', 'is', null).or('adId', '=', ad.id))
    .returning('id')
    .execute();
  const lacking = ids.findIndex(id => !attached.some(photo => photo.id === id));
  if (lacking >= 0) throw invalid({ photos: phrase('refusal.photoGone', { number: lacking + 1 }) });
}

export async function sendPhoto(
  { db }: Transaction,
  id: string,
  ownerId: number,
  conversationId: number,
): Promise<void> {
  const loose = db.updateTable('photos').where('id', '=', id).where('ownerId', '=', ownerId).where(isLoose);
  if (!(await loose.set({ conversationId }).returning('id').executeTakeFirst()))
    throw invalid({ photoId: phrase('refusal.photoGone', { number: 1 }) });
}

export const clearUnattachedPhotos = steppedJob(
  'clear unattached photos',
  (_work, { now }) => [deletePhotos(photo => isLoose(photo).and('createdAt', '<', now() - UNATTACHED_LIFETIME))],
  { every: HOUR },
);
