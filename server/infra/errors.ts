import type { FieldErrors } from '#src/utils/rules/core/fields';

/** A failure whose message is written for the person who caused it. */
export class UserError extends Error {}

/** A user error with the HTTP status and field messages that go with it. */
export class Refusal extends UserError {
  constructor(
    readonly status: number,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

/** A service that the server needs is away for now. */
export class Outage extends Refusal {
  /** What its client said, for the operator. */
  readonly detail: string;

  constructor(message: string, cause: unknown, status: number = 503) {
    super(status, message);
    this.detail = (cause as Error).message || codeOf(cause);
  }
}

export const DISK_FULL = 'The server’s disk is full, so this change was not saved';
export const DATABASE_BUSY = 'The database is busy. Try again in a moment';

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal(422, Object.values(fields)[0], fields);
}

export function conflict(message: string): Refusal {
  return new Refusal(409, message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, `This ${thing} does not exist, or is no longer available`);
}

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}

/** Failures of the disk or database that the operator can mend, in plain words. */
export function storageFailure(error: unknown): Refusal | null {
  if (error instanceof Outage) return error;
  const code = codeOf(error);
  if (['SQLITE_FULL', 'ENOSPC', 'EDQUOT', 'EFBIG'].includes(code)) return new Refusal(507, DISK_FULL);
  if (code.startsWith('SQLITE_IOERR'))
    return new Refusal(507, 'The server cannot write to its disk, which may be full, so this change was not saved');
  if (code.startsWith('SQLITE_BUSY')) return new Refusal(503, DATABASE_BUSY);
  return null;
}

/** Whether a write gave up waiting for the write lock. */
export function isBusy(error: unknown): boolean {
  return storageFailure(error)?.message === DATABASE_BUSY;
}
