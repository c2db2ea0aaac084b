import type { IncomingMessage } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const inTurn = pLimit(1);

/**
 * Reads a refused request's untouched body to its end, so that the client gets to see the answer.
 * Node would read megabytes of each in one turn, and hundreds of them would hold up every other request.
 * So one has each turn to itself. Taking a chunk of each instead would keep every chunk waiting, and in memory.
 */
export function discardInTurns(request: IncomingMessage): void {
  if (request.readableFlowing !== null) return;
  let hasTurn = false;
  request.on('data', () => {
    if (hasTurn) return;
    request.pause();
    void inTurn(async () => {
      hasTurn = true;
      request.resume();
      await nextTurn();
      hasTurn = false;
    });
  });
}
