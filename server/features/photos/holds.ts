// A held photo's files outlast its row, for as long as a case needs them as evidence.
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { allRows, idsOf, type Stage } from '#server/infra/jobs/stages';
import { erasePhotoFiles } from './files';

export async function holdPhotos({ db }: Transaction, caseId: number, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .insertInto('heldPhotos')
    .values(ids.map(photoId => ({ photoId, caseId })))
    .onConflict(clash => clash.doNothing())
    .execute();
}

/** Ends a case's holds, and erases the photos that were deleted meanwhile. */
export function releasePhotos(caseId: number): Stage {
  return allRows({
    rows: ({ db }) =>
      db
        .selectFrom('heldPhotos')
        .leftJoin('photos', 'photos.id', 'heldPhotos.photoId')
        .select(['photoId as id', 'ownerId'])
        .where('caseId', '=', caseId),
    async act(context, holds) {
      await context.db
        .deleteFrom('heldPhotos')
        .where('caseId', '=', caseId)
        .where('photoId', 'in', idsOf(holds))
        .execute();
      const deleted = idsOf(holds.filter(hold => hold.ownerId === null));
      if (deleted.length > 0) await queueJobs(context, erasePhotoFiles, [{ payload: deleted }]);
    },
  });
}
