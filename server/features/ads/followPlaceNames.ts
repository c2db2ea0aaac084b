import type { Context } from '#server/context';
import { inBatches } from '#server/infra/db/bulk';
import { updateAd } from './store';

/** An ad holds a copy of its place's name, which an import can correct. */
export async function followPlaceNames(context: Context): Promise<void> {
  const outdated = (db: Context['db']) =>
    db
      .selectFrom('ads')
      .innerJoin('places', 'places.id', 'ads.placeId')
      .select(['ads.id', 'places.town'])
      .where('ads.status', '!=', 'deleted')
      .whereRef('ads.town', '!=', 'places.town');
  const ids = (await outdated(context.db).execute()).map(ad => ad.id);
  await inBatches(context.db, ids, async (db, batch) => {
    // Read again, since a seller may have moved an ad meanwhile.
    for (const { id, town } of await outdated(db).where('ads.id', 'in', batch).execute())
      await updateAd({ ...context, db }, id, { town });
  });
}
