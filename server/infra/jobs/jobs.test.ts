import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { inTransaction } from '#server/infra/db/transaction';
import { conflict } from '#server/infra/errors';
import { JOBS } from '#server/jobs';
import { marketForEachTest } from '#server/testing/eachTest';
import { eventually } from '#server/testing/fixtures';
import { HOUR } from '#src/utils/rules/core/time';
import { attemptJob, recordOutcome } from './attempt';
import { claimJobs, LEASE_MS, RENEW_MS, renewLeases } from './leases';
import { queueJobs, queuePeriodicJobs } from './queue';
import { steppedJob } from './steps';
import { Worker } from './Worker';

const market = marketForEachTest();
const jobOf = (run, more = {}) => ({ name: 'test', lane: 'mail' as const, run, ...more });
const queue = (job, entries) => inTransaction(market.context, transaction => queueJobs(transaction, job, entries));
const claim = (count = 1) => claimJobs(market.context, 'mail', count);
const record = (job, row, outcome) =>
  inTransaction(market.context, transaction => recordOutcome(transaction, job, row, outcome));
const queued = () => market.context.db.selectFrom('jobs').selectAll().where('lane', '=', 'mail').execute();

test('a job is queued only if its transaction commits', async () => {
  const failing = inTransaction(market.context, async transaction => {
    await queueJobs(transaction, jobOf(jest.fn()), [{ payload: 1 }]);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await queued()).toEqual([]);
});

test('a claim lasts as long as it is renewed, and a lost claim records nothing', async () => {
  const job = jobOf(jest.fn(), { onOutcome: jest.fn() });
  await queue(job, [{ payload: 1 }]);
  const [first] = await claim();
  market.wait(LEASE_MS - 1);
  await renewLeases(market.context, [first]);
  market.wait(LEASE_MS - 1);
  expect(await claim()).toEqual([]);
  market.wait(1);
  const [second] = await claim();

  await record(job, first, 'failed');
  expect(await queued()).toHaveLength(1);
  await record(job, second, 'done');
  expect([await queued(), job.onOutcome.mock.calls.map(call => call.slice(1))]).toEqual([[], [[1, 'done']]]);
});

test('a periodic job is queued once for all processes, and comes due again', async () => {
  const job = jobOf(jest.fn(), { every: HOUR });
  await Promise.all([1, 2].map(() => queuePeriodicJobs(market.context, [job])));
  const rows = await claim(5);
  expect(rows).toHaveLength(1);
  await record(job, rows[0], 'done');
  market.wait(HOUR - 1);
  expect(await claim(5)).toEqual([]);
  market.wait(1);
  expect(await claim(5)).toHaveLength(1);
});

test('a job that this version does not know is kept', async () => {
  await queue(jobOf(jest.fn()), [{ payload: 1 }]);
  await market.runJobs('mail');
  expect([(await queued()).length, market.logs]).toEqual([1, [expect.stringContaining('does not know')]]);
});

test('whatever fails or is abandoned, every job ends once, and each sequence in order', async () => {
  const event = fc.oneof(
    fc.record({ add: fc.array(fc.constantFrom('a', 'b', undefined), { maxLength: 3 }) }),
    fc.record({ claims: fc.integer({ min: 1, max: 4 }) }),
    fc.record({ which: fc.nat(), outcome: fc.constantFrom('done', 'delayed', 'failed') }),
    fc.record({ wait: fc.constantFrom(1_000, LEASE_MS, HOUR) }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(event, { minLength: 30, maxLength: 50 }), async events => {
      const [added, ended, claimed] = [[], [], []];
      const job = jobOf(jest.fn(), {
        onOutcome: async (_transaction, payload, outcome) => outcome === 'delayed' || ended.push(payload),
      });
      for (const { add, claims, which, outcome, wait } of events) {
        if (add)
          await queue(
            job,
            add.map(sequence => ({ sequence, payload: added[added.push(`${sequence} ${added.length}`) - 1] })),
          );
        if (claims) claimed.push(...(await claim(claims)));
        if (outcome && claimed.length > 0) await record(job, claimed.splice(which % claimed.length, 1)[0], outcome);
        if (wait) market.wait(wait);
      }
      market.wait(HOUR);
      for (let row; ([row] = await claim()).length > 0;) await record(job, row, 'done');

      expect(ended.toSorted()).toEqual(added.toSorted());
      for (const sequence of ['a', 'b'])
        expect(ended.filter(name => name[0] === sequence)).toEqual(added.filter(name => name[0] === sequence));
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('two workers run each job once, several at a time', async () => {
  const ran = [];
  let [running, most] = [0, 0];
  const job = jobOf(async (_context, payload) => {
    most = Math.max(most, ++running);
    await nextTurn();
    running--;
    ran.push(payload);
  });
  const payloads = Array.from({ length: 200 }, (_, index) => index);
  await queue(
    job,
    payloads.map(payload => ({ payload })),
  );
  const workers = [1, 2].map(() => new Worker(market.context, [job, ...JOBS]));
  await eventually(async () => (await queued()).length === 0);
  await Promise.all(workers.map(worker => worker.stop()));
  expect(ran.sort((a, b) => a - b)).toEqual(payloads);
  expect(most).toBeGreaterThan(1);
});

test('a process whose clock is seconds ahead leaves a renewed lease alone', async () => {
  const ahead = { ...market.context, now: () => market.context.now() + 5_000 };
  await queue(jobOf(jest.fn()), [{ payload: 1 }]);
  const running = await claim();
  for (let renewal = 0; renewal < 5; renewal++) {
    market.wait(RENEW_MS);
    expect(await claimJobs(ahead, 'mail', 1)).toEqual([]);
    await renewLeases(market.context, running);
  }
});

test('after an outage, a worker takes new jobs at once, and lapsed leases only when their holders had time', async () => {
  const ran = [];
  const job = jobOf(async (_context, payload) => void ran.push(payload));
  await queue(job, [{ payload: 'held' }]);
  await claim();
  market.wait(2 * LEASE_MS);
  await queue(job, [{ payload: 'new' }]);

  let isDown = true;
  const db = market.context.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (isDown ? Promise.reject(new Error('away')) : result),
  });
  const worker = new Worker({ ...market.context, db }, [job, ...JOBS]);
  try {
    await eventually(() => market.logs.some(line => line.includes('held up')));
    isDown = false;
    await eventually(async () => (await queued()).length < 2);
    expect(ran).toEqual(['new']);
    // The clock keeps running, since the worker may note its recovery only now.
    await eventually(() => {
      market.wait(100);
      return ran.includes('held');
    });
  } finally {
    await worker.stop();
  }
});

test('a job on a process’s own folder runs there, though another has the queued one', async () => {
  const job = jobOf(jest.fn(), { every: 10, inEachProcess: true });
  await queuePeriodicJobs(market.context, [job]);
  await claim();
  const worker = new Worker(market.context, [job]);
  await eventually(() => job.run.mock.calls.length > 0).finally(() => worker.stop());
});

test('a job that is refused fails for good, and the log says why', async () => {
  const job = jobOf(() => Promise.reject(conflict('Not in this state')));
  await queue(job, [{ payload: 1 }]);
  const [row] = await claim();
  expect(await attemptJob(market.context, job, row)).toBe('failed');
  expect(market.logs).toEqual([`Job ${row.id} (test) failed for good: Not in this state`]);
});

test('a worker that is stopped ends long work after a step, and leaves its job queued', async () => {
  let steps = 0;
  const job = { ...steppedJob('test', () => [async () => ++steps > 0]), lane: 'mail' as const };
  await queue(job, [{ payload: {} }]);
  const worker = new Worker(market.context, [job]);
  await eventually(() => steps > 1);
  await worker.stop();
  expect(await queued()).toHaveLength(1);
});
