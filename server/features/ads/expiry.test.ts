import fc from 'fast-check';
import omit from 'lodash/omit';
import { seedAds } from '#server/demo/seed';
import { openSession } from '#server/features/members/sessions';
import { expireAds } from '#server/features/selling/expireAds';
import { insertAll } from '#server/infra/db/bulk';
import { nextRevision } from '#server/infra/db/revisions';
import { SINGLE_ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { mailgunTransport } from '#server/infra/mail/mailgun';
import { readSettings } from '#server/settings';
import { Member, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { mailgunForEachTest } from '#server/testing/fakeMailgun';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';
import { expiryMail } from './expiryMail';
import { findAd } from './store';

const market = marketForEachTest();
const mailgun = mailgunForEachTest();
const LIFETIME = 60 * DAY;
let ana, ben;

beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  market.context.sendMail = mailgunTransport(readSettings(mailgun.env).mailgun);
});

const fromNow = ms => new Date(market.context.now() + ms).toISOString();
const ids = ads => ads.map(ad => ad.id);
const myAds = (member, tab) => member.get(`/me/ads?status=${tab}`);
const read = ad => ana.get(`/ads/${ad.id}`);

async function pass(ms) {
  market.wait(ms);
  await market.runJobs('chores');
}

/** The expiry mail that Mailgun has taken since the last call. */
async function newMail() {
  await market.runJobs(expiryMail.lane);
  return mailgun.taken.splice(0).filter(mail => mail.subject.endsWith('expired'));
}

/** Copies of an ad, in greater numbers than a member may publish in an hour. */
async function copy(ad, count) {
  const { db } = market.context;
  const model = omit(await findAd(market.context, Number(ad.id)), 'id');
  const first = await nextRevision(db, 'ads');
  await insertAll(
    db,
    'ads',
    Array.from({ length: count }, (_, index) => ({ ...model, revision: first + index })),
  );
}

test('an ad pauses after 60 days, an edit notwithstanding, and its seller is told once', async () => {
  const ad = await ana.publish({ title: 'Hades' });
  expect(ad.own).toMatchObject({ expiresAt: fromNow(LIFETIME), expiredAt: null });
  market.wait(30 * DAY);
  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ title: 'Hades', price: 20 }));
  await pass(30 * DAY - MINUTE);
  expect([ids(await ben.search()), await newMail()]).toEqual([[ad.id], []]);

  await pass(MINUTE);
  expect(await ben.search()).toEqual([]);
  expect(await read(ad)).toMatchObject({ status: 'paused', own: { expiresAt: null, expiredAt: fromNow(0) } });
  const [mail, ...more] = await newMail();
  expect([mail.to, mail.subject, more]).toEqual(['ana@example.com', 'Your ad for Hades has expired', []]);
  expect(mail.text).toContain('https://games.example/my-ads?tab=paused');
  await pass(2 * DAY);
  expect(await newMail()).toEqual([]);
});

test('nobody but the owner sees the dates', async () => {
  const ad = await ana.publish();
  await ben.offer(ad);
  const seen = [await ben.get(`/ads/${ad.id}`), await market.visitor.get(`/ads/${ad.id}`), await ben.search()];
  await pass(LIFETIME);
  seen.push(await ben.get(`/ads/${ad.id}`), await ben.offers('sent'));
  expect(JSON.stringify(seen)).not.toMatch(/expire[sd]At/);
});

test('a resume starts 60 fresh days and keeps the ad’s place; a paused ad does not expire', async () => {
  const [resumed, resting] = [await ana.publish(), await ana.publish()];
  for (const ad of [resumed, resting]) await ana.ok('POST', `/ads/${ad.id}/pause`);
  market.wait(10 * DAY);
  const newer = await ben.publish();
  market.wait(DAY);
  expect((await ana.ok('POST', `/ads/${resumed.id}/resume`)).own.expiresAt).toBe(fromNow(LIFETIME));
  await pass(55 * DAY);
  expect([ids(await ben.search()), await newMail()]).toEqual([[newer.id, resumed.id], []]);
  await pass(5 * DAY);
  expect(await myAds(ana, 'paused')).toMatchObject({
    expiredCount: 1,
    items: [
      { id: resting.id, expiredAt: null },
      { id: resumed.id, expiredAt: fromNow(0) },
    ],
  });
});

test('a deal and a pending offer outlast the expiry', async () => {
  const [reserved, wanted] = [await ana.publish({ title: 'Hades' }), await ana.publish()];
  market.wait(LIFETIME - DAY);
  const [deal, pending] = [await ben.offer(reserved), await ben.offer(wanted)];
  await ana.ok('POST', `/offers/${deal.id}/accept`);
  await pass(DAY);
  expect(await ben.offers('sent')).toMatchObject([
    { status: 'pending', ad: { status: 'paused' } },
    { status: 'accepted', contactEmail: 'ana@example.com', ad: { status: 'paused', reserved: true } },
  ]);
  expect((await newMail())[0].text.match(/^.*reserved.*/gm)).toEqual([expect.stringContaining('Hades')]);
  await ana.ok('POST', `/offers/${pending.id}/accept`);
  expect(await ana.ok('POST', `/ads/${reserved.id}/sold`)).toMatchObject({ own: { expiredAt: null } });
});

test('a shelf listed over an evening gives one mail, and next week’s ad another', async () => {
  for (let listed = 0; listed < 10; listed++, market.wait(30 * MINUTE)) await ana.publish();
  market.wait(7 * DAY);
  await ana.publish({ title: 'Hades' });
  await pass(53 * DAY - 6 * HOUR);
  for (let turn = 0; turn < 36; turn++) await pass(10 * MINUTE);
  expect(await newMail()).toMatchObject([{ subject: '10 ads have expired' }]);
  await pass(8 * DAY);
  expect(await newMail()).toMatchObject([{ subject: 'Your ad for Hades has expired' }]);
});

test('the mail comes also when the ad that it waited for is sold', async () => {
  await ana.publish({ title: 'Hades' });
  market.wait(HOUR);
  const later = await ana.publish();
  await pass(LIFETIME - HOUR);
  expect(await newMail()).toEqual([]);
  await ana.ok('POST', `/ads/${later.id}/sold`);
  await pass(HOUR);
  expect(await newMail()).toMatchObject([{ subject: 'Your ad for Hades has expired' }]);
});

test('a backlog that takes several runs gives each seller one mail, and sample sellers none', async () => {
  const { db } = market.context;
  await db.updateTable('users').set({ isSample: 1 }).execute();
  await seedAds(market.context, 30);
  await db.updateTable('users').set({ isSample: 0 }).where('id', 'in', [ana.user.id, ben.user.id]).execute();
  await copy(await ana.publish(), 2_000);
  market.wait(DAY);
  await ben.publish({ title: 'Hades' });
  market.wait(10 * DAY);
  await ana.publish({ title: 'Hades' });

  market.wait(LIFETIME + 5 * DAY);
  const stopping = { ...market.context, pause: () => Promise.reject(new Error('the server is stopping')) };
  await expect(expireAds.run(stopping, {})).rejects.toThrow('stopping');
  expect([(await ben.search()).length > 0, await newMail()]).toEqual([true, []]);
  await pass(0);
  expect(await ben.search()).toEqual([]);
  const mail = await newMail();
  expect(mail.map(({ to, subject }) => [to, subject]).sort()).toEqual([
    ['ana@example.com', '2,002 ads have expired'],
    ['ben@example.com', 'Your ad for Hades has expired'],
  ]);
  expect(mail.find(({ to }) => to.startsWith('ana')).text).toContain('and 1,982 more');
});

test('a mail that Mailgun could not take at first leaves out what was renewed, sold or deleted meanwhile', async () => {
  const [renewed, sold, deleted] = [await ana.publish(), await ana.publish(), await ana.publish()];
  await ana.publish({ title: 'Hades' });
  await ben.publish();
  await pass(LIFETIME);
  mailgun.isDown = true;
  expect(await newMail()).toEqual([]);

  await ana.ok('POST', `/ads/${renewed.id}/resume`);
  await ana.ok('POST', `/ads/${renewed.id}/pause`);
  await ana.ok('POST', `/ads/${sold.id}/sold`);
  await ana.ok('DELETE', `/ads/${deleted.id}`);
  await ben.ok('POST', '/me/ads/renew');
  mailgun.isDown = false;
  await pass(HOUR);
  const mail = await newMail();
  expect(mail).toMatchObject([{ to: 'ana@example.com', subject: 'Your ad for Hades has expired' }]);
  expect(mail[0].text).not.toContain('Zelda');
});

test('a seller who has deleted their account gets no mail', async () => {
  await ana.publish();
  await pass(LIFETIME);
  await ana.ok('DELETE', '/me');
  expect(await newMail()).toEqual([]);
});

test('Renew all, even sent twice, resumes all of the member’s expired ads and nothing else', async () => {
  const resting = await ana.publish();
  await ana.ok('POST', `/ads/${resting.id}/pause`);
  await copy(await ana.publish({ title: 'Hades' }), SINGLE_ROWS_PER_STEP);
  await copy(await ana.publish(), 2 * SINGLE_ROWS_PER_STEP - 1);
  await ben.publish();
  market.wait(DAY);
  const running = await ana.publish();
  await pass(LIFETIME - DAY);
  expect((await myAds(ana, 'active')).expiredCount).toBe(61);

  const answers = await Promise.all([1, 2].map(() => ana.call('POST', '/me/ads/renew')));
  expect(answers.map(answer => answer.status)).toEqual([204, 204]);
  expect(await myAds(ana, 'paused')).toMatchObject({ expiredCount: 0, items: [{ id: resting.id }] });
  expect((await myAds(ana, 'active')).items.slice(0, 2)).toMatchObject([
    { id: running.id, expiresAt: fromNow(DAY) },
    { expiresAt: fromNow(LIFETIME), expiredAt: null },
  ]);
  expect(await ben.search()).toHaveLength(24);
  expect((await myAds(ben, 'paused')).expiredCount).toBe(1);
});

test('Renew all alerts a member who has since wished for the game', async () => {
  const ad = await ana.publish({ title: 'Hades' });
  await pass(LIFETIME);
  await newMail();
  await ben.ok('PATCH', '/me', { emailAlerts: true });
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId });
  await ana.ok('POST', '/me/ads/renew');
  await pass(0);
  await market.runJobs('alerts');
  expect((await ben.get('/me/alerts')).items).toMatchObject([{ adId: ad.id, status: 'sent' }]);
});

test('however ads are spaced and the server is stopped, each is told of once, and within a day', async () => {
  const hours = (min, max) => fc.array(fc.integer({ min, max }), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(hours(0, 8), hours(1, 9), async (breaks, outages) => {
      // A session does not last through the runs.
      const seller = new Member(market.url, await openSession(market.context, Number(ana.user.id)), ana.user);
      const start = market.context.now();
      const dates = [];
      for (const hoursLater of breaks) {
        market.wait(hoursLater * HOUR);
        dates.push(Date.parse((await seller.publish()).own.expiresAt));
      }
      market.wait(start + LIFETIME - market.context.now());
      const dueBy = time => dates.filter(date => date <= time).length;

      let told = 0;
      let mails = 0;
      for (let turn = 0; market.context.now() < dates.at(-1); turn++) await look(outages[turn % outages.length]);
      await look(1);
      async function look(hoursLater) {
        await pass(hoursLater * HOUR);
        const now = market.context.now();
        for (const { text } of await newMail()) [told, mails] = [told + text.match(/^- /gm).length, mails + 1];
        expect(await market.visitor.search()).toHaveLength(dates.length - dueBy(now));
        expect(told).toBeGreaterThanOrEqual(dueBy(now - DAY - Math.max(...outages) * HOUR));
        expect(told).toBeLessThanOrEqual(dueBy(now));
      }
      expect(told).toBe(dates.length);
      if (breaks.every(pause => pause <= 6) && dates.at(-1) - dates[0] <= DAY) expect(mails).toBe(1);
    }),
    { seed: 60, numRuns: 25 },
  );
});
