import { DatabaseError } from 'pg';
import { codeOf, Outage, Refusal } from '#server/infra/errors';

/** Lost connections, exhausted resources, shutdowns, a standby that takes no writes, and a transaction left idle. */
const UNAVAILABLE = /^(08|28|3D|53|57|58|25006|25P03)/;

/** What a failed call of the client means to the person who caused it. A fault in our own SQL stays as it is. */
export function explained(error: unknown): unknown {
  const code = codeOf(error);
  if (code === '22021') return new Refusal(422, 'refusal.nullCharacter');
  if (code === '53100') return new Outage('refusal.diskFull', error, 507);
  if (code === '55P03') return new Outage('refusal.databaseBusy', error);
  if (error instanceof DatabaseError && !UNAVAILABLE.test(code)) return error;
  return new Outage('refusal.databaseAway', error);
}

/** The client's own time limit has run out. It has no code. */
export function isSilence(error: unknown): boolean {
  return (error as Error).message === 'Query read timeout';
}

export function isReadOnly(error: unknown): boolean {
  return codeOf(error) === '25006';
}
