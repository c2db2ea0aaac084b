import { Kysely, sql } from 'kysely';
import { migrate } from '#server/infra/db/migrate';
import type { Db, Tables } from '#server/infra/db/schema';
import { Outage, UserError } from '#server/infra/errors';
import { postgresDialect } from './dialect';
import type { DriverOptions } from './PostgresDriver';

/** Connects without changing anything. */
export async function connectToPostgres(url: string, options?: DriverOptions): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: postgresDialect(url, options) });
  try {
    const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
    if (rows[0].server_encoding !== 'UTF8') throw new UserError('DATABASE_URL must name a database in UTF8 encoding');
    return db;
  } catch (error) {
    await db.destroy();
    throw error instanceof Outage ? new UserError(`DATABASE_URL leads to no usable database: ${error.detail}`) : error;
  }
}

/** Opens a database at the newest schema. */
export async function openPostgres(url: string, options?: DriverOptions): Promise<Db> {
  await (await migrate(await connectToPostgres(url, { isPatient: true }))).destroy();
  return connectToPostgres(url, options);
}
