import { MINUTE } from '../../../src/utils/rules/time';
import { sendCode } from '../../features/members/signIn';
import { signUp } from '../../testing/client';
import { marketForEachTest } from '../../testing/eachTest';
import { type Reply, startFakeService } from '../../testing/fakeService';
import { eventually } from '../../testing/fixtures';
import { mailgunTransport } from './mailgun';
import { deliverNext } from './outbox';
import { startMailWorker } from './worker';

const market = marketForEachTest();
let mailgun, faults: Reply[];
const transport = (timeout = 4_000) =>
  mailgunTransport({ key: 'key-1', domain: 'mg.example.com', url: mailgun.url }, timeout);
const deliver = () => deliverNext(market.context, 'code', transport());
const queued = () => market.context.db.selectFrom('outbox').selectAll().execute();

beforeEach(async () => {
  faults = [];
  mailgun = await startFakeService(
    () => faults.shift() ?? { body: { id: '<1@mg.example.com>', message: 'Queued. Thank you.' } },
  );
});
afterEach(() => mailgun.close());

test('a message goes as a form with basic auth, and leaves the outbox', async () => {
  await sendCode(market.context, 'ana@example.com', '012345');
  await deliver();
  const [{ path, headers, body }] = mailgun.received;
  expect([path, headers.authorization]).toEqual(['/v3/mg.example.com/messages', `Basic ${btoa('api:key-1')}`]);
  const form = await new Response(body, { headers: { 'content-type': headers['content-type'] } }).formData();
  expect(Object.fromEntries(form)).toMatchObject({
    from: 'Game Classifieds <no-reply@mg.example.com>',
    to: 'ana@example.com',
    subject: expect.stringMatching(/^012345/),
    text: expect.stringContaining('012345'),
  });
  expect(await queued()).toEqual([]);
});

test('429, 5xx, time-outs and cut connections are retried, each after twice the wait', async () => {
  faults = [
    { status: 429, body: { message: 'Slow down' } },
    { status: 500, body: { message: 'Oops' } },
    'hang',
    'drop',
    { status: 502, body: '<html>' },
  ];
  await sendCode(market.context, 'ana@example.com');
  for (const wait of [2_000, 4_000, 8_000, 16_000, 32_000]) {
    expect(await deliver()).toBe(true);
    market.wait(wait - 1);
    expect(await deliver()).toBe(false);
    market.wait(1);
  }
  await deliver();
  expect([mailgun.received.length, await queued()]).toEqual([6, []]);
});

test.each([400, 401, 403])('%d is final, and is logged without the code', async status => {
  faults = [{ status, body: status === 401 ? 'Forbidden' : { message: 'Bad subject: 012345 is your code' } }];
  await sendCode(market.context, 'ana@example.com', '012345');
  await deliver();
  expect(await queued()).toEqual([]);
  expect(market.logs).toEqual([expect.stringMatching(`failed for good.*${status}`)]);
  expect(market.logs[0]).not.toContain('012345');
});

test('a code that has expired during an outage is given up', async () => {
  faults = Array(2).fill({ status: 503, body: '' });
  await sendCode(market.context, 'ana@example.com');
  await deliver();
  market.wait(10 * MINUTE);
  await deliver();
  expect([await queued(), market.logs.at(-1)]).toEqual([[], expect.stringContaining('failed for good')]);
});

test('while Mailgun hangs on offer mail, offers succeed and a sign-in code goes ahead', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ben.offer(await ana.publish());
  faults = ['hang'];
  const worker = startMailWorker(market.context, transport(100_000));
  await eventually(() => mailgun.received[0]);

  expect((await ben.tryOffer(await ana.publish())).status).toBe(201);
  await sendCode(market.context, 'cleo@example.com');
  expect((await eventually(() => mailgun.received[1])).body).toContain('cleo@example.com');
  const stopped = worker.stop();
  mailgun.close();
  await stopped;
  expect((await queued()).filter(mail => mail.kind === 'offer')).toHaveLength(2);
});
