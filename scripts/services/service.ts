import { setTimeout as sleep } from 'node:timers/promises';
import type { Command, Sandbox } from './Sandbox';

const START_WAIT_MS = 240_000;

export interface Service {
  /** The settings that lead a server there. */
  env: Record<string, string>;
  /** SIGKILL for all its processes. Its data stays. */
  kill: () => Promise<void>;
  /** Starts it again at the same address, and waits until it answers. */
  restart: () => Promise<void>;
  /** Ends it and deletes its data. */
  stop: () => Promise<void>;
}

interface Recipe {
  name: string;
  env: Record<string, string>;
  /** Runs to its end before the first start. */
  setUp?: Command;
  serve: Command;
  /** Rejects until the service can be used. */
  probe: () => Promise<unknown>;
}

export async function startService(sandbox: Sandbox, { name, env, setUp, serve, probe }: Recipe): Promise<Service> {
  const failure = (cause?: unknown): Error => new Error(`${name} did not start:\n${sandbox.output}`, { cause });

  async function restart(): Promise<void> {
    await sandbox.kill();
    let lastError: unknown;
    const ended = sandbox.run(serve).catch(error => (lastError = error));
    for (const deadline = Date.now() + START_WAIT_MS; sandbox.isRunning && Date.now() < deadline;) {
      try {
        return void (await probe());
      } catch (error) {
        lastError = error;
        await Promise.race([sleep(100), ended]);
      }
    }
    throw failure(lastError);
  }

  try {
    if (setUp && (await sandbox.run(setUp)) !== 0) throw failure();
    await restart();
  } catch (error) {
    await sandbox.remove();
    throw error;
  }
  return { env, kill: () => sandbox.kill(), restart, stop: () => sandbox.remove() };
}

export async function expectOk(request: Request | string): Promise<void> {
  const response = await fetch(request, { signal: AbortSignal.timeout(10_000) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.status} ${text}`);
}
