import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '#server/app';
import { seedAds } from '#server/demo/seed';
import { inTransaction } from '#server/infra/db/transaction';
import { startBonsaiProxy } from '#server/testing/bonsaiProxy';
import { Caller, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { eventually } from '#server/testing/fixtures';
import { startInMemory } from '#server/testing/inMemory';
import { removeIndexes, untilIndexed } from '#server/testing/searchIndexes';
import { ON_OPENSEARCH } from '#server/testing/services';
import { updateAd } from '#server/testing/stored';
import { openFeeds } from './feeds';
import { OpenSearchEngine } from './OpenSearchEngine';

const ADDRESS = process.env.TEST_BONSAI_URL;
const UNAVAILABLE = { status: 503, body: { message: 'Search unavailable, try again' } };
const isSearch = ({ line }) => line.includes('/_search');
const isAdsBulk = ({ line }) => /-ads-.*_bulk/.test(line);

(ON_OPENSEARCH ? describe : describe.skip)('with the feed running', () => {
  let proxy, toClose;
  beforeEach(async () => ([proxy, toClose] = [await startBonsaiProxy(ADDRESS), []]));
  afterEach(async () => {
    for (const each of toClose) await each.close();
    proxy.close();
    await removeIndexes(market.context.db, ADDRESS);
    expect(proxy.forbidden).toEqual([]);
  });
  // This one searches its embedded index, which shows what OpenSearch should find.
  const market = marketForEachTest({ env: { BONSAI_URL: '' } });

  async function startOnOpenSearch({ limitMs = 60_000, address = proxy.url } = {}) {
    const engine = await OpenSearchEngine.open(market.context, address, limitMs);
    const app = await buildApp(market.context, { searchEngine: engine });
    const visitor = new Caller(await app.listen({ host: '127.0.0.1', port: 0 }));
    const close = () => (app.server.closeAllConnections(), app.close());
    toClose.push({ close });
    return { engine, visitor, close, ask: (query = '') => visitor.call('GET', `/ads/search?${query}`) };
  }
  async function adsFeed() {
    const { cluster, feeds } = await openFeeds(market.context, proxy.url);
    toClose.push(cluster);
    return feeds.ads;
  }
  const indexed = () => untilIndexed(market.context.db, ADDRESS);
  const change = (id, changes) => inTransaction(market.context, transaction => updateAd(transaction, id, changes));
  async function allPages(visitor) {
    const pages = [await visitor.get('/ads/search?sort=cheapest')];
    while (pages.at(-1).nextCursor)
      pages.push(await visitor.get(`/ads/search?sort=cheapest&cursor=${pages.at(-1).nextCursor}`));
    return pages;
  }
  const expectAgreement = async ({ visitor }) =>
    expect(await allPages(visitor)).toEqual(await allPages(market.visitor));

  test('an index that is being built gives 503, and two servers build one between them', async () => {
    await seedAds(market.context, 600);
    let bulks = 0;
    proxy.trouble = call => (isAdsBulk(call) && ++bulks > 2 ? 500 : undefined);
    const servers = await Promise.all([startOnOpenSearch(), startOnOpenSearch()]);
    await eventually(() => bulks > 2);
    expect(await servers[0].ask()).toMatchObject(UNAVAILABLE);

    proxy.trouble = () => undefined;
    await indexed();
    for (const server of servers) await expectAgreement(server);
    expect(await (await adsFeed()).generations.all()).toHaveLength(1);
  });

  test('in an outage search gives 503 and publishing works, and the index catches up after it', async () => {
    const server = await startOnOpenSearch();
    const ana = await signUp(market, 'Ana');
    const body = await ana.adBody();
    await indexed();

    proxy.trouble = () => 'drop';
    const ad = await new Caller(server.visitor.url, ana.token).ok('POST', '/ads', body);
    for (const path of ['/ads/search', '/ads/search?q=zelda&lat=52.52&lng=13.41', '/games/search?q=zelda'])
      expect(await server.visitor.call('GET', path)).toMatchObject(UNAVAILABLE);
    await eventually(() => market.logs.some(line => line.includes('index of ads is behind')));
    const [lag] = await server.engine.lag();
    expect([lag.index, lag.changes, lag.seconds > 0]).toEqual(['ads', 1, true]);
    expect(market.logs.join()).not.toContain('52.52');

    proxy.trouble = () => undefined;
    await eventually(async () => (await server.engine.lag())[0].changes === 0);
    expect(await server.visitor.search()).toMatchObject([{ id: ad.id }]);
  });

  test('a search that gets no answer gives 503 at the time limit, over a bounded number of connections', async () => {
    const server = await startOnOpenSearch({ limitMs: 2_000 });
    await indexed();
    proxy.trouble = call => (isSearch(call) ? 'hang' : undefined);
    const answers = await Promise.all(Array.from({ length: 40 }, () => server.ask()));
    expect(answers).toMatchObject(Array(40).fill(UNAVAILABLE));
    expect(proxy.mostAtOnce).toBeLessThan(20);

    proxy.trouble = () => undefined;
    await eventually(async () => (await server.ask()).status === 200);
  });

  test.each([429, 403])('after a %i searches and the feed wait and try again', async status => {
    await seedAds(market.context, 30);
    const left = { searches: 3, bulks: 3 };
    proxy.trouble = call =>
      (isSearch(call) && left.searches-- > 0) || (isAdsBulk(call) && left.bulks-- > 0) ? status : undefined;
    const server = await startOnOpenSearch();
    await indexed();
    await expectAgreement(server);
    expect(Math.max(left.searches, left.bulks)).toBeLessThan(0);
  });

  test.each([502, 503, 504])('one %i does not fail a search, and two do', async status => {
    const server = await startOnOpenSearch();
    await indexed();
    for (const [failures, expected] of [
      [1, 200],
      [2, 503],
    ]) {
      let left = failures;
      proxy.trouble = call => (isSearch(call) && left-- > 0 ? status : undefined);
      expect((await server.ask()).status).toBe(expected);
    }
  });

  test('the log has Bonsai’s words for a 403', async () => {
    const server = await startOnOpenSearch({ limitMs: 1_000 });
    proxy.trouble = call => (isSearch(call) ? 403 : undefined);
    expect(await server.ask()).toMatchObject(UNAVAILABLE);
    expect(market.logs.join()).toContain('403 Refused');
  });

  test('a cluster that keeps answering 429 is asked less and less, and search gives 503', async () => {
    const server = await startOnOpenSearch({ limitMs: 2_000 });
    proxy.trouble = call => (isSearch(call) ? 429 : undefined);
    expect(await server.ask()).toMatchObject(UNAVAILABLE);
    expect(proxy.calls.filter(isSearch).length).toBeLessThanOrEqual(6);
  });

  test('writes whose answers are lost do no harm', async () => {
    await seedAds(market.context, 30);
    const seen = new Set();
    proxy.trouble = ({ line }) => {
      const kind = /^PUT|_bulk|_aliases/.exec(line)?.[0];
      if (kind && !seen.has(kind)) return (seen.add(kind), 'lose answer');
    };
    const server = await startOnOpenSearch();
    await indexed();
    await expectAgreement(server);
    expect([seen.size, (await (await adsFeed()).generations.all()).length]).toEqual([3, 1]);
  });

  test('ads that ended while the feed is held get no card, and the cursor leads past them', async () => {
    await seedAds(market.context, 80);
    const server = await startOnOpenSearch();
    await indexed();
    const idsOn = async visitor => (await allPages(visitor)).flatMap(page => page.items.map(card => card.id));
    const before = await idsOn(server.visitor);

    proxy.trouble = call => (isAdsBulk(call) ? 500 : undefined);
    for (const id of before.slice(0, 30)) await change(Number(id), { status: 'paused' });
    expect((await allPages(server.visitor))[0].items).toHaveLength(18);
    expect(await idsOn(server.visitor)).toEqual(before.slice(30));
  });

  test('a lost index is built again with no write to prompt it', async () => {
    await seedAds(market.context, 30);
    const server = await startOnOpenSearch();
    await indexed();
    await removeIndexes(market.context.db, ADDRESS);
    await indexed();
    await expectAgreement(server);
  });

  test('an index that is lost between a look at it and a write is not made anew by that write', async () => {
    await seedAds(market.context, 30);
    const feed = await adsFeed();
    await feed.catchUp();
    await change(1, { price: 77 });
    proxy.trouble = async call => void (isAdsBulk(call) && (await removeIndexes(market.context.db, ADDRESS)));
    await expect(feed.catchUp()).rejects.toThrow();
    expect(await feed.generations.all()).toEqual([]);
  });

  test.each([0, 10, 15])('a restored database, with %i writes since, gets a new index', async writes => {
    const { db } = market.context;
    await seedAds(market.context, 40);
    const backup = await db.selectFrom('ads').selectAll().where('id', '<=', 10).execute();
    for (const { id } of backup) await change(id, { status: 'paused' });
    const feed = await adsFeed();
    await feed.catchUp();
    const [old] = await feed.generations.all();

    for (const { id, ...row } of backup) await db.updateTable('ads').set(row).where('id', '=', id).execute();
    for (let id = 11; id < 11 + writes; id++) await change(id, { price: id });
    await feed.catchUp();
    expect(await feed.generations.all()).not.toContain(old);
    const server = await startOnOpenSearch();
    const ids = (await allPages(server.visitor)).flatMap(page => page.items.map(card => Number(card.id)));
    const active = await db.selectFrom('ads').select('id').where('status', '=', 'active').orderBy('id').execute();
    expect(ids.sort((a, b) => a - b)).toEqual(active.map(({ id }) => id));
  });

  test('ordinary changes, to the last rows fed too, keep the index', async () => {
    await seedAds(market.context, 20);
    const feed = await adsFeed();
    await feed.catchUp();
    const indexes = await feed.generations.all();
    for (const price of [100, 200]) {
      for (let id = 1; id <= 20; id++) await change(id, { price });
      await feed.catchUp();
    }
    expect(await feed.generations.all()).toEqual(indexes);
  });

  test('a slow feed cannot put back what a quicker one has changed', async () => {
    await seedAds(market.context, 30);
    const [slow, quick] = [await adsFeed(), await adsFeed()];
    await quick.catchUp();
    for (const id of [1, 2]) await change(id, { status: 'active', price: 60 });
    proxy.trouble = async call => {
      if (!isAdsBulk(call)) return;
      proxy.trouble = () => undefined;
      await change(1, { status: 'paused' });
      await change(2, { price: 400_000 });
      await quick.catchUp();
    };
    await slow.catchUp();
    expect(await slow.servedRevision()).toBe(await slow.newestRevision());
    await expectAgreement(await startOnOpenSearch());
  });

  test('a feed that stalled for longer than a deletion is remembered takes back its old write', async () => {
    await seedAds(market.context, 30);
    const [stalled, quick] = [await adsFeed(), await adsFeed()];
    await quick.catchUp();
    await fetch(`${ADDRESS}/${quick.generations.serving}/_settings`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ gc_deletes: '0s' }),
    });
    await change(1, { status: 'active', price: 60 });
    proxy.trouble = async call => {
      if (!isAdsBulk(call)) return;
      proxy.trouble = () => undefined;
      await change(1, { status: 'paused' });
      await quick.catchUp();
      // OpenSearch reads its clock five times a second.
      await sleep(500);
      const { now } = Date;
      jest.spyOn(Date, 'now').mockImplementation(() => now() + 60_000);
    };
    await stalled.catchUp().finally(() => jest.restoreAllMocks());
    expect(await (await fetch(`${ADDRESS}/${quick.generations.serving}/_doc/1`)).json()).toMatchObject({
      found: false,
    });
  });

  test('a rebuild leaves search working, loses no change made at any of its steps, and clears up', async () => {
    await seedAds(market.context, 100);
    const server = await startOnOpenSearch();
    await indexed();
    const { cluster, feeds } = await openFeeds(market.context, proxy.url.replace('//', '//rebuild:x@'));
    toClose.push(cluster);
    const { generations } = feeds.ads;

    proxy.trouble = call => (call.authorization && call.line.includes('_aliases') ? 500 : undefined);
    await expect(feeds.ads.rebuild()).rejects.toThrow();
    const earlier = await generations.all();
    expect(earlier).toHaveLength(2);

    const statuses = [];
    proxy.trouble = async ({ authorization }) => {
      if (!authorization) return;
      const id = statuses.push((await server.ask()).status);
      await change(id, id % 2 ? { status: 'paused' } : { price: 50 + id });
      await indexed();
    };
    await feeds.ads.rebuild();
    proxy.trouble = () => undefined;
    expect(new Set(statuses)).toEqual(new Set([200]));
    const later = await generations.all();
    expect([later.length, earlier.includes(later[0])]).toEqual([1, false]);
    await expectAgreement(server);
  });

  test('percent-encoded credentials are sent decoded', async () => {
    await startOnOpenSearch({ address: proxy.url.replace('//', '//us%40er:p%2Fa%3As%25s@') });
    await indexed();
    const sent = new Set(proxy.calls.map(call => call.authorization));
    expect([...sent]).toEqual([`Basic ${btoa('us@er:p/a:s%s')}`]);
  });

  test('two marketplaces share a cluster', async () => {
    const other = await startInMemory();
    toClose.push(other);
    await seedAds(market.context, 5);
    const server = await startOnOpenSearch();
    await indexed();
    expect((await other.visitor.get('/ads/search')).miss.reason).toBe('unlisted');
    await expectAgreement(server);
  });
});
