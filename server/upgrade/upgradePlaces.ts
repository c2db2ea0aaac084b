// Brings the places of a 0.1.0 folder up to date. No id changes. It can be interrupted anywhere, and starts again.
import type { Context } from '#server/context';
import { withLeadingZeros } from '#server/features/places/countries';
import { storedPostcodeKey } from '#server/features/places/keys';
import { populationsOf, readCensus } from '#server/features/places/populations';
import { inBatches } from '#server/infra/db/bulk';
import { readFact, writeFact } from '#server/infra/db/facts';
import { prepare } from '#server/infra/db/prepare';
import type { Db } from '#server/infra/db/schema';

export async function upgradePlaces({ db, log }: Context): Promise<void> {
  await addPopulations(db);
  await mendPostcodes(db);
  await writeFact(db, 'placesRanked', true);
  // What tells a company from a village is in the file, and was not stored.
  const countries = await readFact<string[]>(db, 'postcodeCountries');
  if (countries) log(`To mend the names of stored postcodes, run “import places” again for ${countries.join(', ')}`);
}

async function addPopulations(db: Db): Promise<void> {
  const towns = await db
    .selectFrom('places')
    .select(['id', 'town', 'lat', 'lng'])
    .where('postcode', 'is', null)
    .orderBy('id')
    .execute();
  const populations = populationsOf(towns, await readCensus());
  const changes = towns.flatMap(({ id }, index) => (populations[index] > 0 ? [[populations[index], id]] : []));
  await inBatches(db, changes, async (transaction, batch) => {
    const update = prepare(transaction, transaction.updateTable('places').set({ population: 0 }).where('id', '=', 0));
    for (const change of batch) await update(change);
  });
}

/** Puts back lost zeros, and takes the country out of keys. */
async function mendPostcodes(db: Db): Promise<void> {
  const stored = await db
    .selectFrom('places')
    .select(['id', 'country', 'postcode', 'searchKey'])
    .where('postcode', 'is not', null)
    .$narrowType<{ postcode: string }>()
    .execute();
  const changes = stored.flatMap(({ id, country, ...old }) => {
    const postcode = withLeadingZeros(country, old.postcode);
    const searchKey = storedPostcodeKey({ country, postcode });
    return searchKey === old.searchKey ? [] : [{ id, country, postcode, searchKey }];
  });
  await inBatches(db, changes, async (transaction, batch) => {
    for (const { id, country, postcode, searchKey } of batch) {
      const twin = await transaction
        .selectFrom('places')
        .select('id')
        .where(place => place.and({ searchKey, country, isRetired: 0 }))
        .where('id', '!=', id)
        .executeTakeFirst();
      const isRetired = Number(twin !== undefined);
      await transaction.updateTable('places').set({ postcode, searchKey, isRetired }).where('id', '=', id).execute();
    }
  });
}
