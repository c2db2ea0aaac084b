// A held photo's files outlast its row, for as long as a case needs them as evidence.
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { ROWS_PER_STEP } from '#server/infra/jobs/steps';
import { erasePhotoFiles } from './files';

export async function holdPhotos({ db }: Transaction, caseId: number, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .insertInto('heldPhotos')
    .values(ids.map(photoId => ({ photoId, caseId })))
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** Releases a step's worth, and erases those that were deleted meanwhile. Returns whether there may be more. */
export async function releasePhotos(context: Transaction, caseId: number): Promise<boolean> {
  const { db } = context;
  const holds = await db
    .selectFrom('heldPhotos')
    .leftJoin('photos', 'photos.id', 'heldPhotos.photoId')
    .select(['photoId', 'ownerId'])
    .where('caseId', '=', caseId)
    .limit(ROWS_PER_STEP)
    .execute();
  if (holds.length === 0) return false;
  const ids = holds.map(hold => hold.photoId);
  await db.deleteFrom('heldPhotos').where('caseId', '=', caseId).where('photoId', 'in', ids).execute();
  const deleted = holds.filter(hold => hold.ownerId === null).map(hold => hold.photoId);
  if (deleted.length > 0) await queueJobs(context, erasePhotoFiles, [{ payload: deleted }]);
  return holds.length === ROWS_PER_STEP;
}
