import type { Problems } from '#src/utils/rules/core/fields';
import type { Catalogue } from '#src/utils/text/keys';
import type { Phrase } from '#src/utils/text/phrase';
import { translatorFor } from '#src/utils/text/translator';

/** A failure whose message is written for the person who caused it. */
export class UserError extends Error {}

/** A user error with the HTTP status and the fields' problems that go with it. Its `message` is English, for the operator. */
export class Refusal extends UserError {
  constructor(
    readonly status: number,
    readonly problem: Phrase,
    readonly fields: Problems = {},
  ) {
    super(translatorFor('en')(problem));
  }
}

/** A service that the server needs is away for now. */
export class Outage extends Refusal {
  /** What its client said, for the operator. */
  readonly detail: string;

  constructor(problem: Phrase, cause: unknown, status: number = 503) {
    super(status, problem);
    this.detail = (cause as Error).message || codeOf(cause);
  }
}

export function invalid(fields: Problems): Refusal {
  return new Refusal(422, Object.values(fields)[0], fields);
}

export function conflict(problem: Phrase): Refusal {
  return new Refusal(409, problem);
}

export function notFound(thing: keyof Catalogue['refusal']['notFound']): Refusal {
  return new Refusal(404, `refusal.notFound.${thing}`);
}

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}

/** Failures of the disk or database that the operator can mend, in plain words. */
export function storageFailure(error: unknown): Refusal | null {
  if (error instanceof Outage) return error;
  const code = codeOf(error);
  if (['SQLITE_FULL', 'ENOSPC', 'EDQUOT', 'EFBIG'].includes(code)) return new Refusal(507, 'refusal.diskFull');
  if (code.startsWith('SQLITE_IOERR')) return new Refusal(507, 'refusal.diskFailed');
  if (code.startsWith('SQLITE_BUSY')) return new Refusal(503, 'refusal.databaseBusy');
  return null;
}

/** Whether a write gave up waiting for the write lock. */
export function isBusy(error: unknown): boolean {
  return storageFailure(error)?.problem === 'refusal.databaseBusy';
}
