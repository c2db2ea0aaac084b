import { sql, type TableMetadata } from 'kysely';
import { foreignKeys, tableNames } from '#server/infra/db/postgres/catalog';
import type { Db } from '#server/infra/db/schema';
import { UserError } from '#server/infra/errors';
import { count, type Progress } from '#server/infra/text/terminal';

const BATCH_CHARACTERS = 2 ** 20;
/** Stands for U+0000, which PostgreSQL cannot store. Leaving it out could make two keys equal. */
const SYMBOL_FOR_NULL = '\u2400';

export interface CopiedRows {
  rows: number;
  tables: number;
  /** Values that PostgreSQL could not take as they were. */
  adapted: number;
}

/** Replaces the rows of every table in a PostgreSQL transaction with those of an SQLite database of the same schema. */
export async function copyTables(from: Db, to: Db, progress: Progress): Promise<CopiedRows> {
  const tables = await from.introspection.getTables();
  const names = tables.map(table => table.name);
  const known = await tableNames(to);
  const unknown = names.filter(name => !known.includes(name));
  if (unknown.length > 0)
    throw new UserError(`The folder has tables that game-classifieds did not make: ${unknown.join(', ')}`);
  const expected = await countRows(from, names);
  const total = expected.reduce((sum, rows) => sum + rows, 0);

  // Without them, rows can arrive in any order. Adding them back checks them all at once.
  const links = await foreignKeys(to);
  for (const { table, name } of links) await to.schema.alterTable(table).dropConstraint(name).execute();
  // What triggers keep is copied like any other table.
  for (const name of names) await sql`alter table ${sql.id(name)} disable trigger user`.execute(to);
  await sql`truncate ${sql.join(names.map(name => sql.id(name)))}`.execute(to);
  const copied: CopiedRows = { rows: 0, tables: tables.length, adapted: 0 };
  for (const table of tables)
    for await (const batch of batchesOf(from, table, () => copied.adapted++)) {
      const [name, columns] = [sql.id(table.name), sql.join(table.columns.map(column => sql.id(column.name)))];
      await sql`
        insert into ${name} (${columns})
        select ${columns} from json_populate_recordset(null::${name}, ${`[${batch.join()}]`})`.execute(to);
      progress((copied.rows += batch.length), total);
    }
  for (const { table, name, definition } of links)
    await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(to);
  for (const name of names) await sql`alter table ${sql.id(name)} enable trigger user`.execute(to);
  await copySequences(from, to, tables);

  for (const [index, rows] of (await countRows(to, names)).entries())
    if (rows !== expected[index])
      throw new UserError(`Only ${count(rows)} of the ${count(expected[index])} rows of ${names[index]} arrived`);
  // The first queries would otherwise be planned for empty tables.
  await sql`analyze ${sql.join(names.map(name => sql.id(name)))}`.execute(to);
  return copied;
}

async function countRows(db: Db, tables: string[]): Promise<number[]> {
  const counts: number[] = [];
  for (const table of tables) {
    const { rows } = await sql<{ total: number }>`select count(*) as total from ${sql.id(table)}`.execute(db);
    counts.push(rows[0].total);
  }
  return counts;
}

/** A table's rows, each as JSON. */
async function* batchesOf(db: Db, { name, columns }: TableMetadata, onAdapted: () => void): AsyncGenerator<string[]> {
  const rows = db.withTables<Record<string, Record<string, unknown>>>().selectFrom(name).selectAll().stream();
  const kinds = columns.map(column => ({ column: column.name, isWhole: /int/i.test(column.dataType) }));
  let [batch, characters]: [string[], number] = [[], 0];
  for await (const row of rows as AsyncIterable<Record<string, unknown>>) {
    for (const { column, isWhole } of kinds) {
      const value = storable(row[column], isWhole);
      if (value !== row[column]) onAdapted();
      row[column] = value;
    }
    const text = JSON.stringify(row);
    batch.push(text);
    if ((characters += text.length) < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** SQLite takes any value in any column. Bytes that are not UTF-8 have become U+FFFD on reading. */
function storable(value: unknown, isWhole: boolean): unknown {
  const plain = Buffer.isBuffer(value) ? value.toString() : value;
  if (typeof plain === 'string') return plain.replaceAll('\0', SYMBOL_FOR_NULL);
  return typeof plain === 'number' && isWhole ? Math.round(plain) : plain;
}

/** SQLite remembers the last id that it gave, also if its row is gone. */
async function copySequences(from: Db, to: Db, tables: TableMetadata[]): Promise<void> {
  const { rows } = await sql<{ name: string; seq: number }>`select name, seq from sqlite_sequence`.execute(from);
  for (const { name, columns } of tables) {
    const serial = columns.find(column => column.isAutoIncrementing);
    const next = (rows.find(row => row.name === name)?.seq ?? 0) + 1;
    if (serial)
      await sql`select setval(pg_get_serial_sequence(quote_ident(${name}), ${serial.name}), ${next}, false)`.execute(
        to,
      );
  }
}
