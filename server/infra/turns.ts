import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const oneAtATime = pLimit(1);

/** Resolves in a later turn of the event loop. However many callers wait, each turn has one, so their work never adds up. */
export function ownTurn(): Promise<void> {
  return oneAtATime(() => nextTurn());
}
