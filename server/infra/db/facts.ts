import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

/** What a data folder remembers about itself. */
type Fact =
  | 'starterData'
  | 'activityKey'
  | 'addressKey'
  | 'pushKey'
  | 'demoSamples'
  | 'demoDeals'
  | 'demoReports'
  | 'demoPlayer'
  | 'demoAnswered'
  | 'openCases'
  | 'igdbSync'
  | 'openCatalogue'
  | 'catalogueEdition'
  | 'ratingsFollowedUpTo'
  | 'searchIndexId'
  | 'postcodeCountries'
  | 'placesRanked'
  | 'photosMovedUpTo'
  | 'photoPlace'
  | 'photosCopied'
  | 'importingFolder'
  | 'importedTrade'
  | 'filesUpgraded'
  | 'gamesRekeyedUpTo'
  | 'catalogueUpgraded'
  | 'namesIndexedUpTo';

export async function readFact<Value>(db: Db, name: Fact): Promise<Value | null> {
  const row = await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** For use inside a query. It is 0 until the fact is written. */
export function numberFact(db: Db, name: Fact): RawBuilder<number> {
  return sql`coalesce(cast(${db.selectFrom('facts').select('value').where('name', '=', name)} as bigint), 0)`;
}

export async function writeFact(db: Db, name: Fact, fact: unknown): Promise<void> {
  const value = JSON.stringify(fact);
  await db
    .insertInto('facts')
    .values({ name, value })
    .onConflict(clash => clash.column('name').doUpdateSet({ value }))
    .execute();
}

export async function forgetFacts(db: Db, ...names: Fact[]): Promise<void> {
  await db.deleteFrom('facts').where('name', 'in', names).execute();
}

/** Does the work in one transaction, unless this folder has had it done. */
export async function doOnce(db: Db, name: Fact, work: (db: Db) => Promise<void>): Promise<void> {
  if (await readFact(db, name)) return;
  await db.transaction().execute(async transaction => {
    if (await readFact(transaction, name)) return;
    await work(transaction);
    await writeFact(transaction, name, true);
  });
}

/** A random key, made on first use. Call it in a transaction, since another process may be about to make it too. */
export async function secretFact(db: Db, name: Fact & `${string}Key`): Promise<string> {
  const known = await readFact<string>(db, name);
  if (known) return known;
  const key = randomBytes(32).toString('base64url');
  await writeFact(db, name, key);
  return key;
}

/** The same outside a transaction. It writes only the first time. */
export async function openSecret(db: Db, name: Fact & `${string}Key`): Promise<string> {
  return (await readFact<string>(db, name)) ?? db.transaction().execute(transaction => secretFact(transaction, name));
}
