import path from 'node:path';
import fc from 'fast-check';
import { updateGame } from '#server/features/catalogue/games';
import { markup, scriptJson } from '#server/features/pages/markup';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { hideAsOperator } from '#server/testing/takedowns';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';

const market = marketForEachTest({ webRoot: path.join(__dirname, '../../../../dist/web') });
const SITE = 'https://games.example';
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const unescaped = text => text.replace(/&(amp|lt|gt|quot|#39);/g, (_, name) => ENTITIES[name]);

async function open(address, headers = {}) {
  const response = await fetch(market.url + address, { redirect: 'manual', headers });
  const html = await response.text();
  const metas = html.matchAll(/<meta (?:name|property)="([^"]+)" content="([^"]*)"/g);
  return {
    status: response.status,
    headers: response.headers,
    html,
    tags: Object.fromEntries([...metas].map(([, name, content]) => [name, unescaped(content)])),
    canonical: /rel="canonical" href="([^"]+)"/.exec(html)?.[1],
    product: JSON.parse(/ld\+json" data-page>(.*?)<\/script>/s.exec(html)?.[1] ?? 'null'),
    firstView: unescaped((/<main>(.*)<\/main>/s.exec(html)?.[1] ?? '').replace(/<[^>]*>/g, ' ')),
    hasApp: html.includes('<script type="module"'),
  };
}

test('an ad has its tags, Product data and a first view, with addresses from the settings alone', async () => {
  const ana = await signUp(market, 'Ana');
  const photo = await ana.upload(await jpeg());
  const ad = await ana.publish({ platformId: 'switch', photos: [photo.id], description: 'Played\nonce' });
  const page = await open(`/ad/${ad.id}?from=chat`, { 'x-forwarded-host': 'other.example' });

  const [title, url, image] = [`${ZELDA} (Switch) · 25 €`, `${SITE}/ad/${ad.id}`, SITE + photo.url];
  expect([page.status, page.canonical, page.tags.robots]).toEqual([200, url, undefined]);
  expect(page.html).toContain(`<title>${title} · Game Classifieds</title>`);
  expect(page.tags).toMatchObject({ 'og:title': title, 'og:url': url, 'og:image': image, 'twitter:image': image });
  expect(page.tags.description).toBe('Switch · Good · Berlin · Played once');
  expect(page.product).toMatchObject({ '@type': 'Product', name: ZELDA, image });
  expect(page.product.offers).toEqual({
    '@type': 'Offer',
    url,
    price: 25,
    priceCurrency: 'EUR',
    itemCondition: 'https://schema.org/UsedCondition',
    availability: 'https://schema.org/InStock',
  });
  expect(page.firstView).toMatch(/Breath of the Wild.*25 €.*Good.*Berlin/s);
  expect(page.html).toMatch(/modulepreload" href="\/assets\/AdPage/);
  expect(page.html).not.toMatch(/rel="stylesheet"|ana@|10967|other\.example/);
});

test('without a photo the picture is the cover, and without that our own', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  expect((await open(`/ad/${ad.id}`)).tags['og:image']).toBe(`${SITE}/share.png`);
  const picture = await market.visitor.call('GET', '/share.png');
  expect([picture.status, picture.headers.get('content-type')]).toEqual([200, 'image/png']);

  const coverUrl = 'https://art.example/a.jpg?b=1&c=2';
  await updateGame(market.context.db, Number(ad.gameId), { coverUrl });
  for (const address of [`/ad/${ad.id}`, `/game/${ad.gameId}`])
    expect((await open(address)).tags['og:image']).toMatch(/^https:\/\/games.example\/games\/1\/cover\?.*&size=large$/);
});

test('Product data follows the price and the deal', async () => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ priceMode: 'offers', price: null, minOffer: 12.5, condition: 'new_sealed' });
  expect((await open(`/ad/${ad.id}`)).product).toBeNull();
  await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, price: 20 });
  const offers = async () => (await open(`/ad/${ad.id}`)).product.offers;
  expect(await offers()).toMatchObject({ price: 20, itemCondition: 'https://schema.org/NewCondition' });

  const offer = await ben.offer(ad);
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  expect((await offers()).availability).toBe('https://schema.org/LimitedAvailability');
  await ana.ok('POST', `/ads/${ad.id}/sold`, { offerId: offer.id });
  expect((await offers()).availability).toBe('https://schema.org/SoldOut');
  expect((await open(`/ad/${ad.id}`)).tags).toMatchObject({
    robots: 'noindex',
    'og:title': expect.stringMatching(/^Sold/),
  });
});

test('a search’s canonical address is Browse, and a slash at the end leads to the page', async () => {
  expect((await open('/?q=zelda')).canonical).toBe(`${SITE}/`);
  const { status, headers } = await open('/ad/36/?from=mail');
  expect([status, headers.get('location')]).toEqual([301, '/ad/36?from=mail']);
});

test('what members type stays text', async () => {
  const typed = `"></script><b>$& </head><body>`;
  const ana = await signUp(market, 'Ana');
  await ana.ok('PATCH', '/me', { displayName: typed });
  const game = await ana.ok('POST', '/games', { title: typed, platformId: 'switch' });
  const photos = [(await ana.upload(await jpeg())).id];
  const ad = await ana.publish({ gameId: game.id, platformId: 'switch', photos, description: typed, edition: typed });

  for (const address of [`/ad/${ad.id}`, `/game/${game.id}`, `/member/${ana.user.id}`]) {
    const page = await open(address);
    expect(page.tags['og:title']).toContain(typed);
    expect(page.firstView).toContain(typed);
    expect(page.html.match(/<b>|<body>|<\/head>/g)).toEqual(['</head>', '<body>']);
  }
  expect((await open(`/ad/${ad.id}`)).product).toMatchObject({ name: typed, description: typed });
  expect((await open(`/game/${game.id}`)).tags.robots).toBe('noindex');
});

test('any text comes back whole from markup and from script data', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`<>&"'$\\/\u2028a;`, '&amp;', '</script>', '<!--', '🎮') });
  fc.assert(
    fc.property(texts, text => {
      const [written, data] = [markup`${[text]}`.source, scriptJson({ text }).source];
      expect([/[<>"']/.test(written), unescaped(written)]).toEqual([false, text]);
      expect([data.includes('<'), JSON.parse(data)]).toEqual([false, { text }]);
    }),
    { seed: 1 },
  );
});

test('what a visitor may not see gives 404 with the app and nothing else, even to its owner', async () => {
  const [ana, ben, cem] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cem')];
  const [paused, deleted, hidden] = [await ana.publish(), await ana.publish({ price: 26 }), await cem.publish()];
  await ana.ok('POST', `/ads/${paused.id}/pause`);
  await ana.ok('DELETE', `/ads/${deleted.id}`);
  await hideAsOperator(market.context, Number(hidden.id));
  const { db } = market.context;
  await db.updateTable('users').set({ suspendedAt: 1 }).where('id', '=', Number(cem.user.id)).execute();
  const rejected = await ana.ok('POST', '/games', { title: 'Turned down', platformId: 'switch' });
  await updateGame(db, Number(rejected.id), { isRejected: 1 });

  const addresses = [
    ...[paused, deleted, hidden].map(ad => `/ad/${ad.id}`),
    ...[ben, cem].map(member => `/member/${member.user.id}`),
    `/game/${rejected.id}`,
    ...['ad', 'game', 'member'].flatMap(kind => ['999999', '9999999999', '01', 'x'].map(id => `/${kind}/${id}`)),
  ];
  for (const address of addresses) {
    const { status, hasApp, firstView, tags } = await open(address, { authorization: `Bearer ${ana.token}` });
    const shown = [status, hasApp, firstView, tags['og:title'], tags.robots];
    expect([address, ...shown]).toEqual([address, 404, true, '', 'Game Classifieds', 'noindex']);
  }
});

test('a game says what is on sale, a merged one redirects, and a member shows their standing', async () => {
  const ana = await signUp(market, 'Ana');
  const { gameId } = await ana.publish();
  await ana.publish({ price: 19.5 });
  await ana.ok('POST', `/ads/${(await ana.publish({ price: 5 })).id}/pause`);
  const game = await open(`/game/${gameId}`);
  expect([game.canonical, game.tags['og:title']]).toEqual([`${SITE}/game/${gameId}`, ZELDA]);
  expect(game.tags.description).toMatch(/^2 copies on sale, from 19.50 € · 2017/);
  await ana.publish({ platformId: 'wiiu', price: 40 });
  expect((await open(`/game/${gameId}?platform=wiiu`)).tags.description).toMatch(
    /^1 copy on sale, from 40 € · 2017 · Wii U/,
  );

  const twin = await ana.ok('POST', '/games', { title: 'Wild Breath', platformId: 'switch' });
  await updateGame(market.context.db, Number(twin.id), { mergedInto: Number(gameId) });
  const { status, headers } = await open(`/game/${twin.id}?a=1`);
  expect([status, headers.get('location')]).toEqual([301, `/game/${gameId}?a=1`]);

  expect((await open(`/member/${ana.user.id}`)).firstView).toMatch(/Ana.*No deals or ratings yet.*Berlin/s);
});

test('only Browse, the legal pages and public records may be indexed', async () => {
  const indexed = [];
  for (const address of Object.values(PAGE_PATHS))
    if (!(await open(address.replace(':id', '999999'))).tags.robots) indexed.push(address);
  expect(indexed).toEqual(['/', '/terms', '/privacy', '/imprint']);
});

test('when the database fails, the app still comes, with 503', async () => {
  await market.context.db.schema.alterTable('ads').renameTo('away').execute();
  const { status, hasApp, headers, tags } = await open('/ad/1');
  expect([status, hasApp, headers.get('retry-after'), tags.robots]).toEqual([503, true, '30', undefined]);
  expect(market.logs.join()).toContain('GET /ad/:id failed');
});
