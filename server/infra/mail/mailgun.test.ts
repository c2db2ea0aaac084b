import { LANES } from '#server/infra/jobs/job';
import { Worker } from '#server/infra/jobs/Worker';
import { JOBS } from '#server/jobs';
import { readSettings } from '#server/settings';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { type Reply, startFakeService } from '#server/testing/fakeService';
import { eventually } from '#server/testing/fixtures';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';
import { mailgunTransport } from './mailgun';

const market = marketForEachTest();
const TAKEN = { body: { id: '<1@mg.example.com>', message: 'Queued. Thank you.' } };
let mailgun, faults: Reply[];

function useMailgun(timeout = 4_000) {
  const env = { MAILGUN_API_KEY: 'key-1', MAILGUN_DOMAIN: 'mg.example.com', MAILGUN_URL: mailgun.url };
  market.context.sendMail = mailgunTransport(readSettings(env).mailgun, { timeout });
}
const formOf = async ({ body, headers }) =>
  Object.fromEntries(await new Response(body, { headers: { 'content-type': headers['content-type'] } }).formData());

/** Asks for a code, and returns a function that reads what the form would be told. */
async function askForCode(email = 'ana@example.com') {
  const { requestId } = await market.visitor.ok('POST', '/auth/code', { email });
  return async () => (await market.visitor.get(`/auth/code/${requestId}`)).delivery;
}

async function dealers() {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const offer = await ben.offer(await ana.publish());
  return { ana, ben, offer };
}

beforeEach(async () => {
  faults = [];
  mailgun = await startFakeService(() => faults.shift() ?? TAKEN);
});
afterEach(() => mailgun.close());

test('a message goes once, as a form with basic auth', async () => {
  useMailgun();
  const delivery = await askForCode();
  expect(await delivery()).toBe('queued');
  await market.runJobs('codes');
  const [request] = mailgun.received;
  expect([request.path, request.headers.authorization]).toEqual([
    '/v3/mg.example.com/messages',
    `Basic ${btoa('api:key-1')}`,
  ]);
  expect(await formOf(request)).toMatchObject({
    from: 'Game Classifieds <no-reply@mg.example.com>',
    to: 'ana@example.com',
    subject: expect.stringMatching(/^\d{6} /),
    text: expect.stringContaining('https://games.example/sign-in?'),
  });
  market.wait(MINUTE);
  expect([await delivery(), await market.runJobs('codes')]).toEqual(['sent', 0]);
});

test('429, 5xx, time-outs and cut connections are retried, each after twice the wait', async () => {
  await dealers();
  useMailgun();
  faults = [
    { status: 429, body: { message: 'Slow down' } },
    { status: 500, body: { message: 'Oops' } },
    'hang',
    'drop',
    { status: 502, body: '<html>' },
  ];
  for (const wait of [2_000, 4_000, 8_000, 16_000, 32_000]) {
    expect(await market.runJobs('mail')).toBe(1);
    market.wait(wait - 1);
    expect(await market.runJobs('mail')).toBe(0);
    market.wait(1);
  }
  await market.runJobs('mail');
  market.wait(HOUR);
  expect([await market.runJobs('mail'), mailgun.received.length]).toEqual([0, 6]);
});

test.each([
  [401, 'Forbidden'],
  [420, { message: 'Domain mg.example.com is not allowed to send: recipient limit exceeded' }],
  [400, { message: 'Domain mg.example.com is not allowed to send large batches yet' }],
  [403, { message: 'Domain mg.example.com is not allowed to send: account on probation' }],
  [404, { message: 'Domain not found: mg.example.com' }],
])('while Mailgun answers %d, the form is told, and mail arrives soon after that ends', async (status, body) => {
  await dealers();
  useMailgun();
  const delivery = await askForCode();
  const tryAll = async () => (await market.runJobs('codes')) + (await market.runJobs('mail'));
  for (let minute = 0; minute < 9; minute++) {
    faults = Array(2).fill({ status, body });
    await tryAll();
    expect(await delivery()).toBe('delayed');
    market.wait(MINUTE);
  }
  faults = [];
  const refused = mailgun.received.length;
  await tryAll();
  expect(await delivery()).toBe('sent');
  market.wait(5 * MINUTE);
  await tryAll();
  expect(mailgun.received).toHaveLength(refused + 2);
});

test('a message that Mailgun cannot take is given up, and is logged without code, link or address', async () => {
  useMailgun();
  const message =
    "'to' parameter is not a valid address: ana@example.com, 012345, https://games.example/sign-in?link=x";
  faults = [{ status: 400, body: { message } }];
  const delivery = await askForCode();
  await market.runJobs('codes');
  market.wait(MINUTE);
  expect([await delivery(), await market.runJobs('codes')]).toEqual(['failed', 0]);
  expect(market.logs).toEqual([expect.stringMatching('failed for good.*400.*not a valid address')]);
  expect(market.logs[0]).not.toMatch(/012345|ana@|link=/);
});

test.each([10 * MINUTE, DAY])('a code that has waited %d ms is not sent', async wait => {
  useMailgun();
  await askForCode();
  market.wait(wait);
  await market.runJobs('codes');
  expect([mailgun.received, market.logs]).toEqual([[], [expect.stringContaining('failed for good')]]);
});

test('after a short 503, one person’s mail is in order, and has not held up another’s', async () => {
  const { ana, offer } = await dealers();
  const cleo = await signUp(market, 'Cleo');
  await market.takeMail();
  useMailgun();
  faults = [{ status: 503, body: '' }];
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  await ana.ok('POST', `/offers/${offer.id}/decline`, { from: 'accepted' });
  await cleo.offer({ id: offer.adId, price: 25 });
  await market.runJobs('mail');
  market.wait(2_000);
  await market.runJobs('mail');
  const taken = await Promise.all(mailgun.received.slice(1).map(formOf));
  expect(taken.map(({ subject }) => subject)).toEqual(
    [/New offer/, /accepted/, /called off/].map(words => expect.stringMatching(words)),
  );
});

test('while Mailgun hangs on several offer mails at once, offers succeed and a sign-in code goes ahead', async () => {
  const { atOnce } = LANES.mail;
  const ben = await signUp(market, 'Ben');
  let ad;
  for (let seller = 0; seller <= atOnce; seller++)
    await ben.offer((ad = await (await signUp(market, `Seller${seller}`)).publish()));
  const cleo = await signUp(market, 'Cleo');
  useMailgun(100_000);
  faults = Array(atOnce).fill('hang');
  const worker = new Worker(market.context, JOBS);
  await eventually(() => mailgun.received[atOnce - 1]);

  expect((await cleo.tryOffer(ad)).status).toBe(201);
  await askForCode('dana@example.com');
  expect((await eventually(() => mailgun.received[atOnce])).body).toContain('dana@example.com');
  const stopped = worker.stop();
  mailgun.close();
  await stopped;
  expect(await market.context.db.selectFrom('jobs').select('id').where('lane', '=', 'mail').execute()).toHaveLength(
    atOnce + 2,
  );
});
