/** How long a write waits for the write lock before it gets a 503. */
export const LOCK_WAIT_MS = 10_000;
