import { storageFailure } from '#server/infra/errors';
import { within } from '#server/infra/within';

/** Longer than other writes hold the lock, and too short for a reader to mind. */
const WAIT_MS = 500;

/**
 * For a write that a read makes on the side. A full disk or a held lock must not keep anyone from reading, so then the
 * result is undefined, and the write is done later or not at all.
 */
export function inPassing<Result>(write: Promise<Result>): Promise<Result | undefined> {
  const orNothing = write.catch((error: unknown) => {
    if (!storageFailure(error)) throw error;
    return undefined;
  });
  return within(WAIT_MS, orNothing);
}
