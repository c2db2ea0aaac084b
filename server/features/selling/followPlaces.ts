import type { Context } from '#server/context';
import { placeColumns } from '#server/features/ads/termColumns';
import { placeById } from '#server/features/places/lookup';
import type { Db } from '#server/infra/db/schema';
import { eachRow, idsOf, ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { runSteps } from '#server/infra/jobs/steps';
import { chunksOf } from '#server/infra/lists';
import { BY_MARKETPLACE, changeAd } from './changeAd';

/** An ad holds a copy of its place's name and position, which an import can correct. */
export async function followPlaces(outer: Context): Promise<void> {
  const outdated = (db: Db) =>
    db
      .selectFrom('ads')
      .innerJoin('places', 'places.id', 'ads.placeId')
      .where(ad =>
        ad.or((['town', 'lat', 'lng'] as const).map(name => ad(`ads.${name}`, '!=', ad.ref(`places.${name}`)))),
      );
  // Found without the write lock, since this reads every ad.
  const ids = idsOf(await outdated(outer.db).select('ads.id').execute());
  const stages = [...chunksOf(ids, ROWS_PER_STEP)].map(some =>
    eachRow({
      rows: ({ db }) => outdated(db).selectAll('ads').select('places.id as ownPlaceId').where('ads.id', 'in', some),
      act: async (context, { ownPlaceId, ...ad }) =>
        changeAd(context, ad, placeColumns(await placeById(context.db, ownPlaceId)), BY_MARKETPLACE),
    }),
  );
  for (const stage of stages) await runSteps(outer, stage);
}
