// The photos whose files must exist: those with a row, and those that are only held as evidence.
import type { Db } from '#server/infra/db/schema';

function withRow(db: Db) {
  return db.selectFrom('photos').select('id');
}

function onlyHeld(db: Db) {
  return db
    .selectFrom('heldPhotos')
    .select('photoId as id')
    .distinct()
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('photos').select('photos.id').whereRef('photos.id', '=', 'heldPhotos.photoId'))),
    );
}

export function listedPhotos(db: Db) {
  return db.selectFrom(withRow(db).unionAll(onlyHeld(db)).as('listed'));
}

/** Table by table, since each page of their union would be sorted anew. */
export async function* pagesOfListedPhotos(db: Db, size: number): AsyncGenerator<string[]> {
  for (const pageAfter of [
    (id: string) => withRow(db).where('id', '>', id).orderBy('id').limit(size).execute(),
    (id: string) => onlyHeld(db).where('photoId', '>', id).orderBy('photoId').limit(size).execute(),
  ])
    for (let page = await pageAfter(''); page.length > 0; page = await pageAfter(page[page.length - 1].id))
      yield page.map(row => row.id);
}
