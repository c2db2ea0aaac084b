// A transaction holds the write lock alone, unless it has an owner. Those share it, and take turns from their first write.
import { type Kysely, sql } from 'kysely';
import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';

// Any numbers will do, as long as every process uses them.
export const WRITE_LOCK = 4_711_001;
export const TURN_LOCK = 4_711_002;
const OWNER_LOCKS = 4_711_003;

// Whatever the database's default, each statement must see what the lock's last holder wrote.
// A process that hangs with the lock loses it, so that the others can go on.
const BEGIN = `begin isolation level read committed; set local lock_timeout = ${LOCK_WAIT_MS};
  set local idle_in_transaction_session_timeout = ${3 * LOCK_WAIT_MS}`;

export const BEGIN_ALONE = `${BEGIN}; select pg_advisory_xact_lock(${WRITE_LOCK})`;
export const BEGIN_SHARED = `${BEGIN}; select pg_advisory_xact_lock_shared(${WRITE_LOCK})`;
export const TAKE_TURN = `select pg_advisory_xact_lock(${TURN_LOCK})`;

/** A transaction that names an isolation level asks the driver to share the write lock, since Kysely has no other setting. */
export function transactionOf<Tables, Result>(
  db: Kysely<Tables>,
  ownerId: number,
  work: (db: Kysely<Tables>) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('read committed')
    .execute(async transaction => {
      await sql`select pg_advisory_xact_lock(${sql.lit(OWNER_LOCKS)}, ${ownerId | 0})`.execute(transaction);
      return work(transaction);
    });
}
