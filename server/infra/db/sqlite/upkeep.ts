import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';
import type { Upkeep } from '#server/infra/db/upkeep';
import type { BackgroundDisk } from './BackgroundDisk';
import { rebuildDatabase } from './rebuild';

export function sqliteUpkeep(db: Db): Upkeep {
  async function emptyLog(): Promise<boolean> {
    const { disk } = db.getExecutor().adapter as { disk?: BackgroundDisk };
    if (disk) return disk.emptyLog();
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    return rows[0].busy === 0;
  }
  return {
    emptyLog,
    eraseFragments: () => rebuildDatabase(db),
    async dropAndShrink(table) {
      // Overwriting the table would pass all of it through the log, and the rebuilt file has none of it anyway.
      await sql`pragma secure_delete = off`.execute(db);
      await db.schema.dropTable(table).ifExists().execute();
      await sql`pragma secure_delete = on`.execute(db);
      await sql`vacuum`.execute(db);
      await emptyLog();
    },
  };
}
