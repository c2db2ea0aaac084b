import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../../context';
import { deliverNext, type Mail, type Transport } from './outbox';

const POLL_MS = 1_000;

export interface MailWorker {
  wake: () => void;
  stop: () => Promise<void>;
}

/** Sign-in codes have a lane of their own, so they never wait behind other mail. */
export function startMailWorker(context: Context, send: Transport): MailWorker {
  const lanes = new Map<Mail['kind'], Promise<unknown>>();
  let stopped = false;

  async function drain(kind: Mail['kind']): Promise<void> {
    do await nextTurn();
    while (!stopped && (await deliverNext(context, kind, send)));
  }

  function wake(): void {
    for (const kind of ['code', 'offer'] as const) {
      if (stopped || lanes.has(kind)) continue;
      const lane = drain(kind)
        .catch((error: Error) => context.log(`Mail is held up: ${error.message}`))
        .finally(() => lanes.delete(kind));
      lanes.set(kind, lane);
    }
  }

  // Polling finds retries that have come due, and mail that other processes queued.
  const timer = setInterval(wake, POLL_MS);
  wake();
  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all(lanes.values());
    },
  };
}
