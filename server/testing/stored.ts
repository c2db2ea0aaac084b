import fs from 'node:fs';
import path from 'node:path';
import type { Context } from '#server/context';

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
