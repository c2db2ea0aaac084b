import type { Db } from '../../infra/db/open';

/** Every photo whose files must exist: those with a row, and those that are only held as evidence. */
export function listedPhotos(db: Db) {
  const onlyHeld = db
    .selectFrom('heldPhotos')
    .select('photoId as id')
    .distinct()
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('photos').select('photos.id').whereRef('photos.id', '=', 'heldPhotos.photoId'))),
    );
  return db.selectFrom(db.selectFrom('photos').select('id').unionAll(onlyHeld).as('listed'));
}
