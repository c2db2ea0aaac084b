import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';
import type { Upkeep } from '#server/infra/db/upkeep';
import { tableNames } from './catalog';

export function postgresUpkeep(db: Db): Upkeep {
  return {
    // The log, its archives and its replicas are in the host's hands.
    emptyLog: async () => true,
    // Left to itself, PostgreSQL keeps deleted rows until a table has many of them. Nobody waits for this kind of vacuum.
    async eraseFragments() {
      for (const name of await tableNames(db))
        await sql`vacuum (truncate false, index_cleanup on) ${sql.id(name)}`.execute(db);
    },
    dropAndShrink: table => db.schema.dropTable(table).ifExists().execute(),
  };
}
