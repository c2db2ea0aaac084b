import { randomInt } from 'node:crypto';
import net from 'node:net';

export const LOOPBACK = '127.0.0.1';

const handedOut = new Set<number>();

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = net.createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

/** Below the range that the system gives to connections, so that none takes the port while its service is down. */
export async function freePort(): Promise<number> {
  for (;;) {
    const port = randomInt(20_000, 32_000);
    if (handedOut.has(port)) continue;
    handedOut.add(port);
    if (await isFree(port)) return port;
  }
}
