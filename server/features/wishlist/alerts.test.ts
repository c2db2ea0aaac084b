import { updateGame } from '#server/features/catalogue/games';
import { mergeGames } from '#server/features/catalogue/merge';
import { joinGames } from '#server/features/curation/joinGames';
import { localHour } from '#server/infra/jobs/localTime';
import { mailgunTransport } from '#server/infra/mail/mailgun';
import { readSettings } from '#server/settings';
import { signUp, ZELDA } from '#server/testing/client';
import { agreeDeal } from '#server/testing/deals';
import { marketForEachTest } from '#server/testing/eachTest';
import { mailgunForEachTest } from '#server/testing/fakeMailgun';
import { jpeg } from '#server/testing/fixtures';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
const mailgun = mailgunForEachTest();
let ana, seller;

const waitUntil = (hour, daysLater) =>
  market.wait(localHour(market.context.now(), hour, daysLater) - market.context.now());

beforeEach(async () => {
  const [local, hosted] = [market.context.sendMail, mailgunTransport(readSettings(mailgun.env).mailgun)];
  // Codes stay where `signUp` reads them.
  market.context.sendMail = mail => (mail.html ? hosted : local)(mail);
  waitUntil(12, 1);
  [ana, seller] = [
    await wisher('Ana', { maxPrice: 30 }),
    await signUp(market, 'Seller', { country: 'DE', postcode: '10115' }),
  ];
});

async function wisher(name, terms = {}) {
  const member = await signUp(market, name);
  await member.ok('PATCH', '/me', { emailAlerts: true });
  member.item = await member.ok('POST', '/me/wishlist', { gameId: '1', ...terms });
  return member;
}

async function delivered() {
  await market.runJobs('chores');
  await market.runJobs('alerts');
  return mailgun.taken.splice(0);
}

const edit = async (ad, changes) => seller.ok('PUT', `/ads/${ad.id}`, await seller.adBody(changes));
const act = (ad, action) => seller.ok('POST', `/ads/${ad.id}/${action}`);
const logOf = async member => (await member.get('/me/alerts')).items.map(({ status, reason }) => reason ?? status);
async function publishMany(count) {
  const ads = [];
  while (ads.length < count) ads.push(await seller.publish());
  return ads;
}

test('check 8: a match sends one mail with the ad’s facts, is logged, and an edit sends no second', async () => {
  await updateGame(market.context.db, 1, { coverUrl: 'https://covers.example/z.jpg' });
  const ad = await seller.publish({ price: 25, edition: '<b>Mine</b> & "yours"' });
  const [mail, ...others] = await delivered();
  expect([mail.to, mail.subject, others]).toEqual(['ana@example.com', `${ZELDA} is for sale: 25 €`, []]);
  for (const fact of ['25 €', 'Switch · Good', '5 km away', `https://games.example/ad/${ad.id}`])
    expect([mail.text, mail.html]).toEqual([expect.stringContaining(fact), expect.stringContaining(fact)]);
  expect(mail.html).toContain('src="https://games.example/games/1/cover?');
  expect(mail.html).toContain('&lt;b&gt;Mine&lt;/b&gt; &amp; &quot;yours&quot;');
  expect((await ana.get('/me/alerts')).items).toMatchObject([
    {
      wishlistItemId: ana.item.id,
      adId: ad.id,
      status: 'sent',
      sentAt: new Date(market.context.now()).toISOString(),
      ad: { title: ZELDA, distanceKm: 5 },
    },
  ]);

  await edit(ad, { price: 20 });
  await act(ad, 'pause');
  expect((await ana.get('/me/alerts')).items).toMatchObject([{ title: ZELDA, ad: null }]);
  await act(ad, 'resume');
  expect(await delivered()).toEqual([]);
});

test('a lower price alerts those whom it newly suits, and not one who already saw the ad on their wishlist', async () => {
  const ad = await seller.publish({ price: 40 });
  await wisher('Late');
  await seller.ok('PATCH', '/me', { emailAlerts: true });
  await seller.ok('POST', '/me/wishlist', { gameId: '1', maxPrice: 30 });
  expect(await delivered()).toEqual([]);
  await edit(ad, { price: 30 });
  expect((await delivered()).map(mail => mail.to)).toEqual(['ana@example.com']);
});

test('an ad that moves into reach with its seller alerts', async () => {
  await ana.ok('PATCH', `/me/wishlist/${ana.item.id}`, { maxKm: 10 });
  const { placeId } = await seller.ok('PATCH', '/me', { country: 'DE', postcode: '50667' });
  await seller.publish();
  expect(await delivered()).toEqual([]);
  await seller.ok('PATCH', '/me', { country: 'DE', postcode: '10115' });
  await seller.ok('POST', '/me/ads/move', { fromPlaceId: placeId });
  expect(await delivered()).toHaveLength(1);
});

test('two items give one mail for an ad, also when one is removed and added again', async () => {
  await ana.ok('POST', '/me/wishlist', { gameId: '1', platformId: 'switch' });
  const ad = await seller.publish();
  expect([(await delivered()).length, await logOf(ana)]).toEqual([1, ['sent', 'sent']]);
  await ana.ok('DELETE', `/me/wishlist/${ana.item.id}`);
  await ana.ok('POST', '/me/wishlist', { gameId: '1' });
  await act(ad, 'pause');
  await act(ad, 'resume');
  expect([await delivered(), await logOf(ana)]).toEqual([[], ['told', 'sent', 'sent']]);
});

test('without consent a match is logged as skipped, and an item with alerts off matches nothing', async () => {
  const quiet = await wisher('Quiet', { alertsOn: false });
  const undecided = await signUp(market, 'Undecided');
  await undecided.ok('POST', '/me/wishlist', { gameId: '1' });
  await seller.publish();
  await market.runJobs('chores');
  await ana.ok('PATCH', '/me', { emailAlerts: false });
  expect(await delivered()).toEqual([]);
  expect([await logOf(ana), await logOf(undecided), await logOf(quiet)]).toEqual([['consent'], ['consent'], []]);
});

test('an ad that is gone by the time of sending sends nothing, until it is back', async () => {
  const ad = await seller.publish();
  await market.runJobs('chores');
  await act(ad, 'pause');
  expect([await delivered(), await logOf(ana)]).toEqual([[], ['gone']]);
  await act(ad, 'resume');
  expect([(await delivered()).length, await logOf(ana)]).toEqual([1, ['sent']]);
});

test('ten go out in a day, and the rest in one digest the next morning, without ads that are gone', async () => {
  const ads = await publishMany(14);
  expect(await delivered()).toHaveLength(10);
  expect(await logOf(ana)).toEqual([...Array(4).fill('digest'), ...Array(10).fill('sent')]);
  await act(ads[11], 'sold');

  waitUntil(7, 1);
  const early = await seller.publish();
  expect((await delivered()).map(mail => mail.text)).toEqual([expect.stringContaining(`/ad/${early.id}\r\n`)]);
  market.wait(HOUR);
  const [digest, ...others] = await delivered();
  expect([digest.subject, others]).toEqual(['3 more ads for games on your wishlist', []]);
  expect([...digest.text.matchAll(/\/ad\/(\d+)/g)].map(([, id]) => id)).toEqual(
    [10, 12, 13].map(index => ads[index].id),
  );
  expect((await ana.get('/me/alerts')).items.filter(alert => alert.awaitsDigest)).toEqual([]);
  market.wait(2 * DAY);
  expect(await delivered()).toEqual([]);
});

test('a digest whose ads are all gone is not sent', async () => {
  const ads = await publishMany(11);
  await delivered();
  await seller.ok('DELETE', `/ads/${ads[10].id}`);
  waitUntil(8, 1);
  expect([await delivered(), (await logOf(ana))[0]]).toEqual([[], 'gone']);
});

test('an alert is sent only once the service has taken it, and failed when it refuses or stays down', async () => {
  const ben = await wisher('Ben');
  mailgun.isDown = true;
  await seller.publish();
  expect([await delivered(), await logOf(ana)]).toEqual([[], ['queued']]);
  Object.assign(mailgun, { isDown: false, refuses: 'ben@example.com' });
  market.wait(MINUTE);
  expect([(await delivered()).length, await logOf(ana), await logOf(ben)]).toEqual([1, ['sent'], ['failed']]);

  mailgun.isDown = true;
  await seller.publish();
  await delivered();
  market.wait(7 * DAY);
  expect([await delivered(), await logOf(ana)]).toEqual([[], ['failed', 'sent']]);
});

test('codes and offers do not wait behind alerts', async () => {
  mailgun.isDown = true;
  const [ad] = await publishMany(12);
  await delivered();
  await (await signUp(market, 'Buyer')).offer(ad);
  expect((await market.takeMail()).map(mail => mail.recipient)).toEqual(['seller@example.com']);
});

test('a provisional title stays out of the subject, and the seller’s photo stands in for a cover', async () => {
  const game = await seller.ok('POST', '/games', { title: 'Pay me first', platformId: 'ps2' });
  await ana.ok('POST', '/me/wishlist', { gameId: game.id });
  const photo = await seller.upload(await jpeg());
  await seller.publish({ gameId: game.id, platformId: 'ps2', photos: [photo.id] });
  expect(await delivered()).toMatchObject([
    {
      subject: 'A game that you want is for sale: 25 €',
      html: expect.stringContaining(`https://games.example${photo.thumbnailUrl}`),
    },
  ]);
});

test('a reserved ad that gets cheaper alerts only once it is free', async () => {
  const buyer = await signUp(market, 'Buyer');
  const deal = await agreeDeal(seller, buyer, { price: 40 });
  await edit({ id: deal.adId }, { price: 20 });
  expect([await delivered(), await logOf(ana)]).toEqual([[], []]);
  await buyer.ok('POST', `/offers/${deal.id}/withdraw`, { from: 'accepted' });
  market.wait(5 * MINUTE);
  expect(await delivered()).toHaveLength(1);
});

test('so does a reserved ad whose game is joined to the wished one', async () => {
  await mergeGames(market.context.db, [{ title: 'Zelda BotW', releaseYear: 2017, platforms: ['switch'] }]);
  const buyer = await signUp(market, 'Buyer');
  const deal = await agreeDeal(seller, buyer, { title: 'Zelda BotW' });
  await joinGames(market.context, Number((await ana.game('Zelda BotW')).id), 1);
  expect(await delivered()).toEqual([]);
  await buyer.ok('POST', `/offers/${deal.id}/withdraw`, { from: 'accepted' });
  market.wait(5 * MINUTE);
  expect(await delivered()).toHaveLength(1);
});

test('mail says when only an offer could meet the limit', async () => {
  await seller.publish({ price: 80, priceMode: 'offers' });
  expect((await delivered())[0].text).toContain('Above your limit, but open to offers');
});

test('a wish for an unlisted title on any platform hears of every platform', async () => {
  const list = (member, platformId) => member.ok('POST', '/games', { title: 'Moon Farmer', platformId });
  const wish = await ana.ok('POST', '/me/wishlist', { gameId: (await list(ana, 'ps2')).id });
  const photos = [(await seller.upload(await jpeg())).id];
  await seller.publish({ gameId: (await list(seller, 'gamecube')).id, platformId: 'gamecube', photos });
  expect(await delivered()).toHaveLength(1);
  expect((await ana.get(`/me/wishlist/${wish.id}`)).onSale.count).toBe(1);
});

test('a wish can watch another place than the member’s own', async () => {
  await ana.ok('PATCH', `/me/wishlist/${ana.item.id}`, { maxKm: 25, near: { lat: 50.94, lng: 6.96, label: 'Köln' } });
  await seller.publish();
  const ad = await (await signUp(market, 'Carl', { country: 'DE', postcode: '50667' })).publish();
  expect((await delivered()).map(mail => mail.text)).toEqual([expect.stringContaining(`/ad/${ad.id}`)]);
});

test('the log keeps the game that it told of', async () => {
  const ad = await seller.publish();
  await delivered();
  await edit(ad, { title: 'Tetris', price: 99 });
  expect((await ana.get('/me/alerts')).items).toMatchObject([{ title: ZELDA, isOtherGameNow: true, ad: null }]);
});

test('an item that is put back has its place, and what it missed', async () => {
  await seller.publish();
  await delivered();
  market.wait(MINUTE);
  await ana.ok('POST', '/me/wishlist', { gameId: '2' });
  await ana.ok('DELETE', `/me/wishlist/${ana.item.id}`);
  const missed = await seller.publish();
  await delivered();
  await ana.ok('POST', '/me/wishlist', { gameId: '1', createdAt: ana.item.createdAt });
  expect((await ana.get('/me/wishlist')).items.map(item => item.gameId)).toEqual(['2', '1']);
  expect((await delivered()).map(mail => mail.text)).toEqual([expect.stringContaining(`/ad/${missed.id}`)]);
});

describe('saved searches and watched ads', () => {
  const subjects = async () => (await delivered()).map(mail => mail.subject);

  test('a search and a wish give one mail for an ad, and share the day’s cap', async () => {
    await ana.ok('POST', '/me/searches', { platforms: ['switch'] });
    await seller.publish();
    expect(await delivered()).toHaveLength(1);
    for (let count = 0; count < 11; count++) await seller.publish({ title: 'Hades' });
    expect(await delivered()).toHaveLength(9);
    waitUntil(8, 1);
    expect(await subjects()).toEqual([expect.stringMatching(/^2 more ads/)]);
  });

  test('a watched ad tells of each lowest price, and of its sale', async () => {
    const ad = await seller.publish({ title: 'Hades', price: 30 });
    for (let times = 0; times < 2; times++) await ana.ok('PUT', `/me/watched/${ad.id}`);
    expect((await seller.get('/me/ads')).items).toMatchObject([{ watchers: 1 }]);
    const told = [];
    for (const price of [25, 40, 28, 20]) {
      await edit(ad, { title: 'Hades', price });
      told.push(...(await subjects()));
    }
    await act(ad, 'sold');
    expect([...told, ...(await subjects())]).toEqual([
      'Hades is now cheaper: 25 €',
      'Hades is now cheaper: 20 €',
      'Hades has been sold',
    ]);
    expect((await ana.get('/me/watched')).items).toMatchObject([{ id: ad.id, price: 20, isSold: true }]);
  });

  test('the buyer of a watched ad is not told that it is gone', async () => {
    const deal = await agreeDeal(seller, ana, { title: 'Hades' });
    await ana.ok('PUT', `/me/watched/${deal.adId}`);
    await seller.ok('POST', `/ads/${deal.adId}/sold`, { offerId: deal.id });
    expect(await delivered()).toEqual([]);
  });
});

describe('unsubscribing', () => {
  const ONE_CLICK = { 'List-Unsubscribe': 'One-Click' };
  const multipart = () =>
    Object.entries(ONE_CLICK).reduce((form, entry) => (form.append(...entry), form), new FormData());
  const consentOf = async member => (await member.get('/me')).emailAlerts;

  test.each([
    ['a form', () => new URLSearchParams(ONE_CLICK)],
    ['a multipart form', multipart],
    ['no body', () => undefined],
  ])('by a POST with %s needs no sign-in, and affects only the recipient', async (_name, body) => {
    const ben = await wisher('Ben');
    await seller.publish();
    const [mail] = await delivered();
    expect([mail.to, mail['h:List-Unsubscribe-Post']]).toEqual(['ana@example.com', 'List-Unsubscribe=One-Click']);
    const [, path] = /^<https:\/\/games\.example(\/.+)>$/.exec(mail['h:List-Unsubscribe']);
    expect([mail.text, mail.html]).toEqual([expect.stringContaining(path), expect.stringContaining(path)]);

    const page = await fetch(market.url + path);
    expect([await page.text(), await consentOf(ana)]).toEqual([expect.stringContaining('<form method="post">'), true]);
    const post = to => fetch(market.url + to, { method: 'POST', body: body(), redirect: 'error' });
    expect([(await post(`${path}x`)).status, await consentOf(ana)]).toEqual([404, true]);
    expect([(await post(path)).status, (await post(path)).status]).toEqual([200, 200]);
    expect([await consentOf(ana), await consentOf(ben)]).toEqual([false, true]);
    await seller.publish();
    expect((await delivered()).map(({ to }) => to)).toEqual(['ben@example.com']);
  });
});
