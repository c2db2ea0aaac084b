// Kills one of two servers, PostgreSQL or OpenSearch while members write. Only `npm run test:services` runs this file.
import { setTimeout as sleep } from 'node:timers/promises';
import { allStarted, settingsOf, startOpenSearch, startPostgres, stopAll } from '../scripts/services';
import { freePort } from '../scripts/services/ports';
import { LEASE_MS } from './infra/jobs/leases';
import { signUp } from './testing/client';
import { inDatabase, savedMails } from './testing/dataFolder';
import { mailgunForEachTest } from './testing/fakeMailgun';
import { eventually, scratchFolder } from './testing/fixtures';
import { removeFolder } from './testing/folders';
import { preparedFolder, runCli, startServer } from './testing/process';
import { giveRoom, settingsFor } from './testing/rooms';
import { takeRoom } from './testing/services';
import { expectOneMailForEachOffer, expectWhole, on, trade } from './testing/trading';

jest.setTimeout(400_000);

const mailgun = mailgunForEachTest();
const folder = scratchFolder();
const servers = [];
let services = [];
let postgres, openSearch;
let [isTrading, shops] = [false, 0];

beforeAll(async () => {
  [postgres, openSearch] = services = await allStarted([startPostgres(), startOpenSearch({ heapMb: 512 })]);
  // Of the shared services it uses S3 only.
  const { env, clear } = await takeRoom();
  giveRoom(folder, async () => ({ env: { ...env, ...settingsOf(services) }, clear }));
  await preparedFolder(folder);
});
afterEach(async () => {
  isTrading = false;
  await Promise.all(servers.splice(0).map(server => server.stop('SIGKILL')));
});
afterAll(() => removeFolder(folder).finally(() => stopAll(services)));

async function serve(env = {}) {
  const server = await startServer(folder, { env });
  servers.push(server);
  return server;
}

/** Other jobs may be left: an upload that was cut short is cleared up an hour later. */
function mailSent() {
  return inDatabase(folder, db => {
    const queued = db.selectFrom('jobs').select('id').where('lane', 'in', ['codes', 'mail']);
    return eventually(async () => !(await queued.executeTakeFirst()));
  });
}

/** Two servers, and a new seller and buyer who go on trading at both, whatever they are answered. */
async function busyMarketplace(env = {}) {
  // Codes are read from a server's output, so it runs alone and without Mailgun.
  const first = await serve();
  const [seller, buyer] = [await signUp(first, `Seller${++shops}`), await signUp(first, `Buyer${shops}`)];
  await mailSent();
  await first.stop();

  const markets = await Promise.all([serve(env), serve(env)]);
  const acknowledged = { photos: [], ads: [], offers: [], deletedPhotos: [] };
  const failures = markets.map(() => []);
  const offersAt = markets.map(() => []);
  isTrading = true;
  const traders = [0, 1, 0, 1].map(async side => {
    while (isTrading) {
      const market = markets[side];
      // One deal at a time, with a rest, so that a long outage stays within a member's hourly limits.
      let deals = 0;
      await trade(on(market, seller), on(market, buyer), acknowledged, () => deals++ === 0).then(
        () => offersAt[side].push(market),
        error => failures[side].push(/ gave (\d+):/.exec(error.message)?.[1] ?? error.message),
      );
      await sleep(10 * acknowledged.offers.length);
    }
  });

  /** Waits for more deals at each of these servers. */
  async function tradeGoesOn(sides = [0, 1]) {
    const before = offersAt.map(offers => offers.length);
    await eventually(() => sides.every(side => offersAt[side].length >= before[side] + 3)).catch(() => {
      throw new Error(`Trade has stopped, after these answers: ${[...new Set(failures.flat())]}`);
    });
  }

  async function expectNothingLost(mails) {
    await tradeGoesOn();
    isTrading = false;
    await Promise.all(traders);
    await mailSent();
    for (const market of markets) {
      await expectWhole(folder, market, buyer, acknowledged);
      await expectSearchToAgree(market);
    }
    // Stopping waits for any second copy of a mail that is on its way.
    expect(await Promise.all(markets.map(market => market.stop()))).toEqual([0, 0]);
    await expectOneMailForEachOffer(folder, buyer, mails());
  }

  await tradeGoesOn();
  const kindsOfFailure = side => [...new Set(failures[side])];
  return { markets, seller, acknowledged, kindsOfFailure, tradeGoesOn, expectNothingLost };
}

const mailsTaken = () => mailgun.taken.map(({ subject, text }) => `${subject}\n${text}`);

async function everyCard({ visitor }, query) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { status, body } = await visitor.call('GET', `/ads/search?${query}&cursor=${cursor}`);
    expect([200, 503]).toContain(status);
    if (status === 503) return null;
    ids.push(...body.items.map(card => Number(card.id)));
    cursor = body.nextCursor;
  }
  return ids;
}

/** Every ad has a price of its own, so a stale price shows as a wrong order. */
async function expectSearchToAgree(market) {
  const ads = await inDatabase(folder, db =>
    db.selectFrom('ads').select('id').where('status', '=', 'active').orderBy('price').execute(),
  );
  const scanned = ads.map(ad => ad.id);
  let found;
  await eventually(async () => `${(found = await everyCard(market, 'sort=cheapest'))}` === `${scanned}`).finally(() =>
    expect(found).toEqual(scanned),
  );
}

test('while one of two servers is killed again and again, the other refuses nothing, and nothing is lost', async () => {
  const { markets, kindsOfFailure, tradeGoesOn, expectNothingLost } = await busyMarketplace();
  for (let kill = 0; kill < 3; kill++) {
    await sleep(kill * 17);
    await markets[0].stop('SIGKILL');
    await tradeGoesOn([1]);
    markets[0] = await serve();
    await tradeGoesOn([0]);
  }
  // A mail that was on its way in a killed server is sent again, which a saved one bears by its file's name.
  await expectNothingLost(() => savedMails(folder));
  expect(kindsOfFailure(0).filter(failure => !/^(fetch failed|terminated)$/.test(failure))).toEqual([]);
  expect(kindsOfFailure(1)).toEqual([]);
});

test('while PostgreSQL is killed the answer is 503, and afterwards nothing is lost and no mail repeated', async () => {
  const { markets, kindsOfFailure, tradeGoesOn, expectNothingLost } = await busyMarketplace(mailgun.env);
  for (let kill = 0; kill < 2; kill++) {
    await postgres.kill();
    await postgres.restart();
    await tradeGoesOn();
  }

  // The worst case for mail: it is sent, that cannot be recorded, and the outage outlasts its lease.
  let answer;
  mailgun.answersAfter = new Promise(resolve => (answer = resolve));
  const before = mailgun.taken.length;
  await eventually(() => mailgun.taken.length > before);
  await postgres.kill();
  answer();
  for (const { visitor } of markets)
    for (const route of ['/ads/1', '/ads/search', '/places?q=berlin'])
      expect([route, (await visitor.call('GET', route)).status]).toEqual([route, 503]);
  await sleep(LEASE_MS);
  await postgres.restart();

  await expectNothingLost(mailsTaken);
  expect([kindsOfFailure(0), kindsOfFailure(1)]).toEqual([['503'], ['503']]);
  for (const market of markets) expect(market.output()).not.toContain(new URL(postgres.env.DATABASE_URL).password);
});

test('while OpenSearch is killed only search gives 503, and afterwards the index has caught up', async () => {
  const { markets, seller, acknowledged, kindsOfFailure, tradeGoesOn, expectNothingLost } = await busyMarketplace(
    mailgun.env,
  );
  const [sold] = acknowledged.offers.splice(0, 1);
  await eventually(async () => (await everyCard(markets[0], 'sort=newest'))?.includes(Number(sold.adId)));
  await openSearch.kill();

  await on(markets[1], seller).ok('POST', `/offers/${sold.id}/accept`);
  await tradeGoesOn();
  for (const { visitor } of markets)
    for (const route of ['/ads/search', '/games/search?q=zelda'])
      expect([route, (await visitor.call('GET', route)).status]).toEqual([route, 503]);
  await openSearch.restart();

  await expectNothingLost(mailsTaken);
  expect([kindsOfFailure(0), kindsOfFailure(1)]).toEqual([[], []]);
});

test.each([
  ['a closed port', async () => ({ port: await freePort() })],
  ['a wrong password', async () => ({ password: 'not-the-password' })],
  ['no such database', async () => ({ pathname: 'missing' })],
])('DATABASE_URL with %s stops start-up, naming the setting and no secret', async (_, changes) => {
  const url = Object.assign(new URL((await settingsFor(folder)).DATABASE_URL), await changes());
  const { code, output } = await runCli(folder, ['serve'], { env: { DATABASE_URL: url.href } });
  expect([code, output]).toEqual([1, expect.stringMatching(/^[^\n]*DATABASE_URL[^\n]*\n$/)]);
  expect(output).not.toContain(url.password);
});
