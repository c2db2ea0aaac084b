// Each rule is raced between two servers of one marketplace, as an operator starts them.
import { LIMITS } from '#src/utils/rules/core/limits';
import { signUp, signUpMany } from './testing/client';
import { mailgunForEachTest } from './testing/fakeMailgun';
import { eventually } from './testing/fixtures';
import { foldersForEachTest } from './testing/folders';
import { adBodies } from './testing/games';
import { mustRun } from './testing/process';
import { queueOf, report } from './testing/reports';
import { on } from './testing/trading';

const { prepared, serve } = foldersForEachTest();
const mailgun = mailgunForEachTest();

const ROUNDS = 12;
const upTo = count => Array.from({ length: count }, (_, index) => index);
const statusesOf = answers => answers.map(answer => answer.status).sort();
const times = (count, status) => Array(count).fill(status);
const mailTo = name => mailgun.taken.filter(mail => mail.to === `${name}@example.com`);

let folder, servers, market, ana, ben;
beforeEach(async () => {
  folder = prepared();
  servers = await Promise.all([0, 1].map(() => serve(folder, { env: mailgun.env })));
  market = {
    ...servers[0],
    async codeFor(email) {
      const isCode = mail => mail.to === email && /^\d{6} /.test(mail.subject);
      const mail = await eventually(() => mailgun.taken.find(isCode));
      return mailgun.taken.splice(mailgun.taken.indexOf(mail), 1)[0].subject.slice(0, 6);
    },
  };
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
});

/** The member at the first server for even turns, and at the second for odd ones. */
const at = (turn, member) => on(servers[turn % 2], member);
const atOnce = (count, call) => Promise.all(upTo(count).map(call));

/** Stopping lets running jobs finish, so a mail that was sent twice has arrived by then. */
const stopBoth = () => Promise.all(servers.map(server => server.stop()));

test('an offer has one winner, whether accepts race each other or a withdrawal', async () => {
  const cleo = await signUp(market, 'Cleo');
  for (const round of upTo(ROUNDS)) {
    const ad = await ana.publish();
    const offers = [await ben.offer(ad), await cleo.offer(ad)];
    const accepts = await atOnce(2, turn => at(turn, ana).call('POST', `/offers/${offers[turn].id}/accept`));
    expect(statusesOf(accepts)).toEqual([200, 409]);

    const { id } = await ben.offer(await ana.publish());
    const answers = await Promise.all([
      at(round, ana).call('POST', `/offers/${id}/accept`, { from: 'pending' }),
      at(round + 1, ben).call('POST', `/offers/${id}/withdraw`, { from: 'pending' }),
    ]);
    expect(statusesOf(answers)).toEqual([200, 409]);
    const stored = (await ben.offers('sent')).find(offer => offer.id === id);
    expect(stored.status).toBe(answers[0].status === 200 ? 'accepted' : 'withdrawn');
  }
});

test('an idempotency key makes one ad, and one message in one conversation', async () => {
  const body = await ana.adBody();
  async function sendSixTimes(member, path, sent, key) {
    const answers = await atOnce(6, turn => at(turn, member).call('POST', path, sent, { 'idempotency-key': key }));
    expect(statusesOf(answers)).toEqual([...times(5, 200), 201]);
    expect(new Set(answers.map(answer => answer.body.id)).size).toBe(1);
    return answers[0].body;
  }
  for (const round of upTo(ROUNDS)) {
    const ad = await sendSixTimes(ana, '/ads', body, `ad-key-${round}`);
    await sendSixTimes(ben, `/ads/${ad.id}/messages`, { text: 'Still there?' }, `message-key-${round}`);
  }
  expect((await ana.get('/me/ads?status=active')).items).toHaveLength(ROUNDS);
  expect((await ben.get('/me/conversations')).items).toHaveLength(ROUNDS);
});

test('a code works once, and its requests and wrong tries are limited', async () => {
  const post = (count, path, body) => atOnce(count, turn => servers[turn % 2].visitor.call('POST', path, body));
  const email = 'cleo@example.com';
  await post(1, '/auth/code', { email });
  const uses = await post(4, '/auth/verify', { email, code: await market.codeFor(email) });
  expect(statusesOf(uses)).toEqual([200, 422, 422, 422]);

  const requests = await post(20, '/auth/code', { email: 'dan@example.com' });
  expect(statusesOf(requests)).toEqual([...times(10, 200), ...times(10, 429)]);
  const guesses = await post(20, '/auth/verify', { email: 'eve@example.com', code: '000000' });
  expect(statusesOf(guesses)).toEqual([...times(5, 422), ...times(15, 429)]);
});

test('both count against one allowance, which a restart does not renew', async () => {
  const allowed = LIMITS.exportsPerHour;
  const exports = await atOnce(3 * allowed, turn => at(turn, ana).call('GET', '/me/export'));
  expect(statusesOf(exports)).toEqual([...times(allowed, 200), ...times(2 * allowed, 429)]);
  await stopBoth();
  const restarted = await serve(folder);
  const answers = await Promise.all([ana, ben].map(member => on(restarted, member).call('GET', '/me/export')));
  expect(answers.map(answer => answer.status)).toEqual([429, 200]);
});

test('a member gets no more alerts in a day than the cap', async () => {
  await ben.ok('PATCH', '/me', { emailAlerts: true });
  const body = await ana.adBody();
  await ben.ok('POST', '/me/wishlist', { gameId: body.gameId });
  const [day, ads] = [new Date().getDate(), 3 * LIMITS.alertsPerDay];
  await atOnce(ads, turn => at(turn, ana).ok('POST', '/ads', body));
  await eventually(async () => {
    const { items } = await ben.get('/me/alerts');
    return (
      items.filter(alert => alert.status !== 'queued').length === Math.min(ads, items.length) && items.length >= 20
    );
  });
  await eventually(() => mailTo('ben').length >= LIMITS.alertsPerDay);
  await stopBoth();
  const named = mailTo('ben').map(mail => /\/ad\/(\d+)/.exec(mail.text)![1]);
  expect(new Set(named).size).toBe(named.length);
  // Midnight begins a new count.
  if (new Date().getDate() === day) expect(named).toHaveLength(LIMITS.alertsPerDay);
});

test('each offer’s mail goes once, and a seller’s in the order of the offers', async () => {
  const sellers = await signUpMany(market, 'Seller', 3);
  const bodies = await adBodies(ana, 20);
  const prices = bodies.map((_, index) => 101 + index);
  await Promise.all(
    sellers.map(async seller => {
      for (const [turn, body] of bodies.entries())
        await at(turn, ben).offer(await at(turn + 1, seller).ok('POST', '/ads', { ...body, price: prices[turn] }));
    }),
  );
  await eventually(() => mailgun.taken.length >= sellers.length * prices.length);
  await stopBoth();
  for (const name of ['seller1', 'seller2', 'seller3'])
    expect(mailTo(name).map(mail => Number(/^Price: \D*(\d+)/m.exec(mail.text)![1]))).toEqual(prices);
});

test('of two moderators’ decisions on one case, one stands and is logged', async () => {
  for (const name of ['mo1', 'mo2']) await mustRun(folder, 'moderator', 'add', `${name}@example.com`);
  const moderators = await signUpMany(market, 'Mo', 2);
  const decisions = ['hide', 'dismiss'];
  for (const round of upTo(ROUNDS)) {
    const ad = await ana.publish({ price: 10 + round });
    await report(ben, { adId: ad.id });
    const [{ id }] = await queueOf(moderators[0]);
    const answers = await atOnce(2, turn =>
      at(round + turn, moderators[turn]).call('POST', `/moderation/reports/${id}/${decisions[turn]}`, {
        reason: 'Looked into it',
      }),
    );
    expect(statusesOf(answers)).toEqual([200, 409]);
    expect((await market.visitor.call('GET', `/ads/${ad.id}`)).status).toBe(answers[0].status === 200 ? 404 : 200);
  }
  const { items } = await moderators[0].get('/moderation/log');
  expect(items.filter(entry => decisions.includes(entry.action))).toHaveLength(ROUNDS);
});

test('publishes that run side by side keep to the limit for one game, and none outlives a suspension', async () => {
  const [body, limit] = [await ana.adBody(), LIMITS.activeAdsForOneGame];
  const publishAll = (member, count) => atOnce(count, turn => at(turn, member).call('POST', '/ads', body));
  for (const answers of await Promise.all([ana, ben].map(member => publishAll(member, limit + 6))))
    expect(statusesOf(answers)).toEqual([...times(limit, 201), ...times(6, 422)]);

  await mustRun(folder, 'moderator', 'add', 'ana@example.com');
  const cleo = await signUp(market, 'Cleo');
  await cleo.publish();
  await Promise.all([
    publishAll(cleo, 10),
    at(1, ana).ok('POST', `/moderation/members/${cleo.user.id}/suspend`, { reason: 'Flooding' }),
    publishAll(cleo, 10),
  ]);
  expect((await cleo.get('/me/ads')).items).toEqual([]);
});
