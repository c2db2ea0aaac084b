import type { IncomingMessage } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const inTurn = pLimit(1);
/** While a garbage collection is under way, each chunk that is read costs a millisecond of it. */
const CHUNKS_PER_TURN = 4;

/**
 * Reads a refused request's untouched body to its end, so that the client gets to see the answer.
 * Node would read megabytes of each in one turn, and hundreds of them would hold up every other request. So one is read
 * at a time, for as long as its bytes keep coming. Taking turns chunk by chunk would keep gigabytes of chunks alive for
 * long enough to cause one full garbage collection after another.
 */
export function discardInTurns(request: IncomingMessage): void {
  if (request.readableFlowing !== null) return;
  let [isQueued, allowed] = [false, 0];
  async function takeTurns(): Promise<void> {
    do {
      allowed = CHUNKS_PER_TURN;
      request.resume();
      // The second turn makes sure that the sockets have been looked at in between.
      await nextTurn();
      await nextTurn();
    } while (allowed < CHUNKS_PER_TURN);
    [isQueued, allowed] = [false, 0];
  }
  request.on('data', () => {
    if (--allowed > 0) return;
    request.pause();
    if (!isQueued) void inTurn(takeTurns);
    isQueued = true;
  });
}
