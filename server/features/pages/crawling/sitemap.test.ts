import { XMLParser } from 'fast-xml-parser';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { hideAsOperator } from '#server/testing/takedowns';

const market = marketForEachTest();
const SITE = 'https://games.example';

async function read(address) {
  const parser = new XMLParser({ isArray: name => name === 'url' || name === 'sitemap' });
  const { urlset, sitemapindex } = parser.parse(await market.visitor.get(address), true);
  const paths = entries => entries?.map(({ loc }) => loc.replace(SITE, ''));
  return { pages: paths(urlset?.url), parts: paths(sitemapindex?.sitemap) };
}

test('robots.txt names the sitemap', async () => {
  expect(String(await market.visitor.get('/robots.txt'))).toContain(`\nSitemap: ${SITE}/sitemap.xml\n`);
});

test('a small marketplace lists its active ads, and the confirmed games that have one', async () => {
  expect((await read('/sitemap.xml')).pages).toEqual(['/']);
  const ana = await signUp(market, 'Ana');
  const active = [await ana.publish(), await ana.publish({ price: 26 })];
  await ana.ok('POST', `/ads/${(await ana.publish({ title: 'Mario Kart' })).id}/pause`);
  await hideAsOperator(market.context, Number((await ana.publish({ title: 'Metroid' })).id));
  const game = await ana.ok('POST', '/games', { title: 'Moon Farmer', platformId: 'switch' });
  const photos = [(await ana.upload(await jpeg())).id];
  active.push(await ana.publish({ gameId: game.id, platformId: 'switch', photos }));

  expect((await read('/sitemap.xml')).pages).toEqual([
    '/',
    ...active.map(ad => `/ad/${ad.id}`),
    `/game/${active[0].gameId}`,
  ]);
});

test('a large one has an index, whose parts list each address once and are never empty', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const { db } = market.context;
  const row = await db.selectFrom('ads').selectAll().executeTakeFirstOrThrow();
  // Across the border of two parts, then a part with only an ad that has ended, and one far out.
  const ids = [...Array.from({ length: 5_000 }, (_, index) => 47_500 + index), 4_000_000];
  const rows = [...ids, 100_000].map(id => ({ ...row, id, revision: id, status: id === 100_000 ? 'sold' : 'active' }));
  while (rows.length > 0) await db.insertInto('ads').values(rows.splice(0, 500)).execute();

  const { parts } = await read('/sitemap.xml');
  expect(parts).toEqual(['ads-0', 'ads-1', 'ads-80', 'games-0'].map(part => `/sitemap.xml?part=${part}`));
  const pages = (await Promise.all(parts.map(read))).flatMap(part => part.pages);
  expect(pages).toEqual([...[ad.id, ...ids].map(id => `/ad/${id}`), `/game/${ad.gameId}`]);

  const statusOf = async part => (await market.visitor.call('GET', `/sitemap.xml?part=${part}`)).status;
  const statuses = await Promise.all(['ads-2', 'ads-42949', 'ads-99999999999', 'users-0'].map(statusOf));
  expect(statuses).toEqual([404, 404, 422, 422]);
});
