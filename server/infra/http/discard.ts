import type { IncomingMessage } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const CHUNKS_PER_TURN = 16;
const inTurn = pLimit(CHUNKS_PER_TURN);

/**
 * Reads a refused request's untouched body to its end, so that the client gets to see the answer.
 * Node would read megabytes of each in one turn, and hundreds of them would hold up every other request.
 */
export function discardInTurns(request: IncomingMessage): void {
  if (request.readableFlowing !== null) return;
  request.on('data', () => {
    request.pause();
    void inTurn(() => nextTurn()).then(() => request.resume());
  });
}
