import fs from 'node:fs';
import path from 'node:path';
import type { Updateable } from 'kysely';
import type { Context } from '#server/context';
import { updateRevised } from '#server/infra/db/revisions';
import type { Tables } from '#server/infra/db/schema';

/** Every row of every table, as text. */
export async function everythingStored({ db }: Pick<Context, 'db'>) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(
      tables.map(({ name }) =>
        db
          .selectFrom(name as never)
          .selectAll()
          .execute(),
      ),
    ),
  );
}

export function filesIn(folder: string): string[] {
  const entries = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  return entries.filter(entry => entry.isFile()).map(entry => path.join(entry.parentPath, entry.name));
}

/** Writes an ad's columns as they are given, without anything that a change would set off. */
export function updateAd({ db }: Pick<Context, 'db'>, id: number, changes: Updateable<Tables['ads']>): Promise<void> {
  return updateRevised(db, 'ads', id, changes);
}
