// The pacer's clock is the test's own, so nothing here depends on how fast the machine is.
import Fastify from 'fastify';
import { readCaller } from '#server/features/members/sessions';
import { eventually } from '#server/testing/fixtures';
import { startInMemory } from '#server/testing/inMemory';
import { Pacer } from './Pacer';
import { provideContext } from './requestContext';

describe('a client', () => {
  let busyMs, pacer;
  beforeEach(() => {
    jest.useFakeTimers();
    [busyMs, pacer] = [0, new Pacer(() => busyMs)];
  });
  afterEach(() => jest.useRealTimers());

  /** Keeps this many requests of 5 ms open for ten seconds, and returns their share of the time. */
  async function shareOf(connections, hasCompany) {
    const account = pacer.accountOf('greedy');
    const start = performance.now();
    let free = connections;
    while (performance.now() < start + 10_000) {
      if (hasCompany) pacer.see('other');
      for (let count = free; count > 0; count--) {
        free--;
        pacer.see('greedy');
        account.admit(end => {
          busyMs += 5;
          end();
          free++;
        });
      }
      const before = busyMs;
      await jest.advanceTimersByTimeAsync(0);
      await jest.advanceTimersByTimeAsync(Math.max(1, busyMs - before));
    }
    return busyMs / 10_000;
  }

  test('who floods gets a small share while anyone else is there', async () => {
    expect(await shareOf(30, true)).toBeLessThan(0.2);
  });

  test.each([
    ['who floods alone', 30, false],
    ['who waits for each answer', 1, true],
  ])('%s is not slowed down', async (_, connections, hasCompany) => {
    expect(await shareOf(connections, hasCompany)).toBeGreaterThan(0.9);
  });
});

test('long work stops when its client has gone', async () => {
  const market = await startInMemory();
  const app = Fastify();
  provideContext(app, market.context, readCaller);
  let [steps, outcome] = [0, undefined];
  app.get('/', async ({ context }) => {
    try {
      for (;;) await context.pause().then(() => steps++);
    } catch (error) {
      outcome = error;
    }
  });
  const leaving = new AbortController();
  const answer = fetch(await app.listen({ host: '127.0.0.1', port: 0 }), { signal: leaving.signal }).catch(() => {});
  await eventually(() => steps > 3);
  leaving.abort();
  expect(await eventually(() => outcome)).toMatchObject({ status: 499 });
  await Promise.all([answer, app.close(), market.close()]);
});
