import { LOCK_WAIT_MS } from '#server/infra/db/lockWait';

/** Any number will do, as long as every process uses it. */
export const WRITE_LOCK = 4_711_001;

// Whatever the database's default, each statement must see what the lock's last holder wrote.
// A process that hangs with the lock loses it, so that the others can go on.
export const BEGIN = `begin isolation level read committed; set local lock_timeout = ${LOCK_WAIT_MS};
  set local idle_in_transaction_session_timeout = ${3 * LOCK_WAIT_MS}; select pg_advisory_xact_lock(${WRITE_LOCK})`;
