import type { Kysely } from 'kysely';
import { required, zero } from './columns';
import { keepToOwner } from './rowSecurity';

export async function up(db: Kysely<unknown>): Promise<void> {
  const texts = ['sourceIds', 'localTitles', 'texts', 'covers', 'shots', 'removedUrls', 'ageRatings', 'elsewhere'];
  const steps = [
    ...texts.map(name =>
      db.schema.alterTable('games').addColumn(name, 'text', column => column.notNull().defaultTo('')),
    ),
    db.schema
      .createTable('pictures')
      .addColumn('key', 'text', column => column.primaryKey())
      .addColumn('bytes', 'integer', zero)
      .addColumn('usedAt', 'bigint', required)
      .addColumn('missingUntil', 'bigint', zero),
    db.schema.createIndex('picturesByUse').on('pictures').columns(['usedAt', 'bytes']),
  ];
  for (const step of steps) await step.execute();
  await keepToOwner(db, 'pictures');
}
